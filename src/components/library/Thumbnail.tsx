import { StyleSheet } from 'react-native';

import { StoredImage } from '@/components/ui';
import { radius, useColours } from '@/theme';

export function Thumbnail({ path }: { path: string | null }) {
  const { inset, divider } = useColours();
  return (
    <StoredImage
      path={path}
      contentPosition="top"
      style={[styles.thumbnail, { backgroundColor: inset, borderColor: divider }]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 60, height: 75, borderWidth: 1, borderRadius: radius.thumbnail },
});
