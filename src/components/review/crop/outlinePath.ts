import type { Corners, Point, Size } from '@/model/geometry';

/** The crop as an SVG path, on a photo that is drawn at `size` with its top left at `origin`. */
export function outlinePath(corners: Corners, size: Size, origin: Point = { x: 0, y: 0 }): string {
  'worklet';
  const points = corners.map(
    ({ x, y }) => `${origin.x + x * size.width} ${origin.y + y * size.height}`,
  );
  return `M${points.join('L')}Z`;
}
