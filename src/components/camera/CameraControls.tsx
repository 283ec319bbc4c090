import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar, Button, Chip, IconButton } from '@/components/ui';
import type { ScanSession } from '@/hooks/camera/useScanSession';
import { useSetting } from '@/hooks/useSetting';
import { contentColumn, space } from '@/theme';

import { LastPage } from './LastPage';
import { STATUS_PILL_ROOM } from './StatusPill';

interface CameraControlsProps {
  session: ScanSession;
  onDone(): void;
  /** The shutter. */
  children: ReactNode;
}

export function CameraControls({ session, onDone, children }: CameraControlsProps) {
  const [isAuto, setIsAuto] = useSetting('autoCapture');
  const { lastPage, isBatch, isRetake } = session;

  return (
    <BottomBar headroom={STATUS_PILL_ROOM} style={styles.controls}>
      <View style={styles.row}>
        <Chip
          label={isAuto ? 'Auto' : 'Auto off'}
          spokenLabel="Auto-capture"
          icon={isAuto ? 'scan' : 'scan-outline'}
          selected={isAuto}
          onPress={() => setIsAuto(!isAuto)}
        />
        {!isRetake && (
          <Chip
            label="Batch"
            icon={isBatch ? 'layers' : 'layers-outline'}
            selected={isBatch}
            needsPro={!session.mayBatch}
            onPress={session.toggleBatch}
          />
        )}
      </View>

      <View style={styles.row}>
        <View style={styles.side}>
          {lastPage && !isRetake && (
            <LastPage
              thumbnailPath={lastPage.thumbnailPath}
              onTakeBack={() => session.takeBack(lastPage.id)}
            />
          )}
          <IconButton icon="images-outline" label="Import photo" onPress={session.importPhotos} />
        </View>
        {children}
        <View style={[styles.side, styles.end]}>
          {session.pageCount > 0 && !isRetake && <Button compact label="Done" onPress={onDone} />}
        </View>
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...contentColumn,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  end: { justifyContent: 'flex-end' },
});
