import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonBar, EmptyState, Icon, ProgressBar, Screen, Text } from '@/components/ui';
import { countOf } from '@/rules/plural';
import { space } from '@/theme';

import type { Saving } from './useSave';
import { showDocument, useSaveProgress, type PageProgress } from './useSaveProgress';

const STEPS: Record<PageProgress, { text: string; share: number }> = {
  findingEdges: { text: 'Finding edges', share: 0 },
  waiting: { text: 'Waiting', share: 0.25 },
  cleaning: { text: 'Cleaning up', share: 0.6 },
  ready: { text: 'Ready', share: 1 },
  failed: { text: 'Failed', share: 0 },
};

/** In a long scan the page being worked on is out of view, so this line must keep moving. */
function summaryOf(pages: PageProgress[]): string {
  if (pages.length === 1) return 'Cropping the page and removing shadows';

  const share = (wanted: PageProgress) =>
    `${pages.filter((progress) => progress === wanted).length} of ${countOf(pages.length, 'page')}`;
  return pages.includes('findingEdges')
    ? `Edges found on ${share('waiting')}`
    : `${share('ready')} ready`;
}

function PageRow({ number, progress }: { number: number; progress: PageProgress }) {
  const { text, share } = STEPS[progress];
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="rowTitle" style={styles.name}>
          Page {number}
        </Text>
        {progress === 'ready' && <Icon name="checkmark-circle" size={18} colour="success" />}
        <Text variant="supporting" colour={progress === 'failed' ? 'danger' : 'muted'}>
          {text}
        </Text>
      </View>
      <ProgressBar label={`Page ${number}`} progress={share} />
    </View>
  );
}

/** It shows nothing of the pages themselves, so it may stay up while their vault locks. */
export function SaveProgress({ saving }: { saving: Saving }) {
  const pages = useSaveProgress(saving);
  // The work pauses when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen>
      <EmptyState icon="sparkles-outline" title="Saving" message={summaryOf(pages)}>
        {pages.map((progress, index) => (
          <PageRow key={index} number={index + 1} progress={progress} />
        ))}
      </EmptyState>
      <ButtonBar>
        <Button
          compact
          label="Continue without waiting"
          variant="surface"
          disabled={!saving.isStored}
          onPress={() => showDocument(saving.draft)}
        />
      </ButtonBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { width: 280, maxWidth: '100%', gap: space.sm, paddingVertical: space.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  name: { flexGrow: 1 },
});
