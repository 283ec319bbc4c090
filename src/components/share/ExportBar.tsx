import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonBar, ProgressBar, Text } from '@/components/ui';
import type { ExportRequest } from '@/export/exportPdf';
import { space } from '@/theme';

import { useExport } from './useExport';

function Progress({ progress, onCancel }: { progress: number; onCancel(): void }) {
  // A screen that goes to sleep would lock the vault, and so call the export off.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <Button compact label="Cancel" variant="surface" onPress={onCancel} style={styles.button} />
      <View style={styles.progress}>
        <Text variant="label" inBar>
          Making the PDF…
        </Text>
        <ProgressBar label="Making the PDF" progress={progress} />
      </View>
    </>
  );
}

export function ExportBar({ request, disabled }: { request: ExportRequest; disabled: boolean }) {
  const { progress, share, print, cancel } = useExport(request);

  return (
    <ButtonBar>
      <View style={styles.buttons}>
        {progress === null ? (
          <>
            <Button
              compact
              label="Print"
              icon="print-outline"
              variant="surface"
              onPress={print}
              disabled={disabled}
              style={styles.button}
            />
            <Button
              compact
              label="Share PDF"
              icon="share-outline"
              onPress={share}
              disabled={disabled}
              style={[styles.button, styles.main]}
            />
          </>
        ) : (
          <Progress progress={progress} onCancel={cancel} />
        )}
      </View>
    </ButtonBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.md },
  button: { minHeight: 50 },
  main: { flex: 1 },
  progress: { flex: 1, justifyContent: 'center', gap: space.sm },
});
