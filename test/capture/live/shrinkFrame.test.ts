import { shrinkFrame } from '@/capture/live/shrinkFrame';
import { yuvPlanes } from '@/capture/live/yuvPlanes';
import type { Size } from '@/model/geometry';

const VGA = { width: 480, height: 640 };
const PADDING = 32;
const [CB, CR] = [100, 160];

/** Rows are padded, as a camera's are, with a value that must never show. */
function plane({ width, height }: Size, step: number, byteAt: (x: number, y: number) => number) {
  const bytesPerRow = width * step + PADDING;
  const bytes = new Uint8Array(bytesPerRow * height - PADDING).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width * step; x++) bytes[y * bytesPerRow + x] = byteAt(x, y);
  }
  return { width: bytesPerRow / step, bytesPerRow, getPixelBuffer: () => bytes.buffer };
}

const halved = ({ width, height }: Size) => ({ width: width / 2, height: height / 2 });
const inTurn = (size: Size, pair: number[]) => plane(halved(size), 2, (x) => pair[x % 2]);
const alone = (size: Size, value: number) => plane(halved(size), 1, () => value);

function shrunkGrey(size: Size, greyAt: (x: number, y: number) => number) {
  return shrinkFrame(yuvPlanes(size, [plane(size, 1, greyAt), inTurn(size, [CB, CR])])).grey;
}

test.each([
  ['an iPhone', [inTurn(VGA, [CB, CR])]],
  ['an Android phone with interleaved colour', [inTurn(VGA, [CB, CR]), inTurn(VGA, [CR, CB])]],
  ['an Android phone with separate colour', [alone(VGA, CB), alone(VGA, CR)]],
])('the channels of %s are told apart', (_, colourPlanes) => {
  const frame = shrinkFrame(yuvPlanes(VGA, [plane(VGA, 1, () => 50), ...colourPlanes]));

  expect(new Set(frame.grey.pixels)).toEqual(new Set([50]));
  expect(new Set(frame.blueness.pixels)).toEqual(new Set([CB]));
  expect(new Set(frame.redness.pixels)).toEqual(new Set([CR]));
});

test.each([
  [VGA, { width: 240, height: 320 }],
  [
    { width: 1280, height: 720 },
    { width: 320, height: 180 },
  ],
  [
    { width: 176, height: 144 },
    { width: 176, height: 144 },
  ],
])('a frame of %j becomes %j', (size, shrunk) => {
  expect(shrunkGrey(size, () => 0)).toMatchObject(shrunk);
});

test('what lies at the top right stays at the top right', () => {
  const { pixels, width } = shrunkGrey(VGA, (x, y) => (x >= 240 && y < 320 ? 200 : 0));

  const corners = [pixels[0], pixels[width - 1], pixels.at(-1), pixels.at(-width)];
  expect(corners).toEqual([0, 200, 0, 0]);
});

test('hairlines in a large frame all leave their mark, wherever they fall', () => {
  const large = { width: 1440, height: 1920 };
  const { pixels, width } = shrunkGrey(large, (x) => (x % 13 === 0 ? 0 : 240));

  const marks = pixels.subarray(0, width).filter((grey) => grey < 240);
  expect(marks).toHaveLength(Math.ceil(large.width / 13));
});
