import { StyleSheet, View } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { errorMessage } from '@/rules/errorMessage';
import { useColours } from '@/theme';

/** The way back from an error that no screen expected. It needs none of the app's providers. */
export function Failure({ error, retry }: { error: unknown; retry(): void }) {
  const backgroundColor = useColours().background;
  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message={errorMessage(error)}
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
