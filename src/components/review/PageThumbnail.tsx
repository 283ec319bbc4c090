import { StyleSheet, View } from 'react-native';

import { StoredImage } from '@/components/ui';
import type { DraftPage } from '@/model/draft';
import type { Size } from '@/model/geometry';

/** A draft's own thumbnails are never rotated, while a saved page's has its saved rotation. */
function thumbnailOf({ thumbnailPath, rotation, saved }: DraftPage) {
  if (thumbnailPath || !saved) return { path: thumbnailPath, degrees: rotation };
  return { path: saved.thumbnailPath, degrees: rotation - saved.rotation };
}

export function PageThumbnail({ page, size }: { page: DraftPage; size: Size }) {
  const { path, degrees } = thumbnailOf(page);
  const isSideways = degrees % 180 !== 0;
  const beforeTurning = isSideways ? { width: size.height, height: size.width } : size;

  return (
    <View style={[styles.frame, size]}>
      <StoredImage
        path={path}
        contentFit="contain"
        style={[beforeTurning, { transform: [{ rotate: `${degrees}deg` }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
