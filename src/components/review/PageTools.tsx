import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/ui';
import { contentColumn, space } from '@/theme';

interface PageToolsProps {
  canCrop: boolean;
  onCrop(): void;
  onRotate(): void;
  onRetake(): void;
  onDelete(): void;
  onMore(): void;
}

export function PageTools({
  canCrop,
  onCrop,
  onRotate,
  onRetake,
  onDelete,
  onMore,
}: PageToolsProps) {
  return (
    <View style={styles.row}>
      <ActionTile icon="crop-outline" label="Crop" disabled={!canCrop} onPress={onCrop} />
      <ActionTile icon="refresh-outline" label="Rotate" onPress={onRotate} />
      <ActionTile icon="camera-outline" label="Retake" onPress={onRetake} />
      <ActionTile icon="trash-outline" label="Delete" tone="danger" onPress={onDelete} />
      <ActionTile icon="ellipsis-horizontal" label="More" onPress={onMore} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...contentColumn,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: space.sm,
    paddingBottom: space.xs,
    paddingHorizontal: space.md,
  },
});
