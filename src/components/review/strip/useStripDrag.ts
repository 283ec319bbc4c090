import type { FlatList, LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DraftPage } from '@/model/draft';

import { edgeScrollSpeed, nearestSlot, slotAt } from './stripLayout';

/** Long enough to tell a lift from the start of a scroll. */
const HOLD_MS = 300;

interface DragEvents {
  onLift(index: number): void;
  onDrop(fromIndex: number, toIndex: number): void;
}

/** Hold a page and drag it along. One gesture serves the whole strip, so a tile may scroll out of it. */
export function useStripDrag(pageCount: number, { onLift, onDrop }: DragEvents) {
  const list = useAnimatedRef<FlatList<DraftPage>>();
  const stripWidth = useSharedValue(0);
  const contentWidth = useSharedValue(0);
  const scrollX = useSharedValue(0);
  const fingerX = useSharedValue(0);
  const fromIndex = useSharedValue<number | null>(null);
  const toIndex = useSharedValue(0);

  function aimAt(x: number): void {
    'worklet';
    fingerX.set(x);
    toIndex.set(nearestSlot(scrollX.get() + x, pageCount));
  }

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const speed = edgeScrollSpeed(fingerX.get(), stripWidth.get());
    if (fromIndex.get() === null || speed === 0) return;
    const end = Math.max(0, contentWidth.get() - stripWidth.get());
    scrollX.set(clamp(scrollX.get() + speed * (timeSincePreviousFrame ?? 0), 0, end));
    scrollTo(list, scrollX.get(), 0, false);
    aimAt(fingerX.get());
  }, false);

  function lift(index: number): void {
    edgeScroll.setActive(true);
    onLift(index);
  }

  function drop(from: number, to: number): void {
    edgeScroll.setActive(false);
    onDrop(from, to);
  }

  const gesture = Gesture.Pan()
    .withTestId('reorder pages')
    .activateAfterLongPress(HOLD_MS)
    .onStart(({ x }) => {
      const index = slotAt(scrollX.get() + x);
      if (index < 0 || index >= pageCount) return;
      fromIndex.set(index);
      aimAt(x);
      scheduleOnRN(lift, index);
    })
    .onUpdate(({ x }) => aimAt(x))
    .onEnd((_event, isFinished) => {
      const from = fromIndex.get();
      fromIndex.set(null);
      if (from !== null) scheduleOnRN(drop, from, isFinished ? toIndex.get() : from);
    });

  const listProps = {
    ref: list,
    onScroll: useAnimatedScrollHandler(({ contentOffset }) => {
      // During a drag the strip follows this value, and its reports come a frame late.
      if (fromIndex.get() === null) scrollX.set(contentOffset.x);
    }),
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => stripWidth.set(nativeEvent.layout.width),
    onContentSizeChange: (width: number) => contentWidth.set(width),
  };

  return { gesture, list, listProps, fingerX, toIndex };
}
