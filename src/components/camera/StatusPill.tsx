import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { useApp } from '@/hooks/useApp';
import { radius, space, useColours } from '@/theme';

/** A status that passes sooner is not spoken, or a screen reader would never stop talking. */
const SPEAK_AFTER_MS = 700;

/** What the pill takes up at the foot of the viewfinder. */
export const STATUS_PILL_ROOM = 52;

export interface StatusPillProps {
  text: string;
  /** Makes the pill a button. */
  onPress?(): void;
}

export function StatusPill({ text, onPress }: StatusPillProps) {
  const { clock } = useApp().services;
  const colours = useColours();

  useEffect(() => {
    return clock.schedule(SPEAK_AFTER_MS, () => AccessibilityInfo.announceForAccessibility(text));
  }, [clock, text]);

  const backgroundColor = onPress ? colours.outlineSeeking : colours.stageTile;
  const pill = (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text variant="label" colour={onPress ? 'ink' : 'onStage'} centred inBar>
        {text}
      </Text>
    </View>
  );

  if (!onPress) return <View style={[styles.place, styles.untouchable]}>{pill}</View>;
  return (
    <Tappable label={text} onPress={onPress} style={styles.place}>
      {pill}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', bottom: 0, alignSelf: 'center', padding: space.md },
  untouchable: { pointerEvents: 'none' },
  pill: { paddingVertical: space.sm, paddingHorizontal: space.lg, borderRadius: radius.pill },
});
