import fc from 'fast-check';

import { FULL_FRAME } from '@/model/geometry';
import { homographyOnto, invert, project } from '@/rules/geometry/perspective';
import { distance } from '@/rules/geometry/points';

import { anyPage, anyPoint, between } from '../../support/anyGeometry';

fc.configureGlobal({ seed: 1 });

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
