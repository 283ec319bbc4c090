import { Rect } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useFingerTrail } from '@/components/stage/useFingerTrail';
import { twoFingerGestures, usePageView } from '@/components/stage/usePageView';
import { BottomBar, EditorHeader, Text } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import type { Box, Point } from '@/model/geometry';
import { contains, grow } from '@/rules/geometry/boxes';
import { toStage } from '@/rules/geometry/pageView';
import { boxBetweenEnds } from '@/rules/marks/strokes';
import { contentColumn, space } from '@/theme';
import { MASK_COLOURS } from '@/theme/marks';

import { MaskedPage } from './MaskedPage';
import { SharedPageTurner } from './SharedPageTurner';
import type { ShareOptions } from './useShareOptions';

/** In points on the screen. */
const TAP_REACH = 8;
const THINNEST_MASK = 3;

/** The page at full size: a drag draws a mask, and a tap switches one off or on. */
export function MaskEditor({ options, onDone }: { options: ShareOptions; onDone(): void }) {
  const { shownPage: page, shownRegions: regions } = options;
  const view = usePageView(page);
  const { frame } = view;
  useBackButton(onDone, true);

  function toggleAt(point: Point): void {
    const region =
      regions.findLast(({ box }) => contains(box, point)) ??
      regions.findLast(({ box }) => contains(grow(box, TAP_REACH, frame.get()), point));
    if (region) options.toggleRegion(region);
  }

  function finishTouch(box: Box): void {
    const { width, height } = toStage(frame.get(), box);
    if (Math.max(width, height) < TAP_REACH) toggleAt(box);
    else if (Math.min(width, height) >= THINNEST_MASK) options.drawRegion(page, box);
  }

  const { trail, gesture } = useFingerTrail(view.locate, (stroke) => {
    'worklet';
    scheduleOnRN(finishTouch, boxBetweenEnds(stroke));
  });
  const dragged = useDerivedValue(() => toStage(frame.get(), boxBetweenEnds(trail.get())));

  return (
    <>
      <EditorHeader title="Masks" onClose={onDone} action={{ label: 'Done', onPress: onDone }} />
      <GestureDetector
        key={page.id}
        gesture={Gesture.Simultaneous(gesture, ...twoFingerGestures(view))}
      >
        <MaskedPage
          page={page}
          regions={regions}
          view={view}
          overlay={<Rect rect={dragged} color={MASK_COLOURS.drawing} />}
        />
      </GestureDetector>
      <BottomBar style={styles.foot}>
        <Text variant="supporting" colour="secondary" inBar centred>
          Drag from corner to corner to draw a mask. Tap one to switch it off. Pinch to zoom.
        </Text>
        <SharedPageTurner options={options} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  foot: { ...contentColumn, gap: space.sm, padding: space.md },
});
