import type { Corners } from '@/model/geometry';
import { homographyOnto, project } from '@/rules/geometry/perspective';

import { colourAt, paperColour, type Colour } from './frameColour';
import type { LiveFrame } from './LiveFrame';

/** The page is searched on a grid of this many cells a side. */
const GRID = 24;
const LAST = GRID - 1;
/** A thumb may lie on this many cells along each side. */
const MARGIN = 3;
/** About a fingertip's worth of cells inside the margins. */
const LEAST_COVERED = 4;
/** How many cells beyond the page's border the arm is looked for. */
const BEYOND = 2;

/** Skin of every tone, under daylight or a lamp, has its ratios within these. Brightness is free. */
const SKIN = { leastRed: 1.06, mostRed: 2.2, leastGreen: 0.9, mostGreen: 2.2 };
/** By how much two colours' figures must differ for them to be different surfaces. */
const DISTINCT = { redOverGreen: 1.1, greenOverBlue: 1.2, brightness: 1.3 };

type Cell = [column: number, row: number];

function exceeds(one: Colour, other: Colour, figure: keyof Colour): boolean {
  return one[figure] > other[figure] * DISTINCT[figure];
}

function isWarmer(one: Colour, other: Colour): boolean {
  return exceeds(one, other, 'redOverGreen') || exceeds(one, other, 'greenOverBlue');
}

function isSameSurface(one: Colour, other: Colour): boolean {
  const differInLight = exceeds(one, other, 'brightness') || exceeds(other, one, 'brightness');
  return !differInLight && !isWarmer(one, other) && !isWarmer(other, one);
}

function couldBeSkin({ redOverGreen, greenOverBlue }: Colour): boolean {
  const isRedEnough = redOverGreen >= SKIN.leastRed && redOverGreen <= SKIN.mostRed;
  return isRedEnough && greenOverBlue >= SKIN.leastGreen && greenOverBlue <= SKIN.mostGreen;
}

/** Each cell along the page's border, with one that faces it from outside. */
const CROSSINGS = Array.from({ length: GRID }, (_, at): { inside: Cell; outside: Cell }[] => [
  { inside: [at, 0], outside: [at, -BEYOND] },
  { inside: [at, LAST], outside: [at, LAST + BEYOND] },
  { inside: [0, at], outside: [-BEYOND, at] },
  { inside: [LAST, at], outside: [LAST + BEYOND, at] },
]).flat();

function depthOf([column, row]: Cell): number {
  return Math.min(column, row, LAST - column, LAST - row);
}

/**
 * Whether a hand lies on the text. A hand is a patch that has a colour of skin, is warmer than
 * the paper, and comes in across the page's border, as a printed picture does not.
 */
export function handCoversPage(frame: LiveFrame, corners: Corners): boolean {
  const toFrame = homographyOnto(corners);
  const paper = paperColour(frame, corners);
  const isSkin = (colour: Colour) => couldBeSkin(colour) && isWarmer(colour, paper);
  const colourOf = ([column, row]: Cell) =>
    colourAt(frame, project(toFrame, { x: (column + 0.5) / GRID, y: (row + 0.5) / GRID }));

  const pending = CROSSINGS.filter(({ inside, outside }) => {
    const hand = colourOf(inside);
    if (!isSkin(hand)) return false;
    const arm = colourOf(outside);
    return isSkin(arm) && isSameSurface(hand, arm);
  }).map(({ inside }) => inside);

  const seen = new Set<number>();
  let covered = 0;
  for (const cell of pending) {
    const [column, row] = cell;
    if (depthOf(cell) < 0 || seen.has(row * GRID + column)) continue;
    seen.add(row * GRID + column);
    if (!isSkin(colourOf(cell))) continue;
    if (depthOf(cell) >= MARGIN && ++covered === LEAST_COVERED) return true;
    pending.push([column - 1, row], [column + 1, row], [column, row - 1], [column, row + 1]);
  }
  return false;
}
