import type { Corners, Size } from '@/model/geometry';
import { inPixels, startingAt } from '@/rules/geometry/corners';

import { outwardOf, sidesOf } from './lines';

/** Starts clockwise corners at the top left, so that the crop turns the page as little as it can. */
export function fromTopLeft(corners: Corners, picture: Size): Corners {
  const facings = sidesOf(inPixels(corners, picture)).map(outwardOf);
  const uprightness = facings.map((facing, index) => facings[(index + 2) % 4].y - facing.y);
  return startingAt(corners, uprightness.indexOf(Math.max(...uprightness)));
}
