import type { Size } from '@/model/geometry';
import { pointsOf } from '@/rules/marks/strokes';

/**
 * A stroke as an SVG path, scaled to `size`. It curves through the midpoints between touches, which
 * smooths a finger's corners. A single touch gives a line of no length, which round caps make a dot.
 */
export function strokePath(stroke: number[], size: Size): string {
  'worklet';
  const points = pointsOf(stroke).map(({ x, y }) => ({ x: x * size.width, y: y * size.height }));
  if (points.length === 0) return 'M0 0';
  const curves = points.map(({ x, y }, index) => {
    const next = points[index + 1] ?? { x, y };
    return `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
  });
  return `M${points[0].x} ${points[0].y}${curves.join('')}`;
}
