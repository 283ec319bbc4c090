import { Button, EmptyState } from '@/components/ui';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';

/** Stands where a locked vault's contents would be. */
export function LockedState({ vaultId }: { vaultId: string }) {
  const { unlock } = useApp().lockStore.getState();
  const attempt = useAttempt();

  return (
    <EmptyState
      icon="lock-closed-outline"
      title="This vault is locked"
      message="Open it with your face, fingerprint or passcode."
    >
      <Button label="Unlock" onPress={() => attempt(() => unlock(vaultId))} />
    </EmptyState>
  );
}
