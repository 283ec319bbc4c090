import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { moveCorner } from '@/capture/review/moveCorner';
import { moveActions, spokenActions } from '@/components/ui';
import type { Corners, Size } from '@/model/geometry';
import { clampToPhoto } from '@/rules/geometry/points';
import { radius, useColours } from '@/theme';

/** What a thumb can grab is much larger than the ring that it sees. */
export const HANDLE_REACH = 64;
const RING = 24;

const NAMES = ['Top left corner', 'Top right corner', 'Bottom right corner', 'Bottom left corner'];

/** A screen reader's steps, as a share of the photo. */
const STEP = 0.02;

interface CropHandleProps {
  index: number;
  corners: SharedValue<Corners>;
  /** The corner under a finger, if any. */
  heldIndex: SharedValue<number | null>;
  /** Of the photo as it is shown. */
  size: Size;
}

export function CropHandle({ index, corners, heldIndex, size }: CropHandleProps) {
  const colours = useColours();
  const start = useSharedValue({ x: 0, y: 0 });

  // The corner moves by as much as the finger does, so it never jumps to hide beneath it.
  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => {
      start.set(clampToPhoto(corners.get()[index]));
      heldIndex.set(index);
    })
    .onUpdate(({ translationX, translationY }) => {
      const { x, y } = start.get();
      const to = { x: x + translationX / size.width, y: y + translationY / size.height };
      corners.set(moveCorner(corners.get(), index, to));
    })
    .onFinalize(() => heldIndex.set(null));

  const place = useAnimatedStyle(() => {
    const { x, y } = clampToPhoto(corners.get()[index]);
    return { transform: [{ translateX: x * size.width }, { translateY: y * size.height }] };
  });

  function nudge(dx: number, dy: number): void {
    const { x, y } = clampToPhoto(corners.get()[index]);
    corners.set(moveCorner(corners.get(), index, { x: x + dx, y: y + dy }));
  }

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        aria-label={NAMES[index]}
        {...spokenActions(moveActions(STEP, nudge))}
        style={[styles.reach, place]}
      >
        <View
          style={[styles.ring, { backgroundColor: colours.band, borderColor: colours.onBand }]}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  reach: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: HANDLE_REACH,
    height: HANDLE_REACH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { width: RING, height: RING, borderWidth: 3, borderRadius: radius.round },
});
