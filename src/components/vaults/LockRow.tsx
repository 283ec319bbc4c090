import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { SwitchRow } from '@/components/ui';
import { useApp } from '@/hooks/useApp';
import { usePlan } from '@/hooks/usePlan';
import { useProOffer } from '@/hooks/useProOffer';
import { lockObstacle } from '@/library/vaults';
import { onReturnToApp } from '@/services/Lifecycle';

function useLockObstacle(): string | null {
  const { biometrics, lifecycle } = useApp().services;
  const { data, refetch } = useQuery({
    queryKey: ['lockObstacle'],
    queryFn: () => lockObstacle(biometrics),
  });
  // The user may have left to enrol a finger.
  useEffect(() => onReturnToApp(lifecycle, refetch), [lifecycle, refetch]);
  return data ?? null;
}

interface LockRowProps {
  value: boolean;
  /** A lock that is there already can be removed on any plan and any phone. */
  hasLock: boolean;
  onChange(locked: boolean): void;
}

export function LockRow({ value, hasLock, onChange }: LockRowProps) {
  const needsPro = !usePlan().vaultLock && !hasLock;
  const obstacle = useLockObstacle();
  const isBlocked = obstacle !== null && !hasLock && !value;
  const offerPro = useProOffer();

  function switchLock(on: boolean): void {
    if (on && needsPro) offerPro('vaultLock', () => onChange(true));
    else onChange(on);
  }

  return (
    <SwitchRow
      icon="lock-closed-outline"
      title="Lock this vault"
      subtitle={isBlocked ? obstacle : 'Opens with your face, fingerprint or passcode'}
      value={value}
      needsPro={needsPro}
      disabled={isBlocked}
      onChange={switchLock}
    />
  );
}
