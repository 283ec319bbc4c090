import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from '@/model/geometry';
import { panFrame, zoomFrame, type Frame } from '@/rules/geometry/pageView';
import { TOUCH_TARGET } from '@/theme';

const DOUBLE_TAP_ZOOM = 2.5;

interface ZoomableProps {
  stage: Size;
  /** Where the children lie before any zoom. It must keep its identity between renders. */
  fitted: Frame;
  /** While it is zoomed, a drag moves the page, and the pager around it must not scroll. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  children: ReactNode;
}

/** Pinch, double-tap and drag, all on the UI thread. */
export function Zoomable({ stage, fitted, isZoomed, onZoomChange, children }: ZoomableProps) {
  const frame = useSharedValue(fitted);

  useEffect(() => {
    if (!isZoomed) frame.set(withTiming({ ...fitted }));
  }, [isZoomed, fitted, frame]);

  const zoomedBy = (factor: number, focus: Point): Frame => {
    'worklet';
    // Panning by nothing pulls the page back over the stage.
    return panFrame(zoomFrame(frame.get(), factor, focus, fitted), { x: 0, y: 0 }, stage);
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX: x, focalY: y }) => frame.set(zoomedBy(scaleChange, { x, y })))
    .onEnd(() => scheduleOnRN(onZoomChange, frame.get().width > fitted.width));

  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) => frame.set(panFrame(frame.get(), { x, y }, stage)));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TOUCH_TARGET)
    .onStart(({ x, y }) => {
      if (!isZoomed) frame.set(withTiming({ ...zoomedBy(DOUBLE_TAP_ZOOM, { x, y }) }));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const placed = useAnimatedStyle(() => {
    const { x, y, width } = frame.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: width / fitted.width }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={[styles.stage, stage]}>
        <Animated.View style={[styles.page, placed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
  page: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
