import { colourAt, luma } from '../colour';
import type { Crossing } from './crossings';
import type { Region } from './regions';
import { mean } from './statistics';
import { columnsOf, rowsOf, type Survey } from './survey';

/** Shares of the page. */
const LEAST_PAPER = 0.12;
const LEAST_LIGHT_PRINT = 0.003;
/** Light print is this many times as bright as its ground. */
const LIGHT_PRINT = 1.5;

/** A page is printed to the edge if artwork takes this share of a ring just inside its border. */
const PRINTED_TO_EDGE = 0.35;
const RING_INSET = 6;

/** Shares of the main region that hold ink. */
const INKED = { blank: 0.01, sparse: 0.11 };

/** A prime, so that the cells looked at do not line up in columns. */
const SAMPLE_STRIDE = 23;

/** Whether what was taken for paper is really a photo's sky, or the ground of a cover or a card. */
export function isAllArtwork(
  survey: Survey,
  isPaper: Uint8Array,
  main: Region,
  waysOut: Crossing[],
): boolean {
  if (shareOfCells(survey, (cell) => isPaper[cell] === 1) < LEAST_PAPER) return true;

  const isLightPrint = (cell: number) =>
    !isPaper[cell] && luma(colourAt(survey.ground, cell)) > LIGHT_PRINT * luma(main.colour);
  if (shareOfCells(survey, isLightPrint) > Math.max(main.inked, LEAST_LIGHT_PRINT)) return true;

  if (artworkRoundBorder(survey, isPaper) < PRINTED_TO_EDGE) return false;
  return main.inked < (isDrawnOn(survey, main, waysOut) ? INKED.sparse : INKED.blank);
}

function shareOfCells({ width, height }: Survey, counts: (cell: number) => boolean): number {
  const length = Math.ceil((width * height) / SAMPLE_STRIDE);
  return mean(Array.from({ length }, (_, index) => Number(counts(index * SAMPLE_STRIDE))));
}

function artworkRoundBorder(survey: Survey, isPaper: Uint8Array): number {
  const ring = [...rowsOf(survey), ...columnsOf(survey)].flatMap(({ first, end, stride }) => [
    first + RING_INSET * stride,
    end - (RING_INSET + 1) * stride,
  ]);
  return 1 - mean(ring.map((cell) => isPaper[cell]));
}

/**
 * On paper a crisp outline closes round its artwork. In a shaded picture it fades out, and so has
 * the same region on both sides. Here such outlines add up to more than the page's side.
 */
function isDrawnOn({ width, height }: Survey, region: Region, waysOut: Crossing[]): boolean {
  const eachWay = waysOut.filter(({ to, isGradual }) => to === region && !isGradual);
  return eachWay.length / 2 > Math.sqrt(width * height);
}
