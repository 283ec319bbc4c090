import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { withStoredImage } from '@/capture/withStoredImage';
import { ActionRow, ActionTile, Banner, EditorHeader, Loaded, Screen } from '@/components/ui';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useBackButton } from '@/hooks/useBackButton';
import { sizeOf } from '@/imaging/images';
import { fitWithin, FULL_FRAME, type Corners } from '@/model/geometry';
import { contentColumn, space } from '@/theme';

import { Stage } from '../Stage';
import { CropFrame, FRAME_MARGIN } from './CropFrame';

interface CropEditorProps {
  photoPath: string;
  initialCorners: Corners;
  onDone(corners: Corners): void;
  onCancel(): void;
}

export function CropEditor({ photoPath, initialCorners, onDone, onCancel }: CropEditorProps) {
  const { services } = useApp();

  const attempt = useAttempt();
  const corners = useSharedValue(initialCorners);
  const [isDetecting, setDetecting] = useState(false);
  const [foundNothing, setFoundNothing] = useState(false);
  const photoSize = useQuery({
    queryKey: ['photoSize', photoPath],
    queryFn: () => withStoredImage(services, photoPath, sizeOf),
  });
  useBackButton(onCancel, true);

  async function detectAgain(): Promise<void> {
    setDetecting(true);
    await attempt(async () => {
      const found = await withStoredImage(services, photoPath, (photo) =>
        services.edgeDetector.findInPhoto(photo),
      );
      if (found) corners.set(found);
      setFoundNothing(!found);
    });
    setDetecting(false);
  }

  return (
    <Screen>
      <EditorHeader
        title="Crop"
        onClose={onCancel}
        action={{ label: 'Done', disabled: isDetecting, onPress: () => onDone(corners.get()) }}
      />
      <Loaded query={photoSize}>
        {(size) => (
          <Stage margin={FRAME_MARGIN}>
            {(room) => (
              <CropFrame photoPath={photoPath} corners={corners} size={fitWithin(size, room)} />
            )}
          </Stage>
        )}
      </Loaded>
      {foundNothing && (
        <View style={styles.banner}>
          <Banner
            icon="warning"
            tone="warning"
            text="No edges found. Adjust the corners."
            announced
          />
        </View>
      )}
      <ActionRow>
        <ActionTile
          icon="scan-outline"
          label="Detect again"
          disabled={isDetecting}
          onPress={detectAgain}
        />
        <ActionTile
          icon="expand-outline"
          label="Whole photo"
          onPress={() => corners.set(FULL_FRAME)}
        />
      </ActionRow>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { ...contentColumn, paddingTop: space.sm, paddingHorizontal: space.lg },
});
