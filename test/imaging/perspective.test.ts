import fc from 'fast-check';

import {
  areaOf,
  distance,
  homographyOnto,
  invert,
  isConvex,
  project,
  startingAt,
} from '@/imaging/perspective';
import { FULL_FRAME } from '@/model/geometry';

fc.configureGlobal({ seed: 1 });

const between = (min, max) =>
  fc.integer({ min: 0, max: 1000 }).map((n) => min + ((max - min) * n) / 1000);
const near = ({ x, y }) =>
  fc.record({ x: between(x - 0.2, x + 0.2), y: between(y - 0.2, y + 0.2) });
const anyPage = fc.tuple(...FULL_FRAME.map(near));
const anyPoint = fc.record({ x: between(0, 1), y: between(0, 1) });

test('a homography takes the corners of the unit square to the corners of the page', () => {
  fc.assert(
    fc.property(anyPage, fc.nat(3), (page, index) => {
      const projected = project(homographyOnto(page), FULL_FRAME[index]);

      expect(distance(projected, page[index])).toBeCloseTo(0, 9);
    }),
  );
});

test('a homography keeps straight lines straight', () => {
  fc.assert(
    fc.property(anyPage, between(0, 1), (page, share) => {
      const onDiagonal = project(homographyOnto(page), { x: share, y: share });

      const byWayOfIt = distance(page[0], onDiagonal) + distance(onDiagonal, page[2]);
      expect(byWayOfIt).toBeCloseTo(distance(page[0], page[2]), 9);
    }),
  );
});

test('the inverse of a homography brings every point back', () => {
  fc.assert(
    fc.property(anyPage, anyPoint, (page, point) => {
      const matrix = homographyOnto(page);

      const back = project(invert(matrix), project(matrix, point));

      expect(distance(back, point)).toBeCloseTo(0, 9);
    }),
  );
});

test('a page is convex whichever corner comes first', () => {
  fc.assert(
    fc.property(anyPage, fc.nat(3), (page, first) => {
      expect(isConvex(startingAt(page, first))).toBe(true);
    }),
  );
});

test('a page whose sides cross is not convex', () => {
  fc.assert(
    fc.property(anyPage, ([first, second, third, fourth]) => {
      expect(isConvex([second, first, third, fourth])).toBe(false);
    }),
  );
});

test('a page with a corner pushed in past its diagonal is not convex', () => {
  const [, ...others] = FULL_FRAME;

  expect(isConvex([{ x: 0.6, y: 0.6 }, ...others])).toBe(false);
});

test('a diamond covers half of the frame', () => {
  const diamond = [
    { x: 0.5, y: 0 },
    { x: 1, y: 0.5 },
    { x: 0.5, y: 1 },
    { x: 0, y: 0.5 },
  ];

  expect(areaOf(diamond)).toBe(0.5);
});
