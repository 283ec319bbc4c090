import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/ui';
import { radius, useColours } from '@/theme';

interface SwatchesProps {
  /** By their spoken names. */
  colours: Record<string, string>;
  chosen: string;
  onChoose(colour: string): void;
}

export function Swatches({ colours, chosen, onChoose }: SwatchesProps) {
  const { primary, muted, background } = useColours();
  return Object.entries(colours).map(([name, colour]) => (
    <Tappable
      key={name}
      role="radio"
      label={name}
      aria-checked={colour === chosen}
      onPress={() => onChoose(colour)}
      style={styles.centre}
    >
      <View style={[styles.ring, { borderColor: colour === chosen ? primary : background }]}>
        <View style={[styles.dot, { backgroundColor: colour, borderColor: muted }]} />
      </View>
    </Tappable>
  ));
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderWidth: 2, borderRadius: radius.round },
  dot: { width: 26, height: 26, borderWidth: 1, borderRadius: radius.round },
});
