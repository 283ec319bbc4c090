import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { Button, LIST_PROPS, ListRow, Text } from '@/components/ui';
import type { TrashCard } from '@/db/trash';
import { useAttempt } from '@/hooks/useAttempt';
import { useLibraryActions } from '@/hooks/useLibrary';
import { useMessages } from '@/hooks/useMessages';
import { countOf } from '@/rules/plural';
import { space } from '@/theme';

import { TrashRow } from './TrashRow';

export function TrashList({ cards }: { cards: TrashCard[] }) {
  const { purgeDocuments } = useLibraryActions();
  const { confirm, dismissNotice } = useMessages();
  const attempt = useAttempt();

  async function askAndPurge(doomed: TrashCard[]): Promise<void> {
    const subject =
      doomed.length === 1 ? `“${doomed[0].title}”` : countOf(doomed.length, 'document');
    const confirmed = await confirm({
      title: 'Delete for good?',
      message: `${subject} cannot be brought back afterwards.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;

    // It is too late now to undo a delete.
    dismissNotice();
    await attempt(() => purgeDocuments(doomed.map((card) => card.id)));
  }

  return (
    <FlashList
      {...LIST_PROPS}
      data={cards}
      keyExtractor={(card) => card.id}
      ListHeaderComponent={
        <ListRow>
          <View style={styles.countBar}>
            <Text variant="label" colour="secondary" inBar style={styles.count}>
              {countOf(cards.length, 'document')}
            </Text>
            <Button compact label="Empty" variant="danger" onPress={() => askAndPurge(cards)} />
          </View>
        </ListRow>
      }
      renderItem={({ item }) => (
        <ListRow>
          <TrashRow card={item} onDelete={() => askAndPurge([item])} />
        </ListRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  countBar: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  count: { flex: 1 },
});
