import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, space, useColours } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Usually buttons. */
  children?: ReactNode;
}

/** Screen height, at the standard text size, below which the words and buttons need all the room. */
const LEAST_HEIGHT_FOR_PICTURE = 640;

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const colours = useColours();
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
      {height / fontScale >= LEAST_HEIGHT_FOR_PICTURE && (
        <View style={[styles.circle, { backgroundColor: colours.primaryTint }]}>
          <Icon name={icon} size={56} colour="primary" />
        </View>
      )}
      <Text variant="dialogTitle" role="heading" centred>
        {title}
      </Text>
      <Text colour="secondary" centred style={styles.message}>
        {message}
      </Text>
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxxl,
  },
  circle: {
    width: 120,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.md,
    borderRadius: radius.round,
  },
  message: { maxWidth: 360 },
  buttons: { gap: space.md, marginTop: space.lg, minWidth: 180, maxWidth: '100%' },
});
