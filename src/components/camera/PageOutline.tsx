import { Canvas, Group, Path, Points } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import type { Outline } from '@/hooks/camera/useOutline';
import { useColours } from '@/theme';

const LINE_WIDTH = 3;
const DOT_WIDTH = 14;

/** Draws round the page, and dims what lies outside it. It turns green once the page is good. */
export function PageOutline({ outline, isGood }: { outline: Outline; isGood: boolean }) {
  const { view, coordinates, opacity } = outline;
  const colours = useColours();
  const colour = isGood ? colours.outline : colours.outlineSeeking;

  const corners = useDerivedValue(() => {
    const values = coordinates.get();
    return [0, 2, 4, 6].map((index) => ({ x: values[index], y: values[index + 1] }));
  });
  const page = useDerivedValue(() => `M${coordinates.get().join(' ')}Z`);
  const everything = `M0 0H${view.width}V${view.height}H0Z`;
  const outside = useDerivedValue(() => everything + page.get());

  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Canvas style={styles.canvas}>
        <Group opacity={opacity}>
          <Path path={outside} fillType="evenOdd" color={colours.stageDim} />
          <Group color={colour} style="stroke" strokeJoin="round" strokeCap="round">
            <Path path={page} strokeWidth={LINE_WIDTH} />
            <Points points={corners} mode="points" strokeWidth={DOT_WIDTH} />
          </Group>
        </Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  canvas: { flex: 1 },
});
