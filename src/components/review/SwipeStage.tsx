import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { DraftPage } from '@/model/draft';
import { FILTER_NAMES } from '@/model/page';
import { space } from '@/theme';

import { PagePreview } from './PagePreview';
import { Stage } from './Stage';

/** In points. */
const LEAST_SWIPE = 40;

interface SwipeStageProps {
  page: DraftPage;
  /** With 1 for the next page and -1 for the one before. */
  onSwipe(step: number): void;
  /** Floats over the foot of the page. */
  children: ReactNode;
}

export function SwipeStage({ page, onSwipe, children }: SwipeStageProps) {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-LEAST_SWIPE, LEAST_SWIPE])
    .onEnd(({ translationX, velocityX }) => onSwipe(-Math.sign(translationX || velocityX)));
  const label = `Preview in ${FILTER_NAMES[page.filter]}`;

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.fill}>
        <Stage margin={space.md}>
          {(room) => <PagePreview key={page.id} page={page} label={label} size={room} />}
        </Stage>
        <View style={styles.foot}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
});
