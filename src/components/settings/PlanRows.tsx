import { format } from 'date-fns/format';
import { useStore } from 'zustand';

import { Row } from '@/components/ui';
import { openPaywall } from '@/hooks/navigation';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { PLANS } from '@/rules/plans';
import type { PlanState } from '@/store/planStore';

function describeStanding({ isPro, entitlement: { inTrial, expiresAt } }: PlanState): string {
  if (!isPro) return 'You are on the free plan';
  if (inTrial && expiresAt !== null) return `Pro trial until ${format(expiresAt, 'd MMM yyyy')}`;
  return 'Flatleaf Pro is active';
}

export function PlanRows() {
  const { planStore, services } = useApp();
  const isPro = useStore(planStore, (state) => state.isPro);
  const standing = useStore(planStore, describeStanding);
  const attempt = useAttempt();

  return (
    <>
      {!isPro && (
        <Row
          icon="sparkles-outline"
          title="Get Flatleaf Pro"
          subtitle={`Unlimited scans and ${PLANS.pro.pagesPerScan}-page batches`}
          onPress={openPaywall}
        />
      )}
      <Row
        icon="card-outline"
        title="Manage subscription"
        subtitle={standing}
        onPress={() => attempt(services.billing.openManagement)}
      />
    </>
  );
}
