import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, space, useColours } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const colours = useColours();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
      <View style={[styles.circle, { backgroundColor: colours.surface }]}>
        <Icon name={icon} size={60} colour="muted" />
      </View>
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
