import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { DialogRequest } from '@/components/library/DocumentDialog';
import { ActionTile } from '@/components/ui';
import { openShare } from '@/hooks/navigation';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { space, useColours } from '@/theme';

interface DocumentActionsProps {
  documentId: string;
  pageId: string;
  showsText: boolean;
  onToggleText(): void;
  onDialog(kind: DialogRequest['kind']): void;
}

export function DocumentActions({
  documentId,
  pageId,
  showsText,
  onToggleText,
  onDialog,
}: DocumentActionsProps) {
  const { rerunOcr } = useApp().processingStore.getState();
  const attempt = useAttempt();
  const { divider } = useColours();

  return (
    <View style={[styles.bar, { borderColor: divider }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        <ActionTile icon="share-outline" label="Share" onPress={() => openShare([documentId])} />
        <ActionTile
          icon="brush-outline"
          label="Annotate"
          onPress={() => router.navigate(`/annotate/${documentId}?page=${pageId}`)}
        />
        <ActionTile icon="text-outline" label="Text" selected={showsText} onPress={onToggleText} />
        <ActionTile
          icon="crop-outline"
          label="Edit pages"
          onPress={() => router.navigate(`/review?edit=${documentId}`)}
        />
        <ActionTile icon="folder-outline" label="Move" onPress={() => onDialog('move')} />
        <ActionTile icon="pricetag-outline" label="Tags" onPress={() => onDialog('tags')} />
        <ActionTile icon="pencil-outline" label="Rename" onPress={() => onDialog('rename')} />
        <ActionTile
          icon="refresh-outline"
          label="Re-run OCR"
          onPress={() => attempt(() => rerunOcr(documentId))}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tiles: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.sm },
});
