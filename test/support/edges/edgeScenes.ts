import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { disposing } from '@/imaging/disposing';
import type { GreyImage } from '@/imaging/GreyImage';
import { drawStretched, imageFromRgba, paintImage, resizeImage } from '@/imaging/images';
import { readGrey } from '@/imaging/readGrey';
import type { SkiaApi } from '@/imaging/skia';
import { FULL_FRAME, type Box, type Corners, type Size } from '@/model/geometry';
import { inPixels, mapCorners } from '@/rules/geometry/corners';
import { homographyOnto } from '@/rules/geometry/perspective';
import { distance } from '@/rules/geometry/points';

import { fillBox } from '../paint';
import { seededRandom } from '../seededRandom';

/** In millimetres, the unit that sheets are drawn in. */
export const A4 = { width: 210, height: 297 };
export const SMALL_PHOTO = { width: 600, height: 800 };

const DESK_TEXTURE = { width: 24, height: 160 };
const WOOD = [110, 75, 45];

export interface Pose {
  /** Degrees about the photo's horizontal axis, its vertical axis and the line of sight. */
  pitch?: number;
  yaw?: number;
  roll?: number;
  /** Millimetres from the lens, and down from the middle of the view. */
  range?: number;
  drop?: number;
  /** As a share of the photo's long side. */
  focalLength?: number;
}

/** Where a pinhole camera sees the corners of an A4 sheet. */
export function a4Corners(pose: Pose, photo: Size = SMALL_PHOTO): Corners {
  const { pitch = 0, yaw = 0, roll = 0, range = 330, drop = 0, focalLength = 0.75 } = pose;
  const turn = (a: number, b: number, degrees: number) => {
    const angle = (degrees * Math.PI) / 180;
    return [a * Math.cos(angle) - b * Math.sin(angle), a * Math.sin(angle) + b * Math.cos(angle)];
  };
  return mapCorners(FULL_FRAME, (corner) => {
    const [flatX, flatY] = turn((corner.x - 0.5) * A4.width, (corner.y - 0.5) * A4.height, roll);
    const [y, pitchedZ] = turn(flatY, 0, -pitch);
    const [x, z] = turn(flatX, pitchedZ, yaw);
    const scale = (focalLength * Math.max(photo.width, photo.height)) / (range + z);
    return { x: 0.5 + (x * scale) / photo.width, y: 0.5 + ((y + drop) * scale) / photo.height };
  });
}

/** Lines of dashes, which is what print looks like at the model's size. */
export function drawPrint(skia: SkiaApi, canvas: SkCanvas, box: Box, ink = '#555'): void {
  const random = seededRandom(1);
  for (let y = box.y; y < box.y + box.h; y += 6) {
    const lineEnd = box.x + box.w * (0.8 + 0.2 * random());
    for (let x = box.x; x < lineEnd;) {
      const wordWidth = Math.min(4 + 12 * random(), lineEnd - x);
      fillBox(skia, canvas, { x, y, w: wordWidth, h: 1.6 }, ink);
      x += wordWidth + 2;
    }
  }
}

function drawDesk(skia: SkiaApi, canvas: SkCanvas, size: Size, colour: number[]): void {
  const random = seededRandom(2);
  const grain = Array.from({ length: DESK_TEXTURE.width * DESK_TEXTURE.height }, () => {
    const shade = 24 * (random() - 0.5);
    return [...colour.map((channel) => channel + shade), 255];
  });
  disposing((own) => {
    const texture = own(imageFromRgba(skia, new Uint8Array(grain.flat()), DESK_TEXTURE));
    drawStretched(canvas, texture, size);
  });
}

export interface DeskScene {
  /** Null leaves the desk bare. */
  corners: Corners | null;
  size?: Size;
  /** Red, green and blue. */
  desk?: number[];
  /** Draws over the printed sheet, in millimetres. */
  decorate?: (canvas: SkCanvas) => void;
}

/** A photo of a printed A4 sheet on a desk. */
export function photographSheet(skia: SkiaApi, scene: DeskScene): SkImage {
  const { corners, size = SMALL_PHOTO, desk = WOOD, decorate } = scene;
  return paintImage(skia, size, (canvas) => {
    drawDesk(skia, canvas, size, desk);
    if (!corners) return;
    canvas.concat(homographyOnto(inPixels(corners, size)));
    canvas.scale(1 / A4.width, 1 / A4.height);
    fillBox(skia, canvas, { x: 0, y: 0, w: A4.width, h: A4.height }, '#e6e6e0');
    drawPrint(skia, canvas, { x: 22, y: 28, w: 166, h: 240 });
    decorate?.(canvas);
  });
}

/** The photo as the camera hands it over for the live outline. */
export function liveFrameOf(skia: SkiaApi, photo: SkImage): GreyImage {
  const size = { width: 240, height: 320 };
  return disposing((own) => readGrey(own(resizeImage(skia, photo, size))));
}

/** The range of the green channel within a box that is given from 0 to 1. */
export function tonesWithin(image: SkImage, { x, y, w, h }: Box) {
  const { pixels, width, height } = readGrey(image);
  const tones = new Set<number>();
  for (let row = Math.floor(y * height); row < Math.min(1, y + h) * height; row++) {
    for (let column = Math.floor(x * width); column < Math.min(1, x + w) * width; column++) {
      tones.add(pixels[row * width + column]);
    }
  }
  return { darkest: Math.min(...tones), lightest: Math.max(...tones) };
}

/** How far the worst corner is from where it should be, as a share of the picture. */
export function worstError(found: Corners | null, truth: Corners): number {
  return Math.max(...truth.map((corner, at) => (found ? distance(corner, found[at]) : Infinity)));
}
