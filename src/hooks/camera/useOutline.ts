import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { placeInView } from '@/capture/live/placeInView';
import { FULL_FRAME, type Corners, type Size } from '@/model/geometry';

/** Linear, but never backwards: an animation's first frame can be stamped before its start. */
function evenly(progress: number): number {
  'worklet';
  return Math.max(0, progress);
}

/** About the time between two frames, so that the outline glides from each to the next. */
const GLIDE = { duration: 90, easing: evenly };
const FADE = { duration: 150 };

export type Outline = ReturnType<typeof useOutline>;

function coordinatesOf(corners: Corners): number[] {
  return corners.flatMap(({ x, y }) => [x, y]);
}

/** The outline as shared values, which the UI thread animates without React rendering anything. */
export function useOutline() {
  const [view, setView] = useState<Size>({ width: 0, height: 0 });
  /** Each corner's x and y in turn, in points. */
  const coordinates = useSharedValue(coordinatesOf(FULL_FRAME));
  const opacity = useSharedValue(0);
  const isShown = useRef(false);

  function show(corners: Corners | null, frame: Size): void {
    if (corners) {
      const place = coordinatesOf(placeInView(corners, frame, view));
      coordinates.set(isShown.current ? withTiming(place, GLIDE) : place);
    }
    if (isShown.current !== (corners !== null)) opacity.set(withTiming(corners ? 1 : 0, FADE));
    isShown.current = corners !== null;
  }

  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => setView(nativeEvent.layout);
  return { view, coordinates, opacity, show, onLayout };
}
