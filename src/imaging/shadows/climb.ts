import { ON_EDGE, type Region, type Regions } from './regions';
import { WHITENESS, type Survey } from './survey';

/** A climb may slip back to this share of the whitest that it has reached, since text dents an edge. */
const SLIP = 0.97;
/** It stops this far above the whitest known paper: beyond that is white print or glare. */
const HEADROOM = 1.05;

/**
 * Print only ever darkens paper, so whatever is reached from paper without getting darker is paper
 * too. From inside a shadow that covers its whole edge, yet it never leads down into a picture.
 * Returns 1 for each cell of paper and 0 for the rest.
 */
export function climbFrom(
  starts: Set<Region>,
  { width, readings }: Survey,
  { list, indexAt }: Regions,
): Uint8Array {
  const isPaper = new Uint8Array(indexAt.length);
  const peakAt = new Uint8Array(indexAt.length);
  let whitest = 0;
  for (const { cells } of starts) {
    for (let next = 0; next < cells.length; next++) {
      const cell = cells[next];
      const whiteness = readings[4 * cell + WHITENESS];
      isPaper[cell] = 1;
      peakAt[cell] = whiteness;
      if (whiteness > whitest) whitest = whiteness;
    }
  }

  const reached: number[] = [];
  function reach(cell: number, peak: number): void {
    isPaper[cell] = 1;
    peakAt[cell] = Math.max(peak, readings[4 * cell + WHITENESS]);
    reached.push(cell);
  }

  function step(from: number, to: number): void {
    if (isPaper[from] !== 1 || isPaper[to] !== 0) return;
    const whiteness = readings[4 * to + WHITENESS];
    if (whiteness < SLIP * peakAt[from] || whiteness > HEADROOM * whitest) return;
    if (indexAt[to] === ON_EDGE) reach(to, peakAt[from]);
    else if (whiteness >= peakAt[from]) list[indexAt[to]].cells.forEach((cell) => reach(cell, 0));
  }

  function withNeighbours(cell: number, visit: (cell: number, neighbour: number) => void): void {
    if (cell % width > 0) visit(cell, cell - 1);
    if ((cell + 1) % width > 0) visit(cell, cell + 1);
    visit(cell, cell - width);
    visit(cell, cell + width);
  }

  const stepOnto = (cell: number, neighbour: number) => step(neighbour, cell);
  for (let cell = indexAt.indexOf(ON_EDGE); cell >= 0; cell = indexAt.indexOf(ON_EDGE, cell + 1)) {
    withNeighbours(cell, stepOnto);
  }
  for (let next = 0; next < reached.length; next++) withNeighbours(reached[next], step);
  return isPaper;
}
