import { fitWithin, type Box, type Point, type Size } from '@/model/geometry';

import { clamp } from '../numbers';

const MAX_ZOOM = 6;
const STAGE_PADDING = 12;

/** Where a page lies on the stage that shows it, in points. It is larger than the stage when zoomed. */
export interface Frame extends Point, Size {}

/** The whole page, centred. */
export function fitFrame(page: Size, stage: Size): Frame {
  const padding = 2 * STAGE_PADDING;
  const room = { width: stage.width - padding, height: stage.height - padding };
  const { width, height } = fitWithin(page, room);
  return { x: (stage.width - width) / 2, y: (stage.height - height) / 2, width, height };
}

/** From points on the stage to 0 to 1 on the page. */
export function toPage(frame: Frame, { x, y }: Point): Point {
  'worklet';
  return { x: (x - frame.x) / frame.width, y: (y - frame.y) / frame.height };
}

export function toStage(frame: Frame, { x, y, w, h }: Box): Frame {
  'worklet';
  const { width, height } = frame;
  return { x: frame.x + x * width, y: frame.y + y * height, width: w * width, height: h * height };
}

/** A page that is smaller than the stage stays centred, and a larger one keeps it covered. */
function keepInView(start: number, length: number, room: number): number {
  'worklet';
  const slack = room - length;
  if (slack >= 2 * STAGE_PADDING) return slack / 2;
  return clamp(start, slack - STAGE_PADDING, STAGE_PADDING);
}

export function panFrame(frame: Frame, by: Point, stage: Size): Frame {
  'worklet';
  return {
    ...frame,
    x: keepInView(frame.x + by.x, frame.width, stage.width),
    y: keepInView(frame.y + by.y, frame.height, stage.height),
  };
}

/** What lies under `focus` stays there. */
export function zoomFrame(frame: Frame, factor: number, focus: Point, fitted: Frame): Frame {
  'worklet';
  const width = clamp(frame.width * factor, fitted.width, fitted.width * MAX_ZOOM);
  const height = (width * fitted.height) / fitted.width;
  const anchor = toPage(frame, focus);
  return { x: focus.x - anchor.x * width, y: focus.y - anchor.y * height, width, height };
}
