/** The one glyph's measures, in thousandths of the font size. It is exactly one font size tall. */
export const GLYPH = { unitsPerEm: 1000, width: 500, ascent: 800, descent: -200 };
export const BOX_GLYPH_ID = 1;

const { unitsPerEm, width, ascent, descent } = GLYPH;
export const GLYPH_BOUNDS = [0, descent, width, ascent];

// A TrueType file is written here as a list of 16-bit values. A 32-bit field takes two.
const long = (value: number) => [value >>> 16, value & 0xffff];
const zeros = (count: number) => new Array<number>(count).fill(0);

const VERSION_1 = long(0x00010000);
const GLYPH_COUNT = 2;
const BOX_CORNERS = 4;

const BOX_OUTLINE = Object.values({
  numberOfContours: 1,
  bounds: GLYPH_BOUNDS,
  lastPoint: BOX_CORNERS - 1,
  instructionLength: 0,
  onCurveFlags: long(0x01010101),
  xSteps: [0, 0, width, 0],
  ySteps: [descent, unitsPerEm, 0, -unitsPerEm],
}).flat();

/** The tables that a PDF needs, in the file's order. Glyph 0 is empty, and glyph 1 is the box. */
const TABLES: Record<string, Record<string, number | number[]>> = {
  glyf: { box: BOX_OUTLINE },
  head: {
    version: VERSION_1,
    fontRevision: VERSION_1,
    checksumAdjustment: long(0),
    magicNumber: long(0x5f0f3cf5),
    flags: 0,
    unitsPerEm,
    createdAndModified: zeros(8),
    bounds: GLYPH_BOUNDS,
    macStyle: 0,
    smallestReadableSize: 1,
    fontDirectionHint: 2,
    indexToLocFormat: 0,
    glyphDataFormat: 0,
  },
  hhea: {
    version: VERSION_1,
    ascent,
    descent,
    lineGap: 0,
    advanceWidthMax: width,
    smallestSideBearings: [0, 0],
    xMaxExtent: width,
    caretRiseRunAndOffset: [1, 0, 0],
    reserved: zeros(4),
    metricDataFormat: 0,
    numberOfHMetrics: GLYPH_COUNT,
  },
  hmtx: { emptyAdvanceAndBearing: [width, 0], boxAdvanceAndBearing: [width, 0] },
  loca: { emptyStart: 0, boxStart: 0, end: BOX_OUTLINE.length },
  maxp: {
    version: VERSION_1,
    numGlyphs: GLYPH_COUNT,
    maxPoints: BOX_CORNERS,
    maxContours: 1,
    compositeLimits: [0, 0],
    maxZones: 1,
    hintingLimits: zeros(8),
  },
};

/** The count of tables, then the three values that the format derives from a count of six. */
const FILE_HEADER = [...VERSION_1, 6, 64, 2, 32];
const DIRECTORY_ENTRY_LENGTH = 8;

export function bigEndianBytes(values: number[]): Uint8Array {
  return Uint8Array.from(values.flatMap((value) => [value >> 8, value]));
}

function tagOf(name: string): number[] {
  return [0, 2].map((index) => (name.charCodeAt(index) << 8) | name.charCodeAt(index + 1));
}

/** The sum of the table, read as 32-bit values. */
function checksumOf(table: number[]): number {
  return table.reduce((sum, value, index) => sum + (index % 2 ? value & 0xffff : value << 16), 0);
}

/** A TrueType font whose only visible glyph is a filled box. */
export function makeBoxFont(): Uint8Array {
  const tables = Object.entries(TABLES);
  const bodyStart = FILE_HEADER.length + tables.length * DIRECTORY_ENTRY_LENGTH;
  const directory: number[] = [];
  const body: number[] = [];

  for (const [name, fields] of tables) {
    const table = Object.values(fields).flat();
    const byteOffset = long(2 * (bodyStart + body.length));
    const byteLength = long(2 * table.length);
    directory.push(...tagOf(name), ...long(checksumOf(table)), ...byteOffset, ...byteLength);
    // Each table starts on a four-byte boundary.
    body.push(...table, ...zeros(table.length % 2));
  }
  return bigEndianBytes([...FILE_HEADER, ...directory, ...body]);
}
