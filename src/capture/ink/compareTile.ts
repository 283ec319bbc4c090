import { UNKNOWN, type InkMap } from './inkMap';
import { CELLS } from './samplePage';

/** A tile may lie two cells off, since outlines waver and paper bends. The nearest come first. */
const ONE_WAY = [1, CELLS, CELLS + 1, CELLS - 1, 2, 2 * CELLS];
const SHIFTS = [0, ...ONE_WAY.flatMap((shift) => [shift, -shift])];

/** A pattern or a difference fainter than this, as a mean square over a tile, is grain or noise. */
const NOISE = 80;
/**
 * Difference over energy is 0 for equal tiles, and about 1 for unrelated ones. A few words can match
 * by chance, so the emptier a tile is, the closer its match must be.
 */
const MOST_MISMATCH = { empty: 0.16, full: 0.48 };

/** The cells that a tile is made of. */
export type Tile = number[];

/** Mean squares of the two tiles' patterns together, and of their difference. */
function measure(before: InkMap, after: InkMap, tile: Tile, shift: number) {
  let energy = 0;
  let agreement = 0;
  // The hottest loop: an interpreter reads a local variable faster than a module's constant.
  for (let at = 0, end = tile.length, unknown = UNKNOWN; at < end; at++) {
    const cell = tile[at];
    const one = before[cell];
    const other = after[cell + shift];
    if (one === unknown || other === unknown) continue;
    energy += one * one + other * other;
    agreement += one * other;
  }
  return { energy: energy / tile.length, difference: (energy - 2 * agreement) / tile.length };
}

/** How far a parabola through three values dips below the middle one. */
function dipBetween(previous: number, middle: number, next: number): number {
  if (middle >= previous || middle > next) return 0;
  return (previous - next) ** 2 / (8 * (previous + next - 2 * middle));
}

function toleranceFor(before: InkMap, after: InkMap, tile: Tile): number {
  const inked = tile.filter(
    (cell) => before[cell] * before[cell] + after[cell] * after[cell] > NOISE,
  );
  const { empty, full } = MOST_MISMATCH;
  return empty + ((full - empty) * inked.length) / tile.length;
}

export function compareTile(
  before: InkMap,
  after: InkMap,
  tile: Tile,
): 'blank' | 'same' | 'changed' {
  const inPlace = measure(before, after, tile, 0);
  if (inPlace.energy < NOISE) return 'blank';
  if (inPlace.difference < MOST_MISMATCH.empty * inPlace.energy) return 'same';

  const tolerance = toleranceFor(before, after, tile);
  function mismatchAt(shift: number): number {
    const { energy, difference } = measure(before, after, tile, shift);
    return difference < NOISE ? 0 : difference / energy;
  }

  let best = { shift: 0, mismatch: Infinity };
  for (const shift of SHIFTS) {
    const mismatch = mismatchAt(shift);
    if (mismatch < tolerance) return 'same';
    if (mismatch < best.mismatch) best = { shift, mismatch };
  }

  // The true fit may lie between two cells, across or down.
  const dip = (step: number) =>
    dipBetween(mismatchAt(best.shift - step), best.mismatch, mismatchAt(best.shift + step));
  return best.mismatch - dip(1) - dip(CELLS) < tolerance ? 'same' : 'changed';
}
