import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text variant="badge" colour="muted" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.sm, letterSpacing: 0.6, textTransform: 'uppercase' },
});
