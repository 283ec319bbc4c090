import { Canvas, Path } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { StoredImage } from '@/components/ui';
import type { Corners, Size } from '@/model/geometry';
import { clampToPhoto } from '@/rules/geometry/points';
import { radius, space, useColours } from '@/theme';

import { HANDLE_REACH } from './CropHandle';
import { outlinePath } from './outlinePath';

const DIAMETER = 112;
const ZOOM = 2.5;
const INSET = space.sm;

interface MagnifierProps {
  photoPath: string;
  corners: SharedValue<Corners>;
  heldIndex: SharedValue<number | null>;
  size: Size;
}

/** Shows what the finger covers, at the top of the photo and on the other side from the hand. */
export function Magnifier({ photoPath, corners, heldIndex, size }: MagnifierProps) {
  const colours = useColours();
  const enlarged = { width: size.width * ZOOM, height: size.height * ZOOM };
  const farSide = size.width + HANDLE_REACH - DIAMETER - 2 * INSET;

  const held = useDerivedValue(() => clampToPhoto(corners.get()[heldIndex.get() ?? 0]));
  const origin = useDerivedValue(() => ({
    x: DIAMETER / 2 - held.get().x * enlarged.width,
    y: DIAMETER / 2 - held.get().y * enlarged.height,
  }));
  const outline = useDerivedValue(() => outlinePath(corners.get(), enlarged, origin.get()));

  const lens = useAnimatedStyle(() => ({
    opacity: heldIndex.get() === null ? 0 : 1,
    transform: [{ translateX: held.get().x < 0.5 ? farSide : 0 }],
  }));
  const photo = useAnimatedStyle(() => ({
    transform: [{ translateX: origin.get().x }, { translateY: origin.get().y }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.lens, { backgroundColor: colours.stage }, lens]}>
      <Animated.View style={photo}>
        <StoredImage path={photoPath} contentFit="fill" style={enlarged} />
      </Animated.View>
      <Canvas style={StyleSheet.absoluteFill}>
        <Path path={outline} style="stroke" strokeWidth={1.5} color={colours.band} />
      </Canvas>
      <View style={[StyleSheet.absoluteFill, styles.rim, { borderColor: colours.onStage }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    top: INSET,
    left: INSET,
    width: DIAMETER,
    height: DIAMETER,
    overflow: 'hidden',
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
  rim: { borderWidth: 3, borderRadius: radius.round },
});
