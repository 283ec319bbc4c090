import type { GreyImage } from '@/imaging/GreyImage';
import type { Corners } from '@/model/geometry';
import { inPixels } from '@/rules/geometry/corners';

const SCAN_LINES = 12;
/** In pixels beyond the page, so that its own border counts: a blank page has no other edges. */
const OVERSHOOT = 8;
/** A smaller rise or fall in grey is noise. */
const LEAST_EDGE = 16;

type Axis = 'x' | 'y';

/** A run of pixels that keep rising or keep falling. */
interface Edge {
  contrast: number;
  steepest: number;
}

function edgesAlong(pixels: Uint8Array, start: number, end: number, stride: number): Edge[] {
  const edges: Edge[] = [];
  let rising = false;
  let contrast = 0;
  let steepest = 0;
  for (let at = start; at < end; at += stride) {
    const change = pixels[at + stride] - pixels[at];
    if (rising ? change <= 0 : change >= 0) {
      if (contrast >= LEAST_EDGE) edges.push({ contrast, steepest });
      rising = change > 0;
      contrast = steepest = 0;
    }
    const step = rising ? change : -change;
    contrast += step;
    if (step > steepest) steepest = step;
  }
  return edges;
}

/** Where a row or column, which lies at `offset`, enters and leaves the page. */
function crossings(page: Corners, along: Axis, across: Axis, offset: number): number[] {
  return page.flatMap((from, index) => {
    const to = page[(index + 1) % page.length];
    const share = (offset - from[across]) / (to[across] - from[across]);
    return share >= 0 && share <= 1 ? [from[along] + share * (to[along] - from[along])] : [];
  });
}

function span(positions: number[], margin: number, length: number): [number, number] {
  const first = Math.max(0, Math.ceil(Math.min(...positions)) - margin);
  return [first, Math.min(length - 1, Math.floor(Math.max(...positions)) + margin)];
}

function steepness(frame: GreyImage, page: Corners, along: Axis, across: Axis): number {
  const length = { x: frame.width, y: frame.height };
  const stride = { x: 1, y: frame.width };
  const offsets = page.map((corner) => corner[across]);
  const [first, last] = span(offsets, 0, length[across]);

  let steepestSum = 0;
  let contrastSum = 0;
  for (let line = 0.5; line < SCAN_LINES; line++) {
    const offset = Math.round(first + ((last - first) * line) / SCAN_LINES);
    const ends = span(crossings(page, along, across, offset), OVERSHOOT, length[along]);
    const [start, end] = ends.map((at) => offset * stride[across] + at * stride[along]);
    // Weighting by the steepest step lets print outvote the soft edge of a shadow.
    for (const { contrast, steepest } of edgesAlong(frame.pixels, start, end, stride[along])) {
      steepestSum += steepest * steepest;
      contrastSum += steepest * contrast;
    }
  }
  return contrastSum === 0 ? 0 : steepestSum / contrastSum;
}

/**
 * The share of an edge's contrast that lies in its steepest pixel, from 0 to 1. A shake smears one
 * way only, so this is the lesser of the figures across and down the frame.
 */
export function sharpness(frame: GreyImage, corners: Corners): number {
  const page = inPixels(corners, frame);
  return Math.min(steepness(frame, page, 'x', 'y'), steepness(frame, page, 'y', 'x'));
}
