import type { Corners } from '@/model/geometry';

import { isConvex, mapCorners } from '../perspective';
import { clarityOf, fitToOutline } from './fitToOutline';
import { largestBlob } from './largestBlob';
import { sidesOf } from './lines';
import { nudgeCorner } from './nudgeCorner';
import { MAP_SIDE, type PageMaps } from './pageMaps';
import { roughCorners } from './roughCorners';

const MIN_SHARE_OF_MAP = 0.02;
const SURE = 0.8;

/** What the model takes for the page. */
export interface PageGuess {
  /** Clockwise, from any corner. */
  corners: Corners;
  isSure: boolean;
  /** For the side after each corner, how plainly it sees an edge there, from 0 to 1. */
  clarity: number[];
}

export function readPage(maps: PageMaps): PageGuess | null {
  const blob = largestBlob(maps);
  if (!blob || blob.cells.length < MIN_SHARE_OF_MAP * MAP_SIDE ** 2) return null;

  const rough = roughCorners(blob.cells);
  const fitted = mapCorners(fitToOutline(maps, rough), (corner) => nudgeCorner(maps, corner));
  const corners = isConvex(fitted) ? fitted : rough;
  const clarity = sidesOf(corners).map((side) => clarityOf(maps, side));
  return { corners, isSure: blob.confidence >= SURE, clarity };
}
