import { useEffect, useMemo, useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Point, Size } from '@/model/geometry';
import type { Page } from '@/model/page';
import { fitFrame, panFrame, toPage, zoomFrame } from '@/rules/geometry/pageView';

export type PageView = ReturnType<typeof usePageView>;

/** Where a page lies on its stage, and worklets that move it. Each new page starts out whole. */
export function usePageView({ id, width, height }: Page) {
  const [stage, setStage] = useState<Size>(() => Dimensions.get('window'));
  const fitted = useMemo(() => fitFrame({ width, height }, stage), [width, height, stage]);
  const frame = useSharedValue(fitted);
  useEffect(() => frame.set(fitted), [frame, fitted, id]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that a vault's lock hides has no size.
    if (layout.height > 0) setStage({ width: layout.width, height: layout.height });
  }

  const locate = (touch: Point) => {
    'worklet';
    return toPage(frame.get(), touch);
  };

  const panBy = (by: Point) => {
    'worklet';
    frame.set(panFrame(frame.get(), by, stage));
  };

  const zoomBy = (factor: number, focus: Point) => {
    'worklet';
    frame.set(panFrame(zoomFrame(frame.get(), factor, focus, fitted), { x: 0, y: 0 }, stage));
  };

  const centre = () => locate({ x: stage.width / 2, y: stage.height / 2 });

  return { frame, onLayout, locate, centre, panBy, zoomBy };
}

/** Two fingers zoom and move the page, which leaves one finger free for the tool in hand. */
export function twoFingerGestures({ panBy, zoomBy }: Pick<PageView, 'panBy' | 'zoomBy'>) {
  return [
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      zoomBy(scaleChange, { x: focalX, y: focalY });
    }),
    Gesture.Pan()
      .minPointers(2)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        panBy({ x: changeX, y: changeY });
      }),
  ];
}
