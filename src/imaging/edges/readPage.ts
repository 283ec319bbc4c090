import type { Corners } from '@/model/geometry';
import { isConvex, mapCorners } from '@/rules/geometry/corners';
import { distance } from '@/rules/geometry/points';

import { fitToOutline } from './fitToOutline';
import { largestBlob } from './largestBlob';
import { nudgeCorner } from './nudgeCorner';
import type { PageMaps } from './pageMaps';
import { roughCorners } from './roughCorners';

/** Values of the page map. What is only possibly a page is still worth a closer look. */
const PAGE = { possible: 0.35, likely: 0.6, sure: 0.8 };
/** Sides that were fitted nearly in line with each other meet much further away than this. */
const MAX_MOVE = 0.25;

/** The page that the model's maps show. Its corners run clockwise, from 0 to 1 on the maps. */
export function readPage(maps: PageMaps): { corners: Corners; isSure: boolean } | null {
  const blob = largestBlob(maps, PAGE.likely) ?? largestBlob(maps, PAGE.possible);
  if (!blob) return null;

  const rough = roughCorners(blob.cells);
  const fitted = mapCorners(fitToOutline(maps, rough), (corner) => nudgeCorner(maps, corner));
  const isSound =
    isConvex(fitted) && fitted.every((corner, at) => distance(corner, rough[at]) < MAX_MOVE);
  return { corners: isSound ? fitted : rough, isSure: blob.confidence >= PAGE.sure };
}
