import { StyleSheet, View } from 'react-native';

import { Icon, StoredImage, Tappable } from '@/components/ui';
import { radius, space, useColours } from '@/theme';

interface LastPageProps {
  thumbnailPath: string | null;
  onTakeBack(): void;
}

export function LastPage({ thumbnailPath, onTakeBack }: LastPageProps) {
  const { onStage } = useColours();
  return (
    <Tappable label="Take back last page" onPress={onTakeBack}>
      <StoredImage path={thumbnailPath} style={[styles.thumbnail, { borderColor: onStage }]} />
      <View style={[styles.badge, { backgroundColor: onStage }]}>
        <Icon name="arrow-undo" size={14} colour="ink" />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 46, height: 60, borderWidth: 1.5, borderRadius: radius.thumbnail },
  badge: {
    position: 'absolute',
    top: -space.sm,
    left: -space.sm,
    padding: space.xs,
    borderRadius: radius.round,
  },
});
