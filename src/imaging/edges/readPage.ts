import type { Corners } from '@/model/geometry';

import { isConvex, mapCorners } from '../perspective';
import { fitToOutline } from './fitToOutline';
import { largestBlob } from './largestBlob';
import { nudgeCorner } from './nudgeCorner';
import { MAP_SIDE, type PageMaps } from './pageMaps';
import { roughCorners } from './roughCorners';

const MIN_CELLS = 0.02 * MAP_SIDE * MAP_SIDE;
const MIN_CONFIDENCE = 0.8;

/** The page that the model's maps show: clockwise corners from 0 to 1 on the maps. */
export function readPage(maps: PageMaps): Corners | null {
  const blob = largestBlob(maps);
  if (!blob || blob.cells.length < MIN_CELLS || blob.confidence < MIN_CONFIDENCE) return null;

  const rough = roughCorners(blob.cells);
  const fitted = mapCorners(fitToOutline(maps, rough), (corner) => nudgeCorner(maps, corner));
  return isConvex(fitted) ? fitted : rough;
}
