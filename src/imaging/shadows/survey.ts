import type { Size } from '@/model/geometry';

import { disposing } from '../disposing';
import { readRgba, resizeImage, sizeOf } from '../images';
import { runShader } from '../runShader';
import type { SkiaApi } from '../skia';
import type { SmallPage } from './shrinkPage';

/** What Skia measured in each cell of a page. Both arrays hold four bytes a cell. */
export interface Survey extends Size {
  ground: Uint8Array;
  /** Its channels are named below. */
  readings: Uint8Array;
}

/** How near the ground is to white. Shadow lowers it, and so does print of any colour. */
export const WHITENESS = 0;
/** The flags of `Slope`, or 0 where the ground is flat. */
export const SLOPE = 1;
/** 1 if the cell holds ink. */
export const INK = 2;

/** A fall or a rise is a crisp step, such as print makes, met going across or down the page. */
export const Slope = { steep: 1, fallAcross: 2, riseAcross: 4, fallDown: 8, riseDown: 16 };

const TAKE_READINGS = `
uniform shader ground;
uniform shader darkest;
uniform shader overall;

const float NOISE = 3.0 / 255;
// Changes over two cells, as shares of the brightness there.
const float STEEP = 0.055;
const float FAINTEST_STEP = 0.025;
// A step is crisp if two cells hold this share of the change over six.
const float CRISP = 0.6;
const float PALEST_INK = 0.8;

// Hue is judged against the whole page's, so that coloured paper is not taken for print.
float whiteness(float3 colour, float3 usual) {
  float3 tint = colour - usual * luma(colour) / max(luma(usual), NOISE);
  return saturate(luma(colour) + weakest(tint) / 2);
}

// A change of hue alone counts for less, because JPEG smears the hue of ink over the paper.
float contrast(float3 one, float3 other) {
  float3 change = abs(one - other);
  return (2 * luma(change) + strongest(change)) / 3;
}

bool isCrisp(float2 at, float2 way, float change) {
  return change > CRISP * contrast(ground.eval(at - 3 * way).rgb, ground.eval(at + 3 * way).rgb);
}

// Whether the ground is steep this way, then the flag for a fall, for a rise or 0.
float2 slope(float2 at, float2 way, float fall, float rise) {
  float3 before = ground.eval(at - way).rgb;
  float3 after = ground.eval(at + way).rgb;
  float brightness = strongest(max(before, after));
  float change = contrast(before, after);

  bool isStep = change > FAINTEST_STEP * brightness + NOISE ? isCrisp(at, way, change) : false;
  float flag = dot(after - before, float3(1)) < 0 ? fall : rise;
  return float2(change > STEEP * brightness + NOISE, isStep ? flag : 0);
}

half4 main(float2 at) {
  float3 here = ground.eval(at).rgb;
  float2 across = slope(at, float2(1, 0), ${Slope.fallAcross}, ${Slope.riseAcross});
  float2 down = slope(at, float2(0, 1), ${Slope.fallDown}, ${Slope.riseDown});
  float flags = max(across.x, down.x) * ${Slope.steep} + across.y + down.y;
  float ink = step(luma(darkest.eval(at).rgb), PALEST_INK * luma(here) - NOISE);
  return half4(whiteness(here, overall.eval(at).rgb), flags / 255, ink / 255, 1);
}`;

export function surveyPage(skia: SkiaApi, { ground, darkest }: SmallPage): Survey {
  return disposing((own) => {
    const size = sizeOf(ground);
    const overall = own(resizeImage(skia, ground, { width: 1, height: 1 }));
    const readings = own(
      runShader(skia, { sksl: TAKE_READINGS, size, images: [ground, darkest, overall] }),
    );
    return { ...size, ground: readRgba(ground), readings: readRgba(readings) };
  });
}

/** A row or a column of cells. */
export interface Line {
  first: number;
  /** Just past its last cell. */
  end: number;
  stride: number;
}

export function rowsOf({ width, height }: Size): Line[] {
  return Array.from({ length: height }, (_, y) => ({
    first: y * width,
    end: (y + 1) * width,
    stride: 1,
  }));
}

export function columnsOf({ width, height }: Size): Line[] {
  return Array.from({ length: width }, (_, x) => ({
    first: x,
    end: x + width * height,
    stride: width,
  }));
}
