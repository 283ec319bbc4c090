import { useState } from 'react';

import { IconButton, ListCard, PromptDialog, Text } from '@/components/ui';
import { useAttempt } from '@/hooks/useAttempt';
import { useLibraryActions } from '@/hooks/useLibrary';
import { useMessages } from '@/hooks/useMessages';
import type { Tag } from '@/model/tag';
import { countOf } from '@/rules/plural';

import { TagDot } from './TagLabel';

export function TagRow({ tag, count }: { tag: Tag; count: number }) {
  const [renaming, setRenaming] = useState(false);
  const { renameTag, removeTag } = useLibraryActions();
  const { confirm } = useMessages();
  const attempt = useAttempt();

  async function askAndDelete(): Promise<void> {
    const confirmed = await confirm({
      title: `Delete “${tag.name}”?`,
      message: 'The tag comes off every document. The documents stay.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) await attempt(() => removeTag(tag.id));
  }

  return (
    <>
      <ListCard
        label={`Rename ${tag.name}, ${countOf(count, 'document')}`}
        onPress={() => setRenaming(true)}
        leading={<TagDot tag={tag} size={16} />}
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Delete ${tag.name}`}
            variant="plain"
            onPress={askAndDelete}
          />
        }
      >
        <Text variant="rowTitle">{tag.name}</Text>
        <Text variant="supporting" colour="muted">
          {countOf(count, 'document')}
        </Text>
      </ListCard>
      {renaming && (
        <PromptDialog
          title="Rename tag"
          label="Name"
          initialValue={tag.name}
          onSubmit={(name) => renameTag(tag.id, name)}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
