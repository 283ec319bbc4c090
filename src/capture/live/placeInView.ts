import { mapCorners } from '@/imaging/perspective';
import type { Corners, Size } from '@/model/geometry';

/** Where corners on a frame appear in a view that shows the whole frame, centred. */
export function placeInView(corners: Corners, frame: Size, view: Size): Corners {
  const scale = Math.min(view.width / frame.width, view.height / frame.height);
  return mapCorners(corners, ({ x, y }) => ({
    x: view.width / 2 + (x - 0.5) * frame.width * scale,
    y: view.height / 2 + (y - 0.5) * frame.height * scale,
  }));
}
