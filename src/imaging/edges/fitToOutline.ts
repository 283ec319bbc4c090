import type { Corners, Point } from '@/model/geometry';
import { isInFrame } from '@/rules/geometry/points';

import { fitLine, shiftSide } from './fitLine';
import { moveSides, outwardOf, pointAlong, type Side } from './lines';
import { LAYER, sampleMap, type PageMaps } from './pageMaps';

// Lengths here are shares of the map's side.
const WIDE_REACH = 0.06;
const NARROW_REACH = 0.03;
const SAMPLE_SPACING = 0.0075;
const TOLERANCES = [0.1, 0.04, 0.02, 0.02, 0.02];
/** What even a till receipt leaves unprinted. */
const BLANK_MARGIN = 0.02;

const PROBES_A_SIDE = 32;
/** Probes keep away from the corners, where the next side's ridge runs. */
const PROBE_PLACES = Array.from(
  { length: PROBES_A_SIDE },
  (_, index) => (index + 1) / (PROBES_A_SIDE + 1),
);
/** Fewer than this say too little about a side. */
const MIN_PROBES = 7;
const FAINT_RIDGE = 0.3;
const SURE_RIDGE = 0.7;
const SAMPLES_BESIDE_PEAK = 2;

/** The middle and height of the outline map's ridge, on a short line across a side. */
function probe(maps: PageMaps, centre: Point, outward: Point, reach: number) {
  const layer = LAYER.outline;
  const steps = Math.round(reach / SAMPLE_SPACING);
  const heights: number[] = [];
  for (let step = -steps; step <= steps; step++) {
    const x = centre.x + outward.x * step * SAMPLE_SPACING;
    const y = centre.y + outward.y * step * SAMPLE_SPACING;
    heights.push(sampleMap(maps, layer, x, y));
  }

  const height = Math.max(...heights);
  const peak = heights.indexOf(height);
  let mass = Number.EPSILON;
  let moment = 0;
  for (let index = peak - SAMPLES_BESIDE_PEAK; index <= peak + SAMPLES_BESIDE_PEAK; index++) {
    const weight = (heights[index] ?? 0) ** 2;
    mass += weight;
    moment += weight * (index - steps) * SAMPLE_SPACING;
  }
  return { offset: moment / mass, height };
}

function traceRidge(maps: PageMaps, side: Side, reach: number) {
  const outward = outwardOf(side);
  return PROBE_PLACES.filter((along) => isInFrame(pointAlong(side, along))).map((along) => {
    const { offset, height } = probe(maps, pointAlong(side, along), outward, reach);
    return { along, offset, height, weight: height * height };
  });
}

function fitSide(maps: PageMaps, side: Side, reach: number): Side {
  const ridge = traceRidge(maps, side, reach);
  const seen = ridge.filter(({ height }) => height > FAINT_RIDGE);
  return seen.length < MIN_PROBES ? side : shiftSide(side, fitLine(ridge, TOLERANCES));
}

/** Moves each side onto the outline map's ridge. One without, as on the frame's border, stays. */
export function fitToOutline(maps: PageMaps, rough: Corners): Corners {
  const nearer = moveSides(rough, (side) => fitSide(maps, side, WIDE_REACH));
  return moveSides(nearer, (side) => fitSide(maps, side, NARROW_REACH));
}

/** Moves a side out where the paper bows so far past it that the crop would cut into the print. */
export function coverBulges(maps: PageMaps, corners: Corners): Corners {
  return moveSides(corners, (side) => {
    const ridge = traceRidge(maps, side, WIDE_REACH).filter(({ height }) => height > SURE_RIDGE);
    const excess = Math.max(0, ...ridge.map(({ offset }) => offset - BLANK_MARGIN));
    return shiftSide(side, { start: excess, end: excess });
  });
}

/** How plainly the model sees an edge along the visible part of a side, from 0 to 1. */
export function clarityOf(maps: PageMaps, side: Side): number {
  const ridge = traceRidge(maps, side, NARROW_REACH);
  const total = ridge.reduce((sum, { height }) => sum + height, 0);
  return total / Math.max(ridge.length, MIN_PROBES);
}
