import fc from 'fast-check';

import { truePageSize } from '@/imaging/truePageSize';
import { FULL_FRAME } from '@/model/geometry';
import { mapCorners } from '@/rules/geometry/corners';

import { A4, a4Corners } from '../support/edges/edgeScenes';
import { seededRandom } from '../support/seededRandom';

fc.configureGlobal({ seed: 1 });

const PHOTO = { width: 3024, height: 4032 };
const upTo30Degrees = fc.integer({ min: -30, max: 30 });
const anyPose = fc.record({ pitch: upTo30Degrees, yaw: upTo30Degrees, roll: upTo30Degrees });

function errorFromA4(corners) {
  const { width, height } = truePageSize(corners, PHOTO);
  return Math.abs(width / height / (A4.width / A4.height) - 1);
}

test('an A4 sheet in any pose comes out within 2% of A4, with corners two pixels out', () => {
  fc.assert(
    fc.property(anyPose, fc.nat(1000), (pose, seed) => {
      const random = seededRandom(seed);
      const noisy = mapCorners(a4Corners(pose, PHOTO), ({ x, y }) => ({
        x: x + (4 * random() - 2) / PHOTO.width,
        y: y + (4 * random() - 2) / PHOTO.height,
      }));

      expect(errorFromA4(noisy)).toBeLessThan(0.02);
    }),
  );
});

test.each([
  { lens: '24 mm', focalLength: 0.7 },
  { lens: '26 mm', focalLength: 0.75 },
  { lens: '28 mm', focalLength: 0.81 },
])('a sheet tilted about one axis only is within 2% through a $lens lens', ({ focalLength }) => {
  const corners = a4Corners({ pitch: 30, focalLength }, PHOTO);

  expect(errorFromA4(corners)).toBeLessThan(0.02);
});

test('a zoom lens is worked out from a sheet that is tilted about both axes', () => {
  const corners = a4Corners({ pitch: 30, yaw: 15, focalLength: 1.5, range: 700 }, PHOTO);

  expect(errorFromA4(corners)).toBeLessThan(0.02);
});

test('the full frame is exactly as large as the photo', () => {
  const anySide = fc.integer({ min: 1, max: 4096 });
  fc.assert(
    fc.property(anySide, anySide, (width, height) => {
      const size = truePageSize(FULL_FRAME, { width, height });

      expect(size).toEqual({ width: expect.closeTo(width), height: expect.closeTo(height) });
    }),
  );
});
