import { outwardOf, step, type Side } from './lines';

/** Where the page's edge was seen, `along` a side (0 to 1) and `offset` outwards from it. */
export interface Sighting {
  along: number;
  offset: number;
  weight: number;
}

/** A line near a side, given by how far outwards it lies at the side's two ends. */
export interface Shift {
  start: number;
  end: number;
}

/** A slight pull towards no shift, so that too few sightings still have an answer. */
const DAMPING = 1e-4;

export function offsetAt({ start, end }: Shift, along: number): number {
  return start + (end - start) * along;
}

function refit(sightings: Sighting[], previous: Shift, tolerance: number): Shift {
  let startSquared = DAMPING;
  let endSquared = DAMPING;
  let mixed = 0;
  let startPull = 0;
  let endPull = 0;
  for (const { along, offset, weight } of sightings) {
    const miss = (offset - offsetAt(previous, along)) / tolerance;
    const trust = weight / (1 + miss * miss) ** 2;
    startSquared += trust * (1 - along) * (1 - along);
    endSquared += trust * along * along;
    mixed += trust * along * (1 - along);
    startPull += trust * (1 - along) * offset;
    endPull += trust * along * offset;
  }
  const determinant = startSquared * endSquared - mixed * mixed;
  return {
    start: (startPull * endSquared - endPull * mixed) / determinant,
    end: (endPull * startSquared - startPull * mixed) / determinant,
  };
}

/** Least squares, repeated with each tolerance in turn so that stray sightings lose their say. */
export function fitLine(sightings: Sighting[], tolerances: number[]): Shift {
  const unmoved = { start: 0, end: 0 };
  return tolerances.reduce((shift, tolerance) => refit(sightings, shift, tolerance), unmoved);
}

export function shiftSide(side: Side, { start, end }: Shift): Side {
  const outward = outwardOf(side);
  return { from: step(side.from, outward, start), to: step(side.to, outward, end) };
}
