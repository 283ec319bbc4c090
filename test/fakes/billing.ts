import { addDays } from 'date-fns/addDays';

import { createListeners } from '@/async/listeners';
import type { Billing, Product, PurchaseOutcome, Subscription } from '@/services/Billing';
import type { Clock } from '@/services/Clock';

const TRIAL_DAYS = 7;
const PAID_DAYS = 365;

/** An app store that answers as it is told to. */
export interface FakeBilling extends Billing {
  subscription: Subscription | null;
  offline: boolean;
  trialUsed: boolean;
  nextOutcome: PurchaseOutcome;
  /** Bought before a reinstall: only Restore finds it. */
  restorable: Subscription | null;
  managementOpened: boolean;
  /** Starts a year of Pro, as if it had been bought on another device. */
  grantPro(): void;
  endPro(): void;
}

export function createFakeBilling(clock: Clock): FakeBilling {
  const changes = createListeners();

  function subscribe(inTrial: boolean): void {
    const expiresAt = addDays(clock.now(), inTrial ? TRIAL_DAYS : PAID_DAYS).getTime();
    billing.subscription = { inTrial, expiresAt };
    billing.trialUsed = true;
    changes.notify();
  }

  function requireNetwork(): void {
    if (billing.offline) throw new Error('The store cannot be reached.');
  }

  const billing: FakeBilling = {
    subscription: null,
    offline: false,
    trialUsed: false,
    nextOutcome: 'purchased',
    restorable: null,
    managementOpened: false,
    onChange: changes.add,
    grantPro: () => subscribe(false),

    endPro() {
      billing.subscription = null;
      changes.notify();
    },

    async products(): Promise<Product[]> {
      requireNetwork();
      const trialDays = billing.trialUsed ? null : TRIAL_DAYS;
      return [
        { id: 'yearly', price: '$29.99', period: 'year', trialDays },
        { id: 'monthly', price: '$4.99', period: 'month', trialDays },
      ];
    },

    async purchase() {
      requireNetwork();
      if (billing.nextOutcome === 'purchased') subscribe(!billing.trialUsed);
      return billing.nextOutcome;
    },

    async restore() {
      requireNetwork();
      billing.subscription ??= billing.restorable;
      return billing.subscription;
    },

    async entitlement() {
      requireNetwork();
      return billing.subscription;
    },

    async openManagement() {
      billing.managementOpened = true;
    },
  };
  return billing;
}
