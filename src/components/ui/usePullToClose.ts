import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** In points. A shorter move is a tap. */
const LEAST_PULL = 10;
const CLOSING_PULL = 64;

/** A sheet follows a finger down, and closes if it is let go far enough. */
export function usePullToClose(onClose: () => void) {
  const pulled = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId('pull sheet')
    .activeOffsetY(LEAST_PULL)
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSING_PULL) scheduleOnRN(onClose);
      else pulled.set(withTiming(0));
    });
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));

  return { gesture, style };
}
