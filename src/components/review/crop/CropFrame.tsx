import { Canvas, Path } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { StoredImage } from '@/components/ui';
import { FULL_FRAME, type Corners, type Size } from '@/model/geometry';
import { useColours } from '@/theme';

import { CropHandle, HANDLE_REACH } from './CropHandle';
import { Magnifier } from './Magnifier';
import { outlinePath } from './outlinePath';

/** Around the photo, so that a handle at its edge is whole, and clear of Android's back swipe. */
export const FRAME_MARGIN = HANDLE_REACH / 2;

interface CropFrameProps {
  photoPath: string;
  corners: SharedValue<Corners>;
  size: Size;
}

/** The photo with its outline and handles. A drag stays on the UI thread, and renders nothing. */
export function CropFrame({ photoPath, corners, size }: CropFrameProps) {
  const colours = useColours();
  const heldIndex = useSharedValue<number | null>(null);
  const wholePhoto = outlinePath(FULL_FRAME, size);
  const outline = useDerivedValue(() => outlinePath(corners.get(), size));
  const outside = useDerivedValue(() => wholePhoto + outline.get());

  return (
    <View style={styles.frame}>
      <View style={styles.photo}>
        <StoredImage path={photoPath} contentFit="fill" style={size} />
        <Canvas style={StyleSheet.absoluteFill}>
          <Path path={outside} fillType="evenOdd" color={colours.stageDim} />
          <Path path={outline} style="stroke" strokeWidth={2} color={colours.band} />
        </Canvas>
      </View>
      {FULL_FRAME.map((_, index) => (
        <CropHandle key={index} index={index} corners={corners} heldIndex={heldIndex} size={size} />
      ))}
      <Magnifier photoPath={photoPath} corners={corners} heldIndex={heldIndex} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: FRAME_MARGIN },
  photo: { pointerEvents: 'none' },
});
