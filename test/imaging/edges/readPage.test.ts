import fc from 'fast-check';

import { coverBulges } from '@/imaging/edges/fitToOutline';
import { fromTopLeft } from '@/imaging/edges/fromTopLeft';
import { readPage } from '@/imaging/edges/readPage';
import { isConvex, rectangle } from '@/rules/geometry/corners';

import { mapsOf } from '../../support/edges/edgeMaps';
import { a4Corners, SMALL_PHOTO, worstError } from '../../support/edges/edgeScenes';
import { seededRandom } from '../../support/seededRandom';

fc.configureGlobal({ seed: 1, numRuns: 20 });

const cornersIn = (maps) => fromTopLeft(readPage(maps).corners, SMALL_PHOTO);

test('a page in any pose is read to a fifth of a cell', () => {
  const degrees = fc.integer({ min: -30, max: 30 });
  fc.assert(
    fc.property(degrees, degrees, degrees, (pitch, yaw, roll) => {
      const page = a4Corners({ pitch, yaw, roll, range: 450 });

      expect(worstError(cornersIn(mapsOf([page])), page)).toBeLessThan(0.002);
    }),
  );
});

test('of two sheets that touch, the larger is the page', () => {
  const larger = rectangle(0.4, 0.1, 0.9, 0.9);

  const corners = cornersIn(mapsOf([rectangle(0.1, 0.05, 0.4, 0.8), larger]));

  expect(worstError(corners, larger)).toBeLessThan(0.005);
});

test('a folded corner is found where the two sides would meet', () => {
  const page = rectangle(0.2, 0.1, 0.8, 0.9);
  const folded = [{ x: 0.2, y: 0.2 }, { x: 0.3, y: 0.1 }, ...page.slice(1)];

  expect(worstError(cornersIn(mapsOf([folded])), page)).toBeLessThan(0.005);
});

test('a side moves out to take in paper that bows past it', () => {
  const page = rectangle(0.2, 0.1, 0.8, 0.9);
  const bowedLeft = [...page, { x: 0.15, y: 0.5 }];

  const corners = coverBulges(mapsOf([bowedLeft]), page);

  expect(worstError(corners, rectangle(0.17, 0.1, 0.8, 0.9))).toBeLessThan(0.005);
});

test('a speck is not a page', () => {
  expect(readPage(mapsOf([rectangle(0.4, 0.4, 0.5, 0.5)]))).toBeNull();
});

test('maps full of noise still give corners that do not cross', () => {
  const clean = mapsOf([rectangle(0.1, 0.3, 0.9, 0.6)]);
  fc.assert(
    fc.property(fc.nat(1000), (seed) => {
      const random = seededRandom(seed);

      const { corners } = readPage(clean.map((value) => value + random()));

      expect(isConvex(corners)).toBe(true);
    }),
  );
});
