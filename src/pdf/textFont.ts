import { strToU8 } from 'fflate';
import type { PDFContext, PDFRef } from 'pdf-lib/cjs';
import { PDFString } from 'pdf-lib/cjs';

import { addStream } from './addStream';
import { bigEndianBytes, BOX_GLYPH_ID, GLYPH, GLYPH_BOUNDS, makeBoxFont } from './boxFont';

/**
 * The font of the invisible text. Nobody sees its shapes, so every character of every script is
 * the same box, and a table tells PDF readers which character each code stands for.
 */
export interface TextFont {
  ref: PDFRef;
  /** The text as hexadecimal codes. Nothing in it can be mistaken for a PDF operator. */
  encode(text: string): string;
  /** Writes the font into the PDF, once all text has been encoded. */
  embed(): void;
}

const FONT_NAME = 'FlatleafInvisible';
const FIXED_PITCH_SYMBOLIC = 0b101;
/** The format allows no more in one section of a character map. */
const ENTRIES_PER_SECTION = 100;

const toHex = (code: number) => code.toString(16).padStart(4, '0');

function toUtf16Hex(character: string): string {
  const units = character.split('');
  return units.map((unit) => toHex(unit.charCodeAt(0))).join('');
}

function unicodeMap(codes: Map<string, string>): string {
  const entries = [...codes].map(([character, code]) => `<${code}> <${toUtf16Hex(character)}>`);
  const sections: string[] = [];
  for (let start = 0; start < entries.length; start += ENTRIES_PER_SECTION) {
    const section = entries.slice(start, start + ENTRIES_PER_SECTION);
    sections.push(`${section.length} beginbfchar`, ...section, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...sections,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

function embedGlyphs(context: PDFContext, highestCode: number): PDFRef {
  const fontFile = makeBoxFont();
  const glyphOfEachCode = new Array<number>(highestCode + 1).fill(BOX_GLYPH_ID);
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: FONT_NAME,
    Flags: FIXED_PITCH_SYMBOLIC,
    FontBBox: GLYPH_BOUNDS,
    ItalicAngle: 0,
    Ascent: GLYPH.ascent,
    Descent: GLYPH.descent,
    CapHeight: GLYPH.ascent,
    StemV: GLYPH.width,
    FontFile2: addStream(context, fontFile, { Length1: fontFile.length }),
  });
  return context.register(
    context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: FONT_NAME,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      FontDescriptor: context.register(descriptor),
      DW: GLYPH.width,
      CIDToGIDMap: addStream(context, bigEndianBytes(glyphOfEachCode)),
    }),
  );
}

export function createTextFont(context: PDFContext): TextFont {
  const ref = context.nextRef();
  const codes = new Map<string, string>();

  return {
    ref,

    encode(text) {
      let encoded = '';
      for (const character of text) {
        // Code 0 means a missing character.
        if (!codes.has(character)) codes.set(character, toHex(codes.size + 1));
        encoded += codes.get(character);
      }
      return encoded;
    },

    embed() {
      const font = context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: FONT_NAME,
        Encoding: 'Identity-H',
        DescendantFonts: [embedGlyphs(context, codes.size)],
        ToUnicode: addStream(context, strToU8(unicodeMap(codes))),
      });
      context.assign(ref, font);
    },
  };
}
