import { ON_EDGE, type Region, type Regions } from './regions';
import { columnsOf, rowsOf, WHITENESS, type Survey } from './survey';

/** A walk along a row or a column, over an edge, to the ground beyond. */
export interface Crossing {
  to: Region;
  /** A shadow's edge is gradual. Print changes all at once. */
  isGradual: boolean;
}

/** Smaller regions are flecks within an edge, and the walk goes on through them. */
const FEWEST_CELLS = 12;
const WIDEST_EDGE = 24;
/** Ground counts as another brightness if the darker side is below this share of the lighter. */
const DARKER = 0.92;
/** An edge is gradual if no two cells hold this share of its change. */
const ALL_AT_ONCE = 0.85;

/** The crossings that lead out of each region. */
export function findCrossings(survey: Survey, { list, indexAt }: Regions): Map<Region, Crossing[]> {
  const crossings = new Map<Region, Crossing[]>();
  for (const region of list) if (region.cells.length >= FEWEST_CELLS) crossings.set(region, []);
  const whitenessAt = (cell: number) => survey.readings[4 * cell + WHITENESS];

  function cross(from: number, to: number, stride: number): void {
    const lighter = Math.max(whitenessAt(from), whitenessAt(to));
    const darker = Math.min(whitenessAt(from), whitenessAt(to));
    let darkest = darker;
    let sharpest = 0;
    for (let cell = from + stride; cell < to; cell += stride) {
      darkest = Math.min(darkest, whitenessAt(cell));
      sharpest = Math.max(
        sharpest,
        Math.abs(whitenessAt(cell + stride) - whitenessAt(cell - stride)),
      );
    }

    // Between grounds that are alike, a narrow shadow counts, but noise or a printed mark does not.
    const endsAlike = darker > DARKER * lighter;
    const isGradual = sharpest < ALL_AT_ONCE * (lighter - (endsAlike ? darkest : darker));
    if (endsAlike && !(isGradual && darkest < DARKER * darker)) return;
    crossings.get(list[indexAt[from]])?.push({ to: list[indexAt[to]], isGradual });
    crossings.get(list[indexAt[to]])?.push({ to: list[indexAt[from]], isGradual });
  }

  const isSizeable = list.map((region) => crossings.has(region));
  for (const { first, end, stride } of [...rowsOf(survey), ...columnsOf(survey)]) {
    let last = -Infinity;
    for (let cell = first; cell < end; cell += stride) {
      const index = indexAt[cell];
      if (index === ON_EDGE || !isSizeable[index]) continue;
      if (cell - last > stride && cell - last <= WIDEST_EDGE * stride) cross(last, cell, stride);
      last = cell;
    }
  }
  return crossings;
}
