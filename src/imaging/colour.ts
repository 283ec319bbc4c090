/** Red, green and blue, from 0 to 1. */
export type Colour = [red: number, green: number, blue: number];

export const LUMA_WEIGHTS: Colour = [0.299, 0.587, 0.114];

export function luma([red, green, blue]: Colour): number {
  return red * LUMA_WEIGHTS[0] + green * LUMA_WEIGHTS[1] + blue * LUMA_WEIGHTS[2];
}

export function colourFrom(valueOf: (channel: number) => number): Colour {
  return [valueOf(0), valueOf(1), valueOf(2)];
}

export function colourAt(rgba: Uint8Array, pixel: number): Colour {
  return colourFrom((channel) => rgba[4 * pixel + channel] / 255);
}
