import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useWetInk } from '@/components/stage/useWetInk';
import { Text } from '@/components/ui';
import { strokePath } from '@/imaging/annotations/strokePath';
import type { Point } from '@/model/geometry';
import { SIGNATURE_PEN_WIDTH } from '@/rules/marks/marks';
import { lightColours, radius, space, useColours } from '@/theme';

const UNSCALED = { width: 1, height: 1 };

function asTouched(touch: Point): Point {
  'worklet';
  return touch;
}

/** A sheet of paper to sign with a finger. */
export function Pad({
  strokes,
  onStroke,
}: {
  strokes: number[][];
  onStroke(stroke: number[]): void;
}) {
  const { paper, ink, muted } = useColours();
  const wetInk = useWetInk({ locate: asTouched, scale: UNSCALED, dried: strokes, onStroke });

  return (
    <GestureDetector gesture={wetInk.gesture.withTestId('signature')}>
      <View
        accessible
        aria-label="Signature pad"
        accessibilityHint="Double-tap and hold, then draw"
        collapsable={false}
        style={[styles.pad, { backgroundColor: paper }]}
      >
        <View style={[styles.guides, { borderColor: muted }]}>
          <View style={styles.line} />
          <Text variant="supporting" inBar centred style={styles.hint}>
            Sign here
          </Text>
        </View>
        <Canvas style={styles.canvas}>
          <Group
            color={ink}
            style="stroke"
            strokeWidth={SIGNATURE_PEN_WIDTH}
            strokeCap="round"
            strokeJoin="round"
          >
            {strokes.map((stroke, index) => (
              <Path key={index} path={strokePath(stroke, UNSCALED)} />
            ))}
            <Path path={wetInk.path} />
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}

// The pad is paper in both themes, so its guides take the light theme's colour.
const styles = StyleSheet.create({
  pad: { flex: 1, maxHeight: 360, overflow: 'hidden', borderRadius: radius.card },
  guides: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.xxl,
    paddingBottom: 2 * space.xxxl,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
  line: { height: 1, backgroundColor: lightColours.muted },
  hint: { color: lightColours.muted },
  canvas: { position: 'absolute', width: '100%', height: '100%' },
});
