import { useStore } from 'zustand';

import { Row } from '@/components/ui';
import { openPaywall } from '@/hooks/navigation';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useDateLabel } from '@/hooks/useDateLabel';
import { PLANS } from '@/rules/plans';
import type { PlanState } from '@/store/planStore';

function describeStanding(
  { isPro, entitlement: { inTrial, expiresAt } }: PlanState,
  dateLabel: (time: number) => string,
): string {
  if (!isPro) return 'You are on the free plan';
  if (inTrial && expiresAt !== null) return `Pro trial until ${dateLabel(expiresAt)}`;
  return 'Flatleaf Pro is active';
}

export function PlanRows() {
  const { planStore, services } = useApp();
  const isPro = useStore(planStore, (state) => state.isPro);
  const dateLabel = useDateLabel();
  const standing = useStore(planStore, (state) => describeStanding(state, dateLabel));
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
