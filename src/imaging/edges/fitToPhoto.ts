import type { Corners } from '@/model/geometry';

import { fitLine, offsetAt, type Shift, type Sighting } from './fitLine';
import { cornersOf, type Side } from './lines';
import type { Probe, ProbedSide } from './probeSides';

// Lengths here are shares of the page, measured across the side in question.
const USUAL_MODEL_ERROR = 0.012;
const TOLERANCES = [0.02, 0.01, 0.005, 0.003, 0.003];
/** An edge is straight if this share of it lies within this distance of one line. */
const STRAIGHT = { share: 0.9, within: 0.003 };
/** How far inside the edge the crop runs, so that it shows no desk. 0.005 is 1 mm of A4. */
const TRIM = { straight: 0.001, otherwise: 0.005 };

const MIN_PROBES = 10;

/** Where the colour changes most, favouring changes near the model's side. */
function strongestStep({ along, samples }: Probe): Sighting {
  let best = { offset: 0, score: 0 };
  for (let index = 1; index < samples.length - 1; index++) {
    const outer = samples[index - 1];
    const inner = samples[index + 1];
    const change =
      Math.abs(outer.red - inner.red) +
      Math.abs(outer.green - inner.green) +
      Math.abs(outer.blue - inner.blue);
    const { offset } = samples[index];
    const score = change * Math.exp(-((offset / USUAL_MODEL_ERROR) ** 2));
    if (score > best.score) best = { offset, score };
  }
  return { along, offset: best.offset, weight: 1 };
}

function chooseShift(steps: Sighting[]): Shift {
  const line = fitLine(steps, TOLERANCES);
  const misses = steps
    .map(({ along, offset }) => offset - offsetAt(line, along))
    .filter((miss) => Math.abs(miss) < STRAIGHT.within);
  const isStraight = misses.length >= Math.max(MIN_PROBES, STRAIGHT.share * steps.length);
  if (!isStraight) return { start: -TRIM.otherwise, end: -TRIM.otherwise };

  const innermost = Math.min(...misses) - TRIM.straight;
  return { start: line.start + innermost, end: line.end + innermost };
}

function fitSide({ probes, place }: ProbedSide): Side {
  const { start, end } = chooseShift(probes.map(strongestStep));
  return { from: place(0, start), to: place(1, end) };
}

/**
 * The model's maps are coarse, so each side moves to just inside the photo's own edge, if that is
 * clear and straight. The model knows a bent or hidden edge better, so there its side is kept.
 */
export function fitToPhoto(sides: ProbedSide[]): Corners {
  return cornersOf(sides.map(fitSide));
}
