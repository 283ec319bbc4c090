import { router } from 'expo-router';

import { ActionRow, ActionTile } from '@/components/ui';
import { openShare } from '@/hooks/navigation';

interface DocumentActionsProps {
  documentId: string;
  pageId: string;
  showsText: boolean;
  onToggleText(): void;
  onMore(): void;
}

export function DocumentActions({
  documentId,
  pageId,
  showsText,
  onToggleText,
  onMore,
}: DocumentActionsProps) {
  return (
    <ActionRow>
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
      <ActionTile icon="ellipsis-horizontal" label="More" onPress={onMore} />
    </ActionRow>
  );
}
