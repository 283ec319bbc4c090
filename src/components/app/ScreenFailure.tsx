import { type ErrorBoundaryProps, useNavigation } from 'expo-router';

import { Button } from '@/components/ui';
import { goBack } from '@/hooks/navigation';

import { Failure } from './Failure';

/** Stands in for one screen that threw. It may throw again, so the others stay within reach. */
export function ScreenFailure({ error, retry }: ErrorBoundaryProps) {
  const isTab = useNavigation().getState()?.type === 'tab';

  return (
    <Failure error={error} retry={retry}>
      {!isTab && <Button label="Go back" variant="surface" onPress={goBack} />}
    </Failure>
  );
}
