import { Canvas } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

import { useApp } from '@/hooks/useApp';
import type { Annotation } from '@/model/annotation';
import type { Size } from '@/model/geometry';
import { countOf } from '@/rules/plural';

import { Marks } from './Marks';

/** A page's marks, laid over a parent that shows the page at `size`. */
export function AnnotationLayer({ annotations, size }: { annotations: Annotation[]; size: Size }) {
  const { services } = useApp();
  if (annotations.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={countOf(annotations.length, 'mark')}
      style={styles.layer}
    >
      <Canvas style={{ width: size.width, height: size.height }}>
        <Marks drawing={services} annotations={annotations} size={size} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
