import { router } from 'expo-router';

import { Button, EmptyState, Screen } from '@/components/ui';

export default function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title="Nothing here"
        message="That link leads nowhere in Flatleaf."
      >
        <Button label="Go to Library" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
