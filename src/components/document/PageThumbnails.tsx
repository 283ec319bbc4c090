import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { StoredImage, Tappable, Text } from '@/components/ui';
import type { ShownPage } from '@/db/pages';
import { radius, space, useColours } from '@/theme';

const WIDTH = 54;
const PITCH = WIDTH + space.sm;
/** How many thumbnails stay in view before the current one. */
const LEAD_IN = 2;

interface PageThumbnailsProps {
  pages: ShownPage[];
  index: number;
  onIndexChange(index: number): void;
}

export function PageThumbnails({ pages, index, onIndexChange }: PageThumbnailsProps) {
  const colours = useColours();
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
          <Tappable
            label={`Go to page ${at + 1}`}
            aria-selected={at === index}
            onPress={() => onIndexChange(at)}
            style={[styles.tile, { borderColor: at === index ? colours.primary : colours.divider }]}
          >
            <StoredImage path={item.thumbnailPath} style={StyleSheet.absoluteFill} />
            <View style={[styles.number, { backgroundColor: colours.stageTile }]}>
              <Text variant="badge" colour="onStage" inBar>
                {at + 1}
              </Text>
            </View>
          </Tappable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: space.lg, paddingRight: space.sm, paddingBottom: space.sm },
  tile: {
    width: WIDTH,
    height: 72,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    marginRight: space.sm,
    borderWidth: 2,
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
  },
  number: { margin: 2, paddingHorizontal: 6, borderRadius: radius.round },
});
