import { Circle, DashPathEffect, Group, Rect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Box, Size } from '@/model/geometry';
import type { Frame } from '@/rules/geometry/pageView';
import { handleOf, outlineOf } from '@/rules/marks/markGrip';
import { SELECTION_COLOURS } from '@/theme/marks';

interface HeldProps {
  bounds: Box;
  heldBox: SharedValue<Box | null>;
}

const DASHES = [6, 4];

/**
 * Takes its children from `bounds` to wherever a finger holds them. The first half of the way
 * changes with React's drawing and the second with the finger, so a dropped mark does not jump.
 */
export function FollowFinger({
  bounds,
  heldBox,
  page: { width, height },
  children,
}: HeldProps & { page: Size; children: ReactNode }) {
  const fromBounds = [
    { scale: 1 / bounds.w },
    { translateX: -bounds.x * width },
    { translateY: -bounds.y * height },
  ];
  const toFinger = useDerivedValue(() => {
    const { x, y, w } = heldBox.get() ?? bounds;
    return [{ translateX: x * width }, { translateY: y * height }, { scale: w }];
  });

  return (
    <Group transform={toFinger}>
      <Group transform={fromBounds}>{children}</Group>
    </Group>
  );
}

/** A dashed box with a handle to resize by. */
export function SelectionOutline({
  bounds,
  heldBox,
  frame,
}: HeldProps & { frame: SharedValue<Frame> }) {
  const outline = useDerivedValue(() => outlineOf(heldBox.get() ?? bounds, frame.get()));
  const handle = useDerivedValue(() => handleOf(outline.get()));
  return (
    <>
      <Rect rect={outline} color={SELECTION_COLOURS.line} style="stroke" strokeWidth={1.5}>
        <DashPathEffect intervals={DASHES} />
      </Rect>
      <Circle c={handle} r={10} color={SELECTION_COLOURS.rim} />
      <Circle c={handle} r={8} color={SELECTION_COLOURS.line} />
    </>
  );
}
