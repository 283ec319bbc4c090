import fc from 'fast-check';

import { FULL_FRAME } from '@/model/geometry';

export const between = (min, max) =>
  fc.integer({ min: 0, max: 1000 }).map((n) => min + ((max - min) * n) / 1000);
const near = ({ x, y }) =>
  fc.record({ x: between(x - 0.2, x + 0.2), y: between(y - 0.2, y + 0.2) });
export const anyPage = fc.tuple(...FULL_FRAME.map(near));
export const anyPoint = fc.record({ x: between(0, 1), y: between(0, 1) });
