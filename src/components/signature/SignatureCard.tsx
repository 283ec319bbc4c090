import { Canvas, Path } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/ui';
import { strokePath } from '@/imaging/annotations/strokePath';
import type { Signature } from '@/model/annotation';
import { WHOLE_PAGE } from '@/rules/geometry/boxes';
import { refitStroke, signatureBounds } from '@/rules/marks/strokes';
import { radius, space, useColours } from '@/theme';

interface SignatureCardProps {
  signature: Signature;
  label: string;
  onPress(): void;
}

const ROOM = { width: 200, height: 72 };

/** A saved signature on a slip of paper. */
export function SignatureCard({ signature: { strokes }, label, onPress }: SignatureCardProps) {
  const { paper, ink, muted } = useColours();
  const bounds = signatureBounds(strokes);
  const scale = Math.min(ROOM.width / bounds.w, ROOM.height / bounds.h);
  const size = { width: bounds.w * scale, height: bounds.h * scale };
  const path = strokes.map((stroke) => strokePath(refitStroke(stroke, bounds, WHOLE_PAGE), size));

  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      style={[styles.card, { backgroundColor: paper, borderColor: muted }]}
    >
      <View style={styles.room}>
        <Canvas style={size}>
          <Path
            path={path.join('')}
            color={ink}
            style="stroke"
            strokeWidth={2}
            strokeCap="round"
            strokeJoin="round"
          />
        </Canvas>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    marginVertical: space.xs,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  room: {
    height: ROOM.height,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
