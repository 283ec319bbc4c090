import { areaOf } from '@/rules/geometry/corners';

import { CLARITY, type PageGuess } from './PageGuess';

/** The print on a sheet that fills the photo covers at least this share of it. */
const MIN_PRINTED_AREA = 0.25;
const NEARLY_WHOLE_AREA = 0.9;

/** How many clear edges it takes to believe that there is anything but paper in the photo. */
function clearEdgesNeeded(area: number): number {
  // A single edge close to the border is as often a printed banner or rule.
  if (area >= NEARLY_WHOLE_AREA) return 2;
  return area >= MIN_PRINTED_AREA ? 1 : 0;
}

/** Which of a guess's sides are real edges of the paper. None are, in a photo that is all paper. */
export function seenSides({ corners, clarity }: PageGuess): boolean[] {
  const clearEdges = clarity.filter((side) => side >= CLARITY.clear).length;
  if (clearEdges < clearEdgesNeeded(areaOf(corners))) return clarity.map(() => false);

  // Paper that runs off the photo on one side often does on others, so they need more proof.
  const runsOff = clarity.some((side) => side < CLARITY.faint);
  return clarity.map((side) => !runsOff || side >= CLARITY.fair);
}
