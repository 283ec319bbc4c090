import { useEffect } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { strokePath } from '@/imaging/annotations/strokePath';
import type { Point, Size } from '@/model/geometry';

import { useFingerTrail } from './useFingerTrail';

interface WetInkOptions {
  /** A worklet that says what to record for a touch. */
  locate(touch: Point): Point;
  /** What the recorded points are multiplied by to draw them. */
  scale: Size;
  /** Whatever React draws the finished strokes from. */
  dried: unknown[];
  onStroke(stroke: number[]): void;
}

/** The path under the finger. A lifted stroke stays in it until React has drawn it, so none blinks. */
export function useWetInk({ locate, scale: { width, height }, dried, onStroke }: WetInkOptions) {
  const lifted = useSharedValue('');
  useEffect(() => lifted.set(''), [lifted, dried]);

  const { trail, gesture } = useFingerTrail(locate, (stroke) => {
    'worklet';
    lifted.set(lifted.get() + strokePath(stroke, { width, height }));
    scheduleOnRN(onStroke, stroke);
  });
  const path = useDerivedValue(() => lifted.get() + strokePath(trail.get(), { width, height }));

  return { path, gesture };
}
