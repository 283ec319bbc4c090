import type { GreyImage } from '@/imaging/GreyImage';
import type { Corners } from '@/model/geometry';

const SCAN_LINES = 20;
/** In pixels around the page, so that its own border counts: a blank page has no other edges. */
const OVERSHOOT = 6;
/** A smaller rise or fall in grey is noise. */
const LEAST_EDGE = 16;

interface Axis {
  from: number;
  to: number;
  /** How far apart neighbours along this axis lie in the pixels. */
  stride: number;
}

function axisOver(shares: number[], length: number, stride: number): Axis {
  const from = Math.max(0, Math.round(Math.min(...shares) * length) - OVERSHOOT);
  const to = Math.min(length - 1, Math.round(Math.max(...shares) * length) + OVERSHOOT);
  return { from, to, stride };
}

/** An edge is a run of pixels that keep rising or keep falling. Strong edges count the most. */
function steepnessAlong(pixels: Uint8Array, { from, to, stride }: Axis, across: Axis): number {
  let steepestSum = 0;
  let wholeSum = 0;
  for (let line = 0.5; line < SCAN_LINES; line++) {
    const offset = Math.round(across.from + ((across.to - across.from) * line) / SCAN_LINES);
    const end = offset * across.stride + to * stride;
    let rising = false;
    let whole = 0;
    let steepest = 0;
    for (let at = offset * across.stride + from * stride; at < end; at += stride) {
      const change = pixels[at + stride] - pixels[at];
      if (rising ? change <= 0 : change >= 0) {
        if (whole >= LEAST_EDGE) {
          steepestSum += steepest * steepest;
          wholeSum += steepest * whole;
        }
        rising = change > 0;
        whole = steepest = 0;
      }
      const step = rising ? change : -change;
      whole += step;
      if (step > steepest) steepest = step;
    }
  }
  return wholeSum === 0 ? 0 : steepestSum / wholeSum;
}

/**
 * The share of an edge's contrast that lies in its steepest pixel, from 0 to 1. A shake smears one
 * way only, so this is the lesser of the figures across and down the frame.
 */
export function sharpness({ pixels, width, height }: GreyImage, corners: Corners): number {
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const across = axisOver(xs, width, 1);
  const down = axisOver(ys, height, width);
  return Math.min(steepnessAlong(pixels, across, down), steepnessAlong(pixels, down, across));
}
