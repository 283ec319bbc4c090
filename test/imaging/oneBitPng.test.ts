import { disposing } from '@/imaging/disposing';
import { decodeImage, imageFromRgba, readRgba } from '@/imaging/images';
import { encodeOneBitPng } from '@/imaging/oneBitPng';

import { loadSkia } from '../../dev/node/skia';
import { seededRandom } from '../support/seededRandom';

async function encode(levels: number[], width: number) {
  const skia = await loadSkia();
  const rgba = Uint8Array.from(levels.flatMap((level) => [level, level, level, 255]));
  return disposing((own) => {
    const { bytes } = encodeOneBitPng(
      own(imageFromRgba(skia, rgba, { width, height: levels.length / width })),
    );
    const decoded = readRgba(own(decodeImage(skia, bytes))).filter((_, index) => index % 4 === 0);
    return { bytes, decoded: [...decoded] };
  });
}

test.each([1, 8, 13, 64])(
  'a black and white image %i pixels wide decodes to the same pixels',
  async (width) => {
    const random = seededRandom(width);
    const levels = Array.from({ length: width * 5 }, () => (random() < 0.5 ? 0 : 255));

    expect((await encode(levels, width)).decoded).toEqual(levels);
  },
);

test('greys go to the nearer of black and white', async () => {
  expect((await encode([40, 127, 128, 220], 4)).decoded).toEqual([0, 0, 255, 255]);
});

test('the header says one bit deep, greyscale and not interlaced', async () => {
  const { bytes } = await encode([0, 255], 2);

  const [depth, colourType, , , interlacing] = bytes.subarray(24);
  expect({ depth, colourType, interlacing }).toEqual({ depth: 1, colourType: 0, interlacing: 0 });
});
