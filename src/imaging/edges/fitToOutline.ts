import type { Corners, Point } from '@/model/geometry';

import { fitLine, shiftSide, type Sighting } from './fitLine';
import { moveSides, outwardOf, pointAlong, type Side } from './lines';
import { LAYER, sampleMap, type PageMaps } from './pageMaps';

// Lengths here are shares of the map's side.
const REACHES = [0.06, 0.03];
const RIDGE_HALF_WIDTH = 0.016;
const TOLERANCES = [0.1, 0.04, 0.02, 0.02, 0.02];

const PROBES_A_SIDE = 48;
const SAMPLES_A_PROBE = 25;
/** Probes keep this share of a side away from each corner, where the next side's ridge runs. */
const CORNER_GAP = 0.03;
const CLEAR_RIDGE = 0.3;
const MIN_CLEAR_SHARE = 0.2;

/** The middle and height of the outline map's ridge, on a short line across a side. */
function probe(maps: PageMaps, centre: Point, outward: Point, reach: number) {
  const spacing = (2 * reach) / (SAMPLES_A_PROBE - 1);
  const heights: number[] = [];
  for (let index = 0; index < SAMPLES_A_PROBE; index++) {
    const offset = index * spacing - reach;
    const [x, y] = [centre.x + outward.x * offset, centre.y + outward.y * offset];
    heights.push(sampleMap(maps, LAYER.outline, x, y));
  }

  const height = Math.max(...heights);
  const peak = heights.indexOf(height);
  let [mass, moment] = [Number.EPSILON, 0];
  heights.forEach((value, index) => {
    if (Math.abs(index - peak) * spacing >= RIDGE_HALF_WIDTH) return;
    mass += value * value;
    moment += value * value * (index * spacing - reach);
  });
  return { offset: moment / mass, height };
}

function fitSide(maps: PageMaps, side: Side, reach: number): Side {
  const outward = outwardOf(side);
  const sightings: Sighting[] = [];
  let clearCount = 0;
  for (let index = 0; index < PROBES_A_SIDE; index++) {
    const along = CORNER_GAP + ((1 - 2 * CORNER_GAP) * index) / (PROBES_A_SIDE - 1);
    const { offset, height } = probe(maps, pointAlong(side, along), outward, reach);
    sightings.push({ along, offset, weight: height * height });
    if (height > CLEAR_RIDGE) clearCount++;
  }
  if (clearCount < MIN_CLEAR_SHARE * PROBES_A_SIDE) return side;
  return shiftSide(side, fitLine(sightings, TOLERANCES));
}

/** Moves each side onto the outline map's ridge. One without, as on the frame's border, stays. */
export function fitToOutline(maps: PageMaps, rough: Corners): Corners {
  return REACHES.reduce(
    (corners, reach) => moveSides(corners, (side) => fitSide(maps, side, reach)),
    rough,
  );
}
