import { fromTopLeft } from '@/imaging/edges/fromTopLeft';
import { searchPhoto } from '@/imaging/edges/searchPhoto';
import { rectangle } from '@/rules/geometry/corners';

import { loadSkia } from '../../../dev/node/skia';
import { mapsOf } from '../../support/edges/edgeMaps';
import { photographSheet, SMALL_PHOTO, worstError } from '../../support/edges/edgeScenes';

/** A centred square is its own mirror image, so both runs of a look can give the same answer. */
const square = (side) => rectangle(0.5 - side / 2, 0.5 - side / 2, 0.5 + side / 2, 0.5 + side / 2);

/** A closer look is framed so that the page fills this share of each side. */
const AS_EXPECTED = 1 / 1.4;
const NOTHING = mapsOf([]);
const DOUBTFUL = mapsOf([square(0.5)], { page: 0.5 });

async function searchWithLooks(...looks) {
  const skia = await loadSkia();
  const answers = looks.flatMap((maps) => [maps, maps]);
  const model = { run: async () => answers.shift() };
  const found = await searchPhoto(skia, model, photographSheet(skia, { corners: null }));
  return found && fromTopLeft(found.corners, SMALL_PHOTO);
}

test('the closer look has the last word on where the corners are', async () => {
  const corners = await searchWithLooks(
    mapsOf([square(0.5)]),
    mapsOf([square(0.96 * AS_EXPECTED)]),
  );

  expect(worstError(corners, square(0.48))).toBeLessThan(0.003);
});

test('a sure page stands when the closer look finds nothing', async () => {
  const corners = await searchWithLooks(mapsOf([square(0.5)]), NOTHING);

  expect(worstError(corners, square(0.5))).toBeLessThan(0.003);
});

test('a page that proves much larger than expected is framed again', async () => {
  const looks = [square(0.5), square(1.2 * AS_EXPECTED), square(1.1 * AS_EXPECTED)];

  const corners = await searchWithLooks(...looks.map((page) => mapsOf([page])));

  expect(worstError(corners, square(0.5 * 1.2 * 1.1))).toBeLessThan(0.005);
});

test('a doubtful page is accepted when the closer look shows four clear edges', async () => {
  const corners = await searchWithLooks(DOUBTFUL, mapsOf([square(AS_EXPECTED)]));

  expect(worstError(corners, square(0.5))).toBeLessThan(0.003);
});

test('a doubtful page is dropped when its edges stay faint', async () => {
  const corners = await searchWithLooks(DOUBTFUL, mapsOf([square(AS_EXPECTED)], { outline: 0.4 }));

  expect(corners).toBeNull();
});

test('a page too small to notice at first is found in the middle of the photo', async () => {
  const corners = await searchWithLooks(NOTHING, mapsOf([square(AS_EXPECTED)]));

  expect(worstError(corners, square(0.4))).toBeLessThan(0.003);
});
