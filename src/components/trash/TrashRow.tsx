import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Thumbnail } from '@/components/library/Thumbnail';
import { Button, CardFrame, Text } from '@/components/ui';
import type { TrashCard } from '@/db/trash';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useLibraryActions } from '@/hooks/useLibrary';
import { useMessages } from '@/hooks/useMessages';
import { usePlaceOf } from '@/hooks/useVisibility';
import { countOf } from '@/rules/plural';
import { daysLeftInTrash } from '@/rules/trash';
import { space } from '@/theme';

export function TrashRow({ card, onDelete }: { card: TrashCard; onDelete(): void }) {
  const now = useStore(useApp().timeStore, (state) => state.now);
  const { restoreDocuments } = useLibraryActions();
  const placeOf = usePlaceOf();
  const { notify } = useMessages();
  const attempt = useAttempt();

  async function restore(): Promise<void> {
    await restoreDocuments([card.id]);
    const isTooOld = placeOf({ ...card, deletedAt: null }) === 'pastHistory';
    notify(isTooOld ? 'Restored and kept. A scan this old shows with Pro.' : 'Restored.');
  }

  return (
    <CardFrame>
      <View style={styles.body}>
        <View style={styles.summary}>
          <Thumbnail path={card.thumbnailPath} />
          <View style={styles.lines}>
            <Text variant="rowTitle" numberOfLines={2}>
              {card.title}
            </Text>
            <Text variant="supporting" colour="muted">
              {countOf(daysLeftInTrash(card, now), 'day')} left
            </Text>
          </View>
        </View>
        <View style={styles.buttons}>
          <Button
            compact
            label="Restore"
            variant="outline"
            onPress={() => attempt(restore)}
            style={styles.button}
          />
          <Button
            compact
            label="Delete now"
            variant="surface"
            onPress={onDelete}
            style={styles.button}
          />
        </View>
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.md, padding: space.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1, gap: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
