import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/ui';
import { radius, space, useColours } from '@/theme';

const SIZE = 74;

interface ShutterButtonProps {
  onPress(): void;
  disabled: boolean;
  isShooting: boolean;
}

export function ShutterButton({ onPress, disabled, isShooting }: ShutterButtonProps) {
  const { onStage, outline } = useColours();
  return (
    <Tappable
      label="Take photo"
      onPress={onPress}
      disabled={disabled}
      aria-busy={isShooting}
      style={[styles.ring, { borderColor: onStage }]}
    >
      <View style={[styles.disc, { backgroundColor: isShooting ? outline : onStage }]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    padding: space.xs,
    borderWidth: 4,
    borderRadius: radius.round,
  },
  disc: { flex: 1, borderRadius: radius.round },
});
