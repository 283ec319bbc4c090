import type { Size } from '@/model/geometry';
import type { OcrBlock } from '@/model/page';

import { GLYPH } from './boxFont';
import { placeWords } from './placeWords';
import type { TextFont } from './textFont';

/** The name by which a page refers to the font. */
export const TEXT_FONT_KEY = 'Text';

const INVISIBLE = '3 Tr';
const GLYPH_WIDTH = GLYPH.width / GLYPH.unitsPerEm;
const GLYPH_ASCENT = GLYPH.ascent / GLYPH.unitsPerEm;
const SMALLEST_FONT_SIZE = 1;

/** A tenth of a point is finer than a pixel of the scan, and short numbers keep the file small. */
const toTenths = (points: number) => Math.round(points * 10) / 10;

/**
 * The PDF operators that write each word invisibly, stretched to its box, over an image of `size`
 * whose bottom left corner is the origin.
 */
export function textLayer(words: OcrBlock[], size: Size, font: TextFont): string {
  const operators = ['BT', INVISIBLE];
  let previous = { x: 0, y: 0, fontSize: 0 };

  for (const { glyphs, box, isFollowedBySpace } of placeWords(words)) {
    const fontSize = Math.max(SMALLEST_FONT_SIZE, toTenths(box.h * size.height));
    const x = toTenths(box.x * size.width);
    const y = toTenths((1 - box.y) * size.height - GLYPH_ASCENT * fontSize);
    const naturalWidth = [...glyphs].length * GLYPH_WIDTH * fontSize;
    const stretchPercent = Math.max(1, Math.round((100 * box.w * size.width) / naturalWidth));
    const codes = font.encode(isFollowedBySpace ? `${glyphs} ` : glyphs);

    if (fontSize !== previous.fontSize) operators.push(`/${TEXT_FONT_KEY} ${fontSize} Tf`);
    operators.push(
      `${toTenths(x - previous.x)} ${toTenths(y - previous.y)} Td`,
      `${stretchPercent} Tz <${codes}> Tj`,
    );
    previous = { x, y, fontSize };
  }
  return [...operators, 'ET'].join('\n');
}
