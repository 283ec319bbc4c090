import { useState } from 'react';

import { ChoiceRow, Loaded, PromptDialog, Sheet } from '@/components/ui';
import { listSharedTagIds, listTags } from '@/db/tags';
import { useAttempt } from '@/hooks/useAttempt';
import { useLibraryActions } from '@/hooks/useLibrary';
import { useLiveQuery } from '@/hooks/useLiveQuery';

import { NewTagRow } from './NewTagRow';

interface TagPickerProps {
  documentIds: string[];
  subtitle: string;
  onClose(): void;
}

/** A tag is ticked when all of the documents have it. Each tap is saved at once. */
export function TagPicker({ documentIds, subtitle, onClose }: TagPickerProps) {
  const [naming, setNaming] = useState(false);
  const { createTag, setTagged } = useLibraryActions();
  const attempt = useAttempt();
  const choices = useLiveQuery(['tagChoices', documentIds], async (reader) => ({
    tags: await listTags(reader),
    chosenIds: await listSharedTagIds(reader, documentIds),
  }));

  async function addNewTag(name: string): Promise<void> {
    const tag = await createTag(name);
    await setTagged(documentIds, tag.id, true);
  }

  return (
    <>
      <Sheet title="Tags" subtitle={subtitle} onClose={onClose}>
        <Loaded query={choices}>
          {({ tags, chosenIds }) => (
            <>
              {tags.map(({ id, name }) => (
                <ChoiceRow
                  key={id}
                  multiple
                  icon="pricetag-outline"
                  title={name}
                  chosen={chosenIds.includes(id)}
                  onPress={() => attempt(() => setTagged(documentIds, id, !chosenIds.includes(id)))}
                />
              ))}
              <NewTagRow plain tags={tags} onPress={() => setNaming(true)} />
            </>
          )}
        </Loaded>
      </Sheet>
      {naming && (
        <PromptDialog
          title="New tag"
          label="Name"
          onSubmit={addNewTag}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
