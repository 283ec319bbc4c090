import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { useIsConcealed } from '@/components/ui/Concealable';
import type { ShownPage } from '@/db/pages';
import type { Size } from '@/model/geometry';
import { useColours } from '@/theme';

import { PageView } from './PageView';

/** The page in view and one on each side. A full-size image takes tens of megabytes. */
const PAGES_HELD = 3;

interface PagerProps {
  documentId: string;
  pages: ShownPage[];
  index: number;
  onIndexChange(index: number): void;
}

function PagerList({
  documentId,
  pages,
  index,
  onIndexChange,
  stage,
}: PagerProps & { stage: Size }) {
  const list = useRef<FlatList<ShownPage>>(null);
  const scrolledIndex = useRef(index);
  const [firstIndex] = useState(index);

  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  if (zoomedIndex !== null && zoomedIndex !== index) setZoomedIndex(null);

  useEffect(() => {
    // Follows a tap on a thumbnail, but leaves a swipe to finish by itself.
    if (index !== scrolledIndex.current) list.current?.scrollToIndex({ index, animated: false });
    scrolledIndex.current = index;
  }, [index]);

  function followScroll(offset: number): void {
    const nearest = Math.round(offset / stage.width);
    if (nearest === scrolledIndex.current || !pages[nearest]) return;
    scrolledIndex.current = nearest;
    onIndexChange(nearest);
  }

  return (
    <FlatList
      ref={list}
      data={pages}
      keyExtractor={(page) => page.id}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEnabled={zoomedIndex === null}
      initialScrollIndex={firstIndex}
      initialNumToRender={1}
      windowSize={PAGES_HELD}
      getItemLayout={(_, at) => ({ index: at, length: stage.width, offset: at * stage.width })}
      onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.x)}
      renderItem={({ item, index: at }) => (
        <PageView
          documentId={documentId}
          page={item}
          number={at + 1}
          stage={stage}
          isZoomed={at === zoomedIndex}
          onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? at : null)}
        />
      )}
    />
  );
}

export function Pager(props: PagerProps) {
  const backgroundColor = useColours().stage;
  const { width, height } = useWindowDimensions();
  const [stage, setStage] = useState<Size>({ width, height });
  // Under a lock the images are let go. The list starts anew at the same page afterwards, as it
  // does when a tablet is turned or pages come and go.
  const isConcealed = useIsConcealed();
  const listKey = `${stage.width} ${props.pages.length}`;

  return (
    <View
      style={[styles.stage, { backgroundColor }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A concealed screen has no size.
        if (layout.width > 0) setStage({ width: layout.width, height: layout.height });
      }}
    >
      {!isConcealed && <PagerList key={listKey} stage={stage} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
