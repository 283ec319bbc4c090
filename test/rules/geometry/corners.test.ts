import fc from 'fast-check';

import { FULL_FRAME } from '@/model/geometry';
import { areaOf, isConvex, startingAt } from '@/rules/geometry/corners';

import { anyPage } from '../../support/anyGeometry';

fc.configureGlobal({ seed: 1 });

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
