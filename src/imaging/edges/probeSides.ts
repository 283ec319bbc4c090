import type { SkImage } from '@shopify/react-native-skia';

import { FULL_FRAME, type Corners, type Point } from '@/model/geometry';
import { mapCorners, startingAt } from '@/rules/geometry/corners';
import { homographyOnto, project } from '@/rules/geometry/perspective';
import { isInFrame } from '@/rules/geometry/points';

import { disposing } from '../disposing';
import { readRgba } from '../images';
import type { SkiaApi } from '../skia';
import { warpImage } from '../warpImage';

/** How far a probe reaches to either side, as a share of the page. */
const REACH = 0.025;

/** The band along a side is drawn flat, outside uppermost, and cut into upright probes. */
const PROBES = 32;
const PROBE_WIDTH = 4;
const BAND = { width: PROBES * PROBE_WIDTH, height: 48 };
const BYTES_PER_PIXEL = 4;

/** The photo's colour, summed over a few pixels, at `offset` outwards from a side. */
export interface Sample {
  offset: number;
  red: number;
  green: number;
  blue: number;
}

/** A short line across a side, sampled from the outside in. */
export interface Probe {
  along: number;
  samples: Sample[];
}

export interface ProbedSide {
  /** Only those on the photo. */
  probes: Probe[];
  /** The photo's point that lies `along` the side and `offset` outwards, as shares of the page. */
  place(along: number, offset: number): Point;
}

function readProbe(band: Uint8Array, index: number): Probe {
  const samples: Sample[] = [];
  for (let row = 0; row < BAND.height; row++) {
    const offset = REACH * (1 - (2 * row + 1) / BAND.height);
    const sample = { offset, red: 0, green: 0, blue: 0 };
    const start = (row * BAND.width + index * PROBE_WIDTH) * BYTES_PER_PIXEL;
    const end = start + PROBE_WIDTH * BYTES_PER_PIXEL;
    for (let byte = start; byte < end; byte += BYTES_PER_PIXEL) {
      sample.red += band[byte];
      sample.green += band[byte + 1];
      sample.blue += band[byte + 2];
    }
    samples.push(sample);
  }
  return { along: (index + 0.5) / PROBES, samples };
}

/** Reads the photo's own pixels around the side after each corner. */
export function probeSides(skia: SkiaApi, photo: SkImage, corners: Corners): ProbedSide[] {
  return corners.map((_, first) => {
    const toPhoto = homographyOnto(startingAt(corners, first));
    const place = (along: number, offset: number) => project(toPhoto, { x: along, y: -offset });

    const around = mapCorners(FULL_FRAME, ({ x, y }) => place(x, REACH * (1 - 2 * y)));
    const warp = { corners: around, size: BAND };
    const band = disposing((own) => readRgba(own(warpImage(skia, photo, warp))));
    const probes = Array.from({ length: PROBES }, (_, index) => readProbe(band, index));
    return { probes: probes.filter(({ along }) => isInFrame(place(along, 0))), place };
  });
}
