import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { errorMessage } from '@/rules/errorMessage';
import { useColours } from '@/theme';

interface FailureProps {
  error: unknown;
  retry(): void;
  /** More buttons. */
  children?: ReactNode;
}

/** The way back from an error that no screen expected. It needs none of the app's providers. */
export function Failure({ error, retry, children }: FailureProps) {
  const backgroundColor = useColours().background;
  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message={errorMessage(error)}
      >
        <Button label="Try again" onPress={retry} />
        {children}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
