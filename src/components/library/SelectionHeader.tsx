import { StyleSheet, View } from 'react-native';

import { ActionRow, ActionTile, BandHeader, IconButton, Text } from '@/components/ui';
import { openShare } from '@/hooks/navigation';
import { useTrashDocuments } from '@/hooks/useTrashDocuments';

import type { DialogRequest } from './DocumentDialog';
import type { Selection } from './useSelection';

interface SelectionHeaderProps {
  selection: Selection;
  onDialog(request: DialogRequest): void;
}

/** Replaces the Library's header and chips while documents are being chosen. */
export function SelectionHeader({ selection: { cards, end }, onDialog }: SelectionHeaderProps) {
  const trashDocuments = useTrashDocuments();
  const ids = cards.map((card) => card.id);
  const disabled = cards.length === 0;

  async function deleteChosen(): Promise<void> {
    if (await trashDocuments(ids)) end();
  }

  return (
    <>
      <BandHeader>
        <View style={styles.titleLine}>
          <Text variant="bandTitle" colour="onBand" role="heading" aria-live="polite" inBar>
            {cards.length} selected
          </Text>
          <IconButton icon="close" label="Stop selecting" variant="band" onPress={end} />
        </View>
      </BandHeader>
      <ActionRow>
        <ActionTile
          icon="share-outline"
          label="Share"
          disabled={disabled}
          onPress={() => openShare(ids)}
        />
        <ActionTile
          icon="folder-outline"
          label="Move"
          disabled={disabled}
          onPress={() => onDialog({ kind: 'move', cards, onMoved: end })}
        />
        <ActionTile
          icon="pricetag-outline"
          label="Tags"
          disabled={disabled}
          onPress={() => onDialog({ kind: 'tags', cards })}
        />
        <ActionTile
          icon="trash-outline"
          label="Delete"
          tone="danger"
          disabled={disabled}
          onPress={deleteChosen}
        />
      </ActionRow>
    </>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
