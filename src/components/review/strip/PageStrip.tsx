import * as Haptics from 'expo-haptics';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { PageFlag } from '@/capture/review/pageFlags';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import type { DraftPage } from '@/model/draft';
import { contentColumn, MAX_CONTENT_WIDTH, radius, shadow, space, useColours } from '@/theme';

import { PageThumbnail } from '../PageThumbnail';
import { AddPageTile } from './AddPageTile';
import { PageTile } from './PageTile';
import { SLOT_WIDTH, STRIP_MARGIN, TILE } from './stripLayout';
import { useStripDrag } from './useStripDrag';

/** A lifted page rises this far, so that the finger does not hide it. */
const LIFT = 36;

function slotLayout(_pages: unknown, index: number) {
  return { index, length: SLOT_WIDTH, offset: STRIP_MARGIN + index * SLOT_WIDTH };
}

interface PageStripProps {
  pages: DraftPage[];
  flags: (PageFlag | null)[];
  indexInView: number;
  onShow(index: number): void;
  onAdd(): void;
}

export function PageStrip({ pages, flags, indexInView, onShow, onAdd }: PageStripProps) {
  const colours = useColours();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const attempt = useAttempt();
  const { movePage } = useApp().scanStore.getState();
  const [liftedId, setLiftedId] = useState<string | null>(null);
  const liftedIndex = pages.findIndex(({ id }) => id === liftedId);

  const move = useCallback(
    (pageId: string, toIndex: number) => attempt(() => movePage(pageId, toIndex)),
    [attempt, movePage],
  );

  const { gesture, list, listProps, fingerX, toIndex } = useStripDrag(pages.length, {
    onLift(index) {
      void Haptics.selectionAsync();
      setLiftedId(pages[index].id);
    },
    async onDrop(from, to) {
      await move(pages[from].id, to);
      setLiftedId(null);
    },
  });

  const followFinger = useAnimatedStyle(() => ({ transform: [{ translateX: fingerX.get() }] }));

  useEffect(() => {
    const centre = STRIP_MARGIN + indexInView * SLOT_WIDTH + TILE.width / 2;
    list.current?.scrollToOffset({ offset: Math.max(0, centre - width / 2) });
  }, [list, indexInView, width]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={contentColumn}>
        <Animated.FlatList
          {...listProps}
          horizontal
          data={pages}
          keyExtractor={(page) => page.id}
          getItemLayout={slotLayout}
          windowSize={3}
          removeClippedSubviews={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
          ListFooterComponent={<AddPageTile onPress={onAdd} />}
          renderItem={({ item, index }) => (
            <PageTile
              page={item}
              index={index}
              flag={flags[index]}
              isInView={index === indexInView}
              liftedIndex={liftedIndex}
              toIndex={toIndex}
              onShow={onShow}
              onMove={move}
            />
          )}
        />
        {liftedIndex >= 0 && (
          <Animated.View style={[styles.lifted, { backgroundColor: colours.inset }, followFinger]}>
            <PageThumbnail page={pages[liftedIndex]} size={TILE} />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.md, paddingHorizontal: STRIP_MARGIN },
  lifted: {
    position: 'absolute',
    top: -LIFT,
    left: -TILE.width / 2,
    borderRadius: radius.thumbnail,
    boxShadow: shadow.dialog,
    pointerEvents: 'none',
  },
});
