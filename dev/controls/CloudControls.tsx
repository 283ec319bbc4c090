import { Button, Text } from '@/components/ui';

import { Choice } from './Choice';
import type { CloudBehaviour, FakeCloud } from '../cloud/fakeCloud';

export function CloudControls({ cloud }: { cloud: FakeCloud }) {
  const { behaviour } = cloud;
  const behave = (changes: Partial<CloudBehaviour>) => Object.assign(behaviour, changes);

  return (
    <>
      <Choice
        title="The cloud account is"
        options={{ 'Signed in': true, 'Signed out': false }}
        initial={behaviour.signedIn}
        onChange={(signedIn) => behave({ signedIn })}
      />
      <Choice
        title="The cloud"
        options={{ Works: Infinity, Refuses: 0 }}
        initial={behaviour.callsUntilOutage}
        onChange={(callsUntilOutage) => behave({ callsUntilOutage })}
      />
      <Choice
        title="Its calls are"
        options={{ Quick: 0, Slow: 1500 }}
        initial={behaviour.delayMs}
        onChange={(delayMs) => behave({ delayMs })}
      />
      <Button label="Inject a conflict" variant="outline" onPress={cloud.injectConflict} />
      <Text variant="supporting" colour="muted">
        The app finds it at its next sync: make a change, or switch Sync off and on.
      </Text>
    </>
  );
}
