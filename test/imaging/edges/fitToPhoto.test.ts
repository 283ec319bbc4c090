import { fitToPhoto } from '@/imaging/edges/fitToPhoto';
import { probeSides } from '@/imaging/edges/probeSides';
import { rectangle } from '@/rules/geometry/corners';

import { loadSkia } from '../../../dev/node/skia';
import { photographSheet, worstError } from '../../support/edges/edgeScenes';

const PAGE = rectangle(0.1, 0.1, 0.9, 0.9);

test('a rough outline moves onto the edges in the photo', async () => {
  const skia = await loadSkia();
  const photo = photographSheet(skia, { corners: PAGE });
  const rough = rectangle(0.09, 0.11, 0.91, 0.89);

  const fitted = fitToPhoto(probeSides(skia, photo, rough));

  expect(worstError(fitted, PAGE)).toBeLessThan(0.003);
});
