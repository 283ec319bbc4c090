import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Point } from '@/model/geometry';
import { radius, useColours } from '@/theme';

const RING = 72;
const FADE = { duration: 1200, reduceMotion: ReduceMotion.Never };

/** Lies over the viewfinder, and marks each tap with a ring that fades. */
export function FocusArea({ onFocus }: { onFocus(point: Point): void }) {
  const borderColor = useColours().outlineSeeking;
  const [point, setPoint] = useState<Point>({ x: 0, y: 0 });
  const opacity = useSharedValue(0);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const tap = Gesture.Tap()
    .withTestId('focus')
    .runOnJS(true)
    .onEnd(({ x, y }) => {
      onFocus({ x, y });
      setPoint({ x, y });
      opacity.set(1);
      opacity.set(withTiming(0, FADE));
    });

  const place = { left: point.x - RING / 2, top: point.y - RING / 2 };
  return (
    <GestureDetector gesture={tap}>
      <View style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.ring, place, { borderColor }, fading]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING, height: RING, borderWidth: 2, borderRadius: radius.round },
});
