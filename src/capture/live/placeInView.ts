import { fitWithin, type Corners, type Size } from '@/model/geometry';
import { mapCorners } from '@/rules/geometry/corners';

/** Where corners on a frame appear in a view that shows the whole frame, centred. */
export function placeInView(corners: Corners, frame: Size, view: Size): Corners {
  const { width, height } = fitWithin(frame, view);
  return mapCorners(corners, ({ x, y }) => ({
    x: view.width / 2 + (x - 0.5) * width,
    y: view.height / 2 + (y - 0.5) * height,
  }));
}
