import { z } from 'zod';

export interface Size {
  width: number;
  height: number;
}

export const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

/**
 * Clockwise from the top left, from 0 to 1 on the upright photo. A corner that the photo cuts off
 * lies outside that range.
 */
export const cornersSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]);
export type Corners = z.infer<typeof cornersSchema>;

export const FULL_FRAME: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** From 0 to 1 on the finished page, measured from its top left. */
export const boxSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });
export type Box = z.infer<typeof boxSchema>;

/** Degrees clockwise, applied after the crop. */
export const ROTATIONS = [0, 90, 180, 270] as const;
export const rotationSchema = z.literal(ROTATIONS);
export type Rotation = z.infer<typeof rotationSchema>;

export function addRotations(first: Rotation, second: Rotation): Rotation {
  const quarterTurns = (first + second) / 90;
  return ROTATIONS[quarterTurns % ROTATIONS.length];
}

/** Whole pixels in the same proportions, never larger than the size was. */
export function shrinkToFit(size: Size, longSide: number): Size {
  const scale = Math.min(1, longSide / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** The largest size in the same proportions that fits within `bounds`. */
export function fitWithin(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}
