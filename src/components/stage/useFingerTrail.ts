import { Gesture, State } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Point } from '@/model/geometry';

/**
 * Follows one finger on the UI thread. `locate` says what to record for a touch, and `onLift` gets
 * the finished stroke: both are worklets. A second finger means a pinch, and ends the stroke unkept.
 */
export function useFingerTrail(
  locate: (touch: Point) => Point,
  onLift: (stroke: number[]) => void,
) {
  const trail = useSharedValue<number[]>([]);

  const record = (touch: Point) => {
    'worklet';
    const { x, y } = locate(touch);
    trail.set([...trail.get(), x, y]);
  };

  // Not `maxPointers(1)`: with that, iOS ignores the second finger and goes on drawing.
  const gesture = Gesture.Pan()
    .withTestId('finger')
    .minDistance(0)
    .onBegin(record)
    .onUpdate((touch) => {
      if (touch.numberOfPointers > 1) trail.set([]);
      else if (trail.get().length > 0) record(touch);
    })
    .onFinalize(({ state }) => {
      if (state !== State.CANCELLED && trail.get().length > 0) onLift(trail.get());
      trail.set([]);
    });

  return { trail, gesture };
}
