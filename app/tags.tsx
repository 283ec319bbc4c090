import { useState } from 'react';

import { NewTagRow } from '@/components/tags/NewTagRow';
import { TagRow } from '@/components/tags/TagRow';
import {
  Button,
  DetailHeader,
  EmptyState,
  Loaded,
  PromptDialog,
  Screen,
  ScrollBody,
  Text,
} from '@/components/ui';
import { countByTag } from '@/db/places';
import { listTags } from '@/db/tags';
import { useLibraryActions } from '@/hooks/useLibrary';
import { useVisibleQuery } from '@/hooks/useVisibility';

export default function TagsScreen() {
  const [naming, setNaming] = useState(false);
  const { createTag } = useLibraryActions();
  const countedTags = useVisibleQuery(['countedTags'], async (reader, visibility) => ({
    tags: await listTags(reader),
    counts: await countByTag(reader, visibility),
  }));

  return (
    <Screen>
      <DetailHeader title="Tags" />
      <Loaded query={countedTags}>
        {({ tags, counts }) =>
          tags.length === 0 ? (
            <EmptyState
              icon="pricetags-outline"
              title="No tags yet"
              message="A tag such as “Tax” gathers documents from any vault, and Search finds it."
            >
              <Button label="New tag" icon="add" onPress={() => setNaming(true)} />
            </EmptyState>
          ) : (
            <ScrollBody>
              <Text variant="supporting" colour="muted">
                Tap a tag to rename it.
              </Text>
              {tags.map((tag) => (
                <TagRow key={tag.id} tag={tag} count={counts[tag.id] ?? 0} />
              ))}
              <NewTagRow tags={tags} onPress={() => setNaming(true)} />
            </ScrollBody>
          )
        }
      </Loaded>
      {naming && (
        <PromptDialog
          title="New tag"
          label="Name"
          onSubmit={createTag}
          onClose={() => setNaming(false)}
        />
      )}
    </Screen>
  );
}
