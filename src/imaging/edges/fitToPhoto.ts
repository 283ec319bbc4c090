import type { SkImage } from '@shopify/react-native-skia';

import { FULL_FRAME, type Corners } from '@/model/geometry';

import { disposing } from '../disposing';
import { readRgba } from '../images';
import { homographyOnto, isInFrame, mapCorners, project, startingAt } from '../perspective';
import type { SkiaApi } from '../skia';
import { warpImage } from '../warpImage';
import { fitLine, offsetAt, type Shift, type Sighting } from './fitLine';
import { moveSides, type Side } from './lines';

// Lengths here are shares of the page, measured across the side in question.
const REACH = 0.025;
const USUAL_MODEL_ERROR = 0.012;
const TOLERANCES = [0.02, 0.01, 0.005, 0.003, 0.003];
/** An edge is straight if this share of it lies within this distance of one line. */
const STRAIGHT = { share: 0.9, within: 0.003 };
/** How far inside the edge the crop runs, so that it shows no desk. 0.005 is 1 mm of A4. */
const TRIM = { straight: 0.001, otherwise: 0.005 };

/** The band along a side is drawn flat, outside uppermost, and cut into upright probes. */
const PROBES = 32;
const PROBE_WIDTH = 4;
const BAND = { width: PROBES * PROBE_WIDTH, height: 48 };
const MIN_PROBES = 10;
const BYTES_PER_PIXEL = 4;

/** The summed red, green and blue of each row of a probe. */
function rowColours(band: Uint8Array, probe: number) {
  return Array.from({ length: BAND.height }, (_, row) => {
    const start = (row * BAND.width + probe * PROBE_WIDTH) * BYTES_PER_PIXEL;
    const end = start + PROBE_WIDTH * BYTES_PER_PIXEL;
    const colour = { red: 0, green: 0, blue: 0 };
    for (let byte = start; byte < end; byte += BYTES_PER_PIXEL) {
      colour.red += band[byte];
      colour.green += band[byte + 1];
      colour.blue += band[byte + 2];
    }
    return colour;
  });
}

/** Where the colour changes most, favouring changes near the model's side. */
function strongestStep(band: Uint8Array, probe: number): Sighting {
  const colours = rowColours(band, probe);
  let best = { offset: 0, score: 0 };
  for (let row = 1; row < BAND.height - 1; row++) {
    const outer = colours[row - 1];
    const inner = colours[row + 1];
    const change =
      Math.abs(outer.red - inner.red) +
      Math.abs(outer.green - inner.green) +
      Math.abs(outer.blue - inner.blue);
    const offset = REACH * (1 - (2 * row + 1) / BAND.height);
    const score = change * Math.exp(-((offset / USUAL_MODEL_ERROR) ** 2));
    if (score > best.score) best = { offset, score };
  }
  return { along: (probe + 0.5) / PROBES, offset: best.offset, weight: 1 };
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

/** Fits the side from the first corner to the second. */
function fitFirstSide(skia: SkiaApi, photo: SkImage, corners: Corners): Side {
  const toPhoto = homographyOnto(corners);
  const place = (along: number, offset: number) => project(toPhoto, { x: along, y: -offset });

  const around = mapCorners(FULL_FRAME, ({ x, y }) => place(x, REACH * (1 - 2 * y)));
  const band = disposing((own) =>
    readRgba(own(warpImage(skia, photo, { corners: around, size: BAND }))),
  );
  const steps = Array.from({ length: PROBES }, (_, probe) => strongestStep(band, probe));
  const { start, end } = chooseShift(steps.filter(({ along }) => isInFrame(place(along, 0))));
  return { from: place(0, start), to: place(1, end) };
}

/**
 * The model's maps are coarse, so each side moves to just inside the photo's own edge, if that is
 * clear and straight. On a bent or hidden edge the model knows better, and its side is only trimmed.
 */
export function fitToPhoto(skia: SkiaApi, photo: SkImage, corners: Corners): Corners {
  return moveSides(corners, (_, index) => fitFirstSide(skia, photo, startingAt(corners, index)));
}
