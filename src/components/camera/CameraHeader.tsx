import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import type { ScanSession } from '@/hooks/camera/useScanSession';
import { useScansLeftLabel } from '@/hooks/usePlan';
import { countOf } from '@/rules/plural';
import { space, TOUCH_TARGET } from '@/theme';

interface CameraHeaderProps {
  session: ScanSession;
  onClose(): void;
  /** Null for a camera without one. */
  torch: { isOn: boolean; toggle(): void } | null;
}

function counterOf({ pageCount, pageLimit, isBatch, mayBatch }: ScanSession): string | null {
  if (isBatch && mayBatch) return `${pageCount} of ${pageLimit} pages`;
  return pageCount > 0 ? countOf(pageCount, 'page') : null;
}

export function CameraHeader({ session, onClose, torch }: CameraHeaderProps) {
  const scansLeft = useScansLeftLabel();
  const counter = session.isRetake ? 'Retake page' : counterOf(session);

  useEffect(() => {
    if (counter) AccessibilityInfo.announceForAccessibility(counter);
  }, [counter]);

  return (
    <View style={styles.bar}>
      <IconButton icon="close" label="Close" onPress={onClose} />
      <Text variant="rowTitle" colour="onStage" centred inBar style={styles.title}>
        {counter ?? scansLeft}
      </Text>
      <View style={styles.torch}>
        {torch && (
          <IconButton
            icon={torch.isOn ? 'flashlight' : 'flashlight-outline'}
            label={torch.isOn ? 'Turn torch off' : 'Turn torch on'}
            variant={torch.isOn ? 'primary' : 'surface'}
            onPress={torch.toggle}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
  torch: { width: TOUCH_TARGET },
});
