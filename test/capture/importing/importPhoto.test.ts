import { importPhoto } from '@/capture/importing/importPhoto';
import { disposing } from '@/imaging/disposing';
import { decodeImage, paintImage } from '@/imaging/images';
import { readGrey } from '@/imaging/readGrey';
import { ImageFormat } from '@/imaging/skia';
import type { Point } from '@/model/geometry';
import type { PickedPhoto } from '@/services/Photos';

import { describePhoto } from '../../../dev/node/photos';
import { tinyPhoto, usersFiles } from '../../support/drafts';
import { createTestServices, type TestServices } from '../../support/testServices';

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
});

async function importFile(content: Uint8Array | string, claimed?: Partial<PickedPhoto>) {
  const [file] = usersFiles({ 'page.jpg': content });
  return importPhoto(services, { ...(await describePhoto(file)), ...claimed });
}

function withOrientation(jpeg: Uint8Array, orientation: number): Uint8Array {
  const header = 'ffe10022' + '457869660000' + '4d4d002a00000008';
  const exif = Buffer.from(`${header}00010112000300000001000${orientation}000000000000`, 'hex');
  return Buffer.concat([jpeg.slice(0, 2), exif, jpeg.slice(2)]);
}

const QUARTERS = [
  { name: 'top left', x: 0.25, y: 0.25 },
  { name: 'top right', x: 0.75, y: 0.25 },
  { name: 'bottom left', x: 0.25, y: 0.75 },
  { name: 'bottom right', x: 0.75, y: 0.75 },
];

async function darkQuarters(uri: string): Promise<string[]> {
  const bytes = await services.photos.read(uri);
  const { pixels, width, height } = disposing((own) =>
    readGrey(own(decodeImage(services.skia, bytes))),
  );
  const isDark = ({ x, y }: Point) => pixels[y * height * width + x * width] < 128;
  return QUARTERS.filter(isDark).map(({ name }) => name);
}

test.each([
  [1, 'top left', 48],
  [2, 'top right', 48],
  [3, 'bottom right', 48],
  [4, 'bottom left', 48],
  [5, 'top left', 64],
  [6, 'top right', 64],
  [7, 'bottom right', 64],
  [8, 'bottom left', 64],
])('EXIF orientation %i brings the first pixel to the %s', async (orientation, quarter, width) => {
  const photo = await importFile(withOrientation(tinyPhoto(services.skia), orientation));

  expect(photo.width).toBe(width);
  expect(await darkQuarters(photo.uri)).toEqual([quarter]);
});

test('a transparent PNG lands on white', async () => {
  const png = disposing((own) =>
    own(paintImage(services.skia, { width: 8, height: 8 }, () => {})).encodeToBytes(
      ImageFormat.PNG,
    ),
  );

  const photo = await importFile(png);

  expect(await darkQuarters(photo.uri)).toEqual([]);
});

test('a large photo is brought down to 4096 pixels, in proportion', async () => {
  const photo = await importFile(tinyPhoto(services.skia, { width: 8192, height: 64 }));

  expect(photo).toMatchObject({ width: 4096, height: 32 });
});

test('an empty file is refused by name', async () => {
  await expect(importFile('')).rejects.toThrow('“page.jpg” is empty.');
});

test('a file that is no image is refused', async () => {
  await expect(importFile('Dear Sir or Madam')).rejects.toThrow('is not a picture');
});

test('a cut-off photo is refused', async () => {
  await expect(importFile(tinyPhoto(services.skia).slice(0, -20))).rejects.toThrow('is cut off');
});

test.each([
  ['100 MB', { byteCount: 100_000_001 }],
  ['110 megapixels', { width: 16_320, height: 12_240 }],
])('a photo over %s is refused without being opened', async (limit, claimed) => {
  const read = jest.spyOn(services.photos, 'read');

  await expect(importFile('large', claimed)).rejects.toThrow(`over the limit of ${limit}`);
  expect(read).not.toHaveBeenCalled();
});
