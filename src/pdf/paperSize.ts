import { fitWithin, type Size } from '@/model/geometry';

// All sizes are in points, 72 to the inch.
const A4 = { width: 595.28, height: 841.89 };
const LETTER = { width: 612, height: 792 };
const LEGAL = { width: 612, height: 1008 };
/** The usual till roll: 80 mm. */
const RECEIPT_WIDTH = 226.77;
/** Even a thin strip gets a page with room for a footer. */
const SHORTEST_PAGE = 72;

/** A crop's proportions are an estimate, so they may miss a paper's by this share. */
const SHAPE_TOLERANCE = 0.035;

const tallness = ({ width, height }: Size) => height / width;
const onItsSide = ({ width, height }: Size) => ({ width: height, height: width });

/** The PDF page for an image: standard paper if it has that shape, and otherwise its own shape. */
export function paperSizeFor(image: Size): Size {
  const lyingAlike = (paper: Size) => (image.width > image.height ? onItsSide(paper) : paper);
  const standard = [A4, LETTER, LEGAL]
    .map(lyingAlike)
    .find((paper) => Math.abs(tallness(image) / tallness(paper) - 1) <= SHAPE_TOLERANCE);
  if (standard) return standard;

  const isReceipt = tallness(image) > tallness(LEGAL);
  if (isReceipt) return { width: RECEIPT_WIDTH, height: RECEIPT_WIDTH * tallness(image) };

  const { width, height } = fitWithin(image, lyingAlike(A4));
  return { width, height: Math.max(height, SHORTEST_PAGE) };
}
