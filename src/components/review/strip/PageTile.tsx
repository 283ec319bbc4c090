import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { PageFlag } from '@/capture/review/pageFlags';
import { Icon, PageButton, spokenActions } from '@/components/ui';
import type { DraftPage } from '@/model/draft';
import { opacity, PAGE_TILE, space, useColours } from '@/theme';

import { FLAG_TEXTS } from '../FlagBanner';
import { PageThumbnail } from '../PageThumbnail';
import { SLOT_WIDTH, slotDuringDrag, TILE } from './stripLayout';

const BORDER = PAGE_TILE.borderWidth;
const PICTURE = { width: TILE.width - 2 * BORDER, height: TILE.height - 2 * BORDER };
const SLIDE = { duration: 150 };

interface PageTileProps {
  page: DraftPage;
  index: number;
  flag: PageFlag | null;
  isInView: boolean;
  /** The page that is being dragged, or -1, and the slot that it hovers over. */
  liftedIndex: number;
  toIndex: SharedValue<number>;
  onShow(index: number): void;
  onMove(pageId: string, toIndex: number): void;
}

export const PageTile = memo(function PageTile(props: PageTileProps) {
  const { page, index, flag, isInView, liftedIndex, toIndex, onShow, onMove } = props;
  const colours = useColours();

  // The slot is animated, not the offset, so nothing jumps when the new order arrives.
  const slot = useDerivedValue(() =>
    withTiming(liftedIndex < 0 ? index : slotDuringDrag(index, liftedIndex, toIndex.get()), SLIDE),
  );
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (slot.get() - index) * SLOT_WIDTH }],
  }));

  const moves = spokenActions({
    'Move earlier': () => onMove(page.id, index - 1),
    'Move later': () => onMove(page.id, index + 1),
  });

  return (
    <Animated.View style={[styles.slot, slide, index === liftedIndex && styles.lifted]}>
      <PageButton
        label={flag ? `Page ${index + 1}. ${FLAG_TEXTS[flag]}` : `Page ${index + 1}`}
        number={index + 1}
        isInView={isInView}
        {...moves}
        onPress={() => onShow(index)}
      >
        <PageThumbnail page={page} size={PICTURE} />

        {flag && (
          <View style={[styles.flag, { backgroundColor: colours.outlineSeeking }]}>
            <Icon name="warning" size={14} colour="ink" />
          </View>
        )}
      </PageButton>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  slot: { width: SLOT_WIDTH },
  lifted: { opacity: opacity.disabled },

  flag: { position: 'absolute', top: 0, right: 0, padding: 2, borderBottomLeftRadius: space.xs },
});
