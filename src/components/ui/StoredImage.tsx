import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useApp } from '@/hooks/useApp';

import { Icon } from './Icon';

interface StoredImageProps extends Pick<
  ImageProps,
  'contentFit' | 'contentPosition' | 'allowDownscaling' | 'alt'
> {
  /** Among the app's files. Null, or a file that is missing, shows a page icon instead. */
  path: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Cached in memory only, so no copy of a page outlives its document. */
export function StoredImage({ path, style, ...image }: StoredImageProps) {
  const { files } = useApp().services;
  const [failedPath, setFailedPath] = useState<string | null>(null);

  return (
    <View style={[styles.frame, style]}>
      {path === null || path === failedPath ? (
        <Icon name="document-outline" colour="muted" />
      ) : (
        <Image
          source={{ uri: files.uri(path) }}
          recyclingKey={path}
          // Without this, a phone's screen reader passes over `alt`.
          accessible={image.alt !== undefined}
          cachePolicy="memory"
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
          {...image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
