import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/model/geometry';
import { TOUCH_TARGET } from '@/theme';

import { FITTED, keptInFrame, zoomAround } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableProps {
  frame: Size;
  /** Of the children, before any zoom. */
  size: Size;
  /** While it is zoomed, a drag moves the page, and the pager around it must not scroll. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  children: ReactNode;
}

/** Pinch, double-tap and drag, all on the UI thread. */
export function Zoomable({ frame, size, isZoomed, onZoomChange, children }: ZoomableProps) {
  const zoom = useSharedValue(FITTED);

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(FITTED));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const next = zoomAround(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame);
      zoom.set(keptInFrame(next, size, frame));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > FITTED.scale));

  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(keptInFrame({ scale, x: x + changeX, y: y + changeY }, size, frame));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TOUCH_TARGET)
    .onStart(({ x, y }) => {
      const closer = zoomAround(FITTED, DOUBLE_TAP_SCALE, { x, y }, frame);
      if (!isZoomed) zoom.set(withTiming(keptInFrame(closer, size, frame)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={[styles.frame, frame]}>
        <Animated.View style={[size, zoomed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
