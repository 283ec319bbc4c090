import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PageView } from '@/components/stage/usePageView';
import type { Box, Point } from '@/model/geometry';
import { dragBox, gripAt, REACH, type Grip } from '@/rules/marks/markGrip';
import { boundsOf, markAt, placeMark, resizeBox } from '@/rules/marks/marks';

import type { MarkEditor } from './useMarkEditor';

/** In points: a finger that moves less than this has tapped. */
const TAP_SLOP = 5;

/**
 * A tap selects a mark. Fingers on the selected mark move and resize it, and fingers elsewhere move
 * and zoom the page. `heldBox` is where the mark is while it is held.
 */
export function useMoveGesture(editor: MarkEditor, { frame, locate, panBy, zoomBy }: PageView) {
  const { page, marks, selected } = editor;
  const bounds = selected && boundsOf(selected, page);
  const grip = useSharedValue<Grip | null>(null);
  const heldBox = useSharedValue<Box | null>(null);
  useEffect(() => heldBox.set(null), [heldBox, selected]);

  function selectAt(point: Point): void {
    editor.select(markAt(marks, point, REACH, frame.get())?.id);
  }

  function drop(box: Box): void {
    if (selected) editor.replace(placeMark(selected, box, page));
  }

  const tap = Gesture.Tap()
    .withTestId('select')
    .maxDistance(TAP_SLOP)
    .onStart((touch) => scheduleOnRN(selectAt, locate(touch)));

  const drag = Gesture.Pan()
    .withTestId('move')
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onBegin((touch) => grip.set(bounds ? gripAt(touch, bounds, frame.get()) : null))
    .onChange(({ changeX, changeY }) => {
      const by = { x: changeX, y: changeY };
      const held = grip.get();
      if (held && bounds) heldBox.set(dragBox(heldBox.get() ?? bounds, held, by, frame.get()));
      else panBy(by);
    })
    .onFinalize(() => {
      const box = heldBox.get();
      if (box) scheduleOnRN(drop, box);
    });

  const pinch = Gesture.Pinch()
    .onTouchesDown(({ allTouches: [first, second] }) => {
      if (!second) return;
      const between = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
      grip.set(bounds && gripAt(between, bounds, frame.get()) ? 'body' : null);
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      const box = heldBox.get() ?? bounds;
      if (grip.get() && box) heldBox.set(resizeBox(box, scaleChange, 'centre'));
      else zoomBy(scaleChange, { x: focalX, y: focalY });
    });

  return { heldBox, gesture: Gesture.Race(tap, Gesture.Simultaneous(drag, pinch)) };
}
