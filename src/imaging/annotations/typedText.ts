import type { SkCanvas, SkParagraph, SkRect } from '@shopify/react-native-skia';

import type { Annotation } from '@/model/annotation';
import type { Box, Size } from '@/model/geometry';
import type { OcrBlock } from '@/model/page';
import { unionOf } from '@/rules/geometry/boxes';
import type { Services } from '@/services/Services';

import { disposing } from '../disposing';
import { TextAlign, TextDirection } from '../skia';

export type Drawing = Pick<Services, 'skia' | 'skiaFonts'>;

export type TypedText = Pick<Annotation, 'text' | 'color' | 'strokeWidth'>;

/** Text is set on a page this wide and then scaled, so its lines break alike at every size. */
const LAYOUT_WIDTH = 2000;
/** Android's name and iOS's. Skia takes letters that these lack from the system's other fonts. */
const FONT_FAMILIES = ['sans-serif', 'Helvetica'];
/** Room for a font that runs wider, as another device's may. */
const WIDTH_ALLOWANCE = 1.06;
/** The first letter is from the Hebrew or Arabic blocks, or one of those between them. */
const STARTS_RIGHT_TO_LEFT = /^\P{L}*(?=\p{L})[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

function setParagraph({ skia, skiaFonts }: Drawing, typed: TypedText, width: number): SkParagraph {
  const text = typed.text ?? '';
  const textDirection = STARTS_RIGHT_TO_LEFT.test(text) ? TextDirection.RTL : TextDirection.LTR;
  const style = { textDirection, textAlign: TextAlign.Start };
  // The native builder counts its arguments and rejects `undefined`. It has no `dispose` either.
  const builder = skiaFonts
    ? skia.ParagraphBuilder.Make(style, skiaFonts)
    : skia.ParagraphBuilder.Make(style);
  builder.pushStyle({
    color: skia.Color(typed.color),
    fontFamilies: FONT_FAMILIES,
    fontSize: typed.strokeWidth * LAYOUT_WIDTH,
  });
  const paragraph = builder.addText(text).build();
  paragraph.layout(width * LAYOUT_WIDTH);
  return paragraph;
}

function layoutHeight(page: Size): number {
  return (LAYOUT_WIDTH * page.height) / page.width;
}

/** The share of the page that text takes up, when its lines may be `maxWidth` of the page long. */
export function measureText(
  drawing: Drawing,
  typed: TypedText,
  maxWidth: number,
  page: Size,
): Pick<Box, 'w' | 'h'> {
  return disposing((own) => {
    const longestLine = own(setParagraph(drawing, typed, maxWidth)).getLongestLine();
    const w = Math.min(maxWidth, (WIDTH_ALLOWANCE * Math.ceil(longestLine + 1)) / LAYOUT_WIDTH);
    return { w, h: own(setParagraph(drawing, typed, w)).getHeight() / layoutHeight(page) };
  });
}

export function drawText(drawing: Drawing, canvas: SkCanvas, mark: Annotation, size: Size): void {
  const { rect } = mark;
  if (!rect) return;
  canvas.save();
  canvas.translate(rect.x * size.width, rect.y * size.height);
  canvas.scale(size.width / LAYOUT_WIDTH, size.width / LAYOUT_WIDTH);
  disposing((own) => own(setParagraph(drawing, mark, rect.w)).paint(canvas, 0, 0));
  canvas.restore();
}

/** Adds the words of a text box to a page's words, each where it is drawn. Other marks add none. */
export function withTypedWords(
  drawing: Drawing,
  words: OcrBlock[],
  mark: Annotation,
  page: Size,
): OcrBlock[] {
  const { text, rect } = mark;
  if (text === null || rect === null) return words;

  const onPage = ({ x, y, width, height }: SkRect): Box => ({
    x: rect.x + x / LAYOUT_WIDTH,
    y: rect.y + y / layoutHeight(page),
    w: width / LAYOUT_WIDTH,
    h: height / layoutHeight(page),
  });

  return disposing((own) => {
    const paragraph = own(setParagraph(drawing, mark, rect.w));
    const typed: OcrBlock[] = [];
    let line = Math.max(-1, ...words.map((word) => word.line));
    for (const { 0: word, index } of text.matchAll(/\S+/g)) {
      const parts = paragraph.getRectsForRange(index, index + word.length);
      if (parts.length === 0) continue;
      const box = unionOf(parts.map(onPage));
      const previous = typed.at(-1)?.box;
      if (!previous || box.y > previous.y + previous.h / 2) line++;
      typed.push({ text: word, box, line, lang: 'und' });
    }
    return [...words, ...typed];
  });
}
