import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/model/geometry';

import { disposing, type Own } from './disposing';
import { AlphaType, ColorType, FilterMode, ImageFormat, MipmapMode, type SkiaApi } from './skia';

/** A finished image as it is stored: a JPEG, or a PNG of one bit a pixel. */
export interface EncodedImage extends Size {
  format: 'jpg' | 'png';
  bytes: Uint8Array;
}

const RGBA = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
export const BYTES_PER_PIXEL = 4;

export function sizeOf(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  return disposing((own) => {
    const image = skia.Image.MakeImageFromEncoded(own(skia.Data.fromBytes(bytes)));
    if (!image) throw new Error('The image could not be decoded.');
    return image;
  });
}

/** Quality runs from 0 to 100. */
export function encodeJpeg(image: SkImage, quality: number): EncodedImage {
  return { ...sizeOf(image), format: 'jpg', bytes: image.encodeToBytes(ImageFormat.JPEG, quality) };
}

/** Makes a new image, which the caller disposes of, from whatever `paint` draws. */
export function paintImage(
  skia: SkiaApi,
  size: Size,
  paint: (canvas: SkCanvas, own: Own) => void,
): SkImage {
  return disposing((own) => {
    const surface = skia.Surface.MakeOffscreen(size.width, size.height);
    if (!surface) throw new Error('There is no memory for another image.');
    paint(own(surface).getCanvas(), own);
    surface.flush();
    return surface.makeImageSnapshot();
  });
}

/** Stretches an image over `size`. Mipmaps keep fine print from aliasing when it shrinks. */
export function drawStretched(canvas: SkCanvas, image: SkImage, size: Size): void {
  // Scaling the canvas, because drawImageRectOptions ignores mipmaps.
  canvas.save();
  canvas.scale(size.width / image.width(), size.height / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  canvas.restore();
}

export function resizeImage(skia: SkiaApi, image: SkImage, size: Size): SkImage {
  return paintImage(skia, size, (canvas) => drawStretched(canvas, image, size));
}

export function readRgba(image: SkImage): Uint8Array {
  const pixels = image.readPixels(0, 0, { ...sizeOf(image), ...RGBA });
  if (!pixels) throw new Error('The image’s pixels could not be read.');
  return new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
}

export function imageFromRgba(skia: SkiaApi, pixels: Uint8Array, size: Size): SkImage {
  return disposing((own) => {
    const data = own(skia.Data.fromBytes(pixels));
    const info = { width: size.width, height: size.height, ...RGBA };
    const image = skia.Image.MakeImage(info, data, size.width * BYTES_PER_PIXEL);
    if (!image) throw new Error('The pixels do not fill an image of that size.');
    return image;
  });
}
