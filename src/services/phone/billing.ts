import type { StoreBilling, StoreOffer, StoreSubscription } from '../../../modules/store-billing';
import type { Billing, Product, Subscription } from '../Billing';

/** docs/releasing.md says how to create these in the two stores. */
const PRODUCT_PERIODS: Record<string, Product['period']> = {
  flatleaf_pro_yearly: 'year',
  flatleaf_pro_monthly: 'month',
};

const DAYS_IN_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

function trialDaysOf({ freePeriod }: StoreOffer): number | null {
  if (!freePeriod) return null;
  const parts = [...freePeriod.matchAll(/(\d+)([DWMY])/g)];
  return parts.reduce((days, [, count, unit]) => days + Number(count) * DAYS_IN_UNIT[unit], 0);
}

function bestOffer(offers: StoreOffer[], productId: string): StoreOffer | undefined {
  const ownOffers = offers.filter((offer) => offer.productId === productId);
  return ownOffers.find((offer) => offer.freePeriod) ?? ownOffers[0];
}

function toSubscription({
  inTrial = false,
  expiresAt,
  graceEndsAt,
}: StoreSubscription): Subscription {
  // While a failed renewal is in its grace period, the App Store lists it with a past date.
  return { inTrial, expiresAt: expiresAt ? Math.max(expiresAt, graceEndsAt ?? 0) : null };
}

export function createPhoneBilling(store: StoreBilling): Billing {
  async function entitlement(): Promise<Subscription | null> {
    const [subscription] = await store.subscriptions();
    return subscription ? toSubscription(subscription) : null;
  }

  return {
    entitlement,
    openManagement: () => store.openManagement(),

    async products() {
      const offers = await store.offers(Object.keys(PRODUCT_PERIODS));
      return Object.entries(PRODUCT_PERIODS).flatMap(([id, period]) => {
        const offer = bestOffer(offers, id);
        return offer ? [{ id, period, price: offer.price, trialDays: trialDaysOf(offer) }] : [];
      });
    },

    async purchase(productId) {
      const offer = bestOffer(await store.offers([productId]), productId);
      if (!offer) return 'refused';
      const outcome = await store.purchase(productId, offer.offerToken);
      if (outcome === 'offline') throw new Error('The store cannot be reached.');
      return outcome;
    },

    async restore() {
      await store.sync();
      return entitlement();
    },

    onChange(listener) {
      const subscription = store.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
