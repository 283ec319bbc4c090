import type { PurchaseOutcome } from '@/services/Billing';

import { Choice } from './Choice';
import type { FakeBilling } from '../../test/fakes/billing';

export function BillingControls({ billing }: { billing: FakeBilling }) {
  return (
    <>
      <Choice
        title="Plan"
        options={{ Free: false, Pro: true }}
        initial={billing.subscription !== null}
        onChange={(pro) => (pro ? billing.grantPro() : billing.endPro())}
      />
      <Choice<PurchaseOutcome>
        title="The next purchase is"
        options={{
          Paid: 'purchased',
          Cancelled: 'cancelled',
          Pending: 'pending',
          Refused: 'refused',
        }}
        initial={billing.nextOutcome}
        onChange={(nextOutcome) => Object.assign(billing, { nextOutcome })}
      />
      <Choice
        title="The app store is"
        options={{ Reachable: false, Offline: true }}
        initial={billing.offline}
        onChange={(offline) => Object.assign(billing, { offline })}
      />
    </>
  );
}
