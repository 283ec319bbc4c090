import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '@/components/ui';
import { estimateSize } from '@/export/estimateSize';
import type { SharedPage } from '@/export/shareable';
import { useApp } from '@/hooks/useApp';
import { pdfFileName } from '@/rules/fileName';
import { roughFileSize } from '@/rules/fileSize';
import { countOf } from '@/rules/plural';
import { radius, space, useColours } from '@/theme';

interface FileSummaryProps {
  title: string;
  pages: SharedPage[];
  smaller: boolean;
}

/** The file as its receiver will see it. */
export function FileSummary({ title, pages, smaller }: FileSummaryProps) {
  const { services } = useApp();
  const { surface } = useColours();
  const paths = pages.map((page) => page.processedImagePath);
  const { data: size } = useQuery({
    queryKey: ['exportSize', paths, smaller],
    queryFn: () => estimateSize(services, pages, smaller),
    placeholderData: keepPreviousData,
  });
  const hasSize = size !== undefined && !paths.includes(null);

  return (
    <View accessible style={[styles.card, { backgroundColor: surface }]}>
      <IconTile icon="document-text" />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={3}>
          {pdfFileName(title)}
        </Text>
        <Text variant="supporting" colour="muted">
          {countOf(pages.length, 'page')}
          {hasSize && ` · about ${roughFileSize(size)}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.tile,
  },
  texts: { flex: 1, gap: 2 },
});
