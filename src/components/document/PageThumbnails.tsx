import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PageButton, StoredImage } from '@/components/ui';
import type { ShownPage } from '@/db/pages';
import { PAGE_TILE, space } from '@/theme';

const PITCH = PAGE_TILE.width + space.sm;
/** How many thumbnails stay in view before the current one. */
const LEAD_IN = 2;

interface PageThumbnailsProps {
  pages: ShownPage[];
  index: number;
  onIndexChange(index: number): void;
}

export function PageThumbnails({ pages, index, onIndexChange }: PageThumbnailsProps) {
  const list = useRef<FlatList<ShownPage>>(null);
  const offset = Math.max(0, index - LEAD_IN) * PITCH;

  useEffect(() => list.current?.scrollToOffset({ offset }), [offset]);

  return (
    <View>
      <FlatList
        ref={list}
        data={pages}
        keyExtractor={(page) => page.id}
        horizontal
        showsHorizontalScrollIndicator={false}
        windowSize={3}
        getItemLayout={(_, at) => ({ index: at, length: PITCH, offset: space.lg + at * PITCH })}
        onContentSizeChange={() => list.current?.scrollToOffset({ offset, animated: false })}
        contentContainerStyle={styles.strip}
        renderItem={({ item, index: at }) => (
          <View style={styles.slot}>
            <PageButton
              label={`Go to page ${at + 1}`}
              number={at + 1}
              isInView={at === index}
              onPress={() => onIndexChange(at)}
            >
              <StoredImage
                path={item.thumbnailPath}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            </PageButton>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.sm },
  slot: { width: PITCH },
});
