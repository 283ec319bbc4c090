import { createPhoneBilling } from '@/services/phone/billing';

import type { StoreBilling } from '../../modules/store-billing';

const basePlan = { productId: 'flatleaf_pro_yearly', offerToken: 'base', price: '29,99 €' };
const trial = { ...basePlan, offerToken: 'trial', freePeriod: 'P1W' };

const billingOn = (store: Partial<StoreBilling>) => createPhoneBilling(store as StoreBilling);

test('a product carries the store’s own price', async () => {
  const billing = billingOn({ offers: async () => [basePlan] });

  expect(await billing.products()).toEqual([
    { id: 'flatleaf_pro_yearly', period: 'year', price: '29,99 €', trialDays: null },
  ]);
});

test.each(['P1W', 'P7D'])('a free period of %s is a 7-day trial', async (freePeriod) => {
  const billing = billingOn({ offers: async () => [basePlan, { ...trial, freePeriod }] });

  expect(await billing.products()).toMatchObject([{ trialDays: 7 }]);
});

test('a buyer who can have the trial is sold that offer', async () => {
  const purchase = jest.fn().mockResolvedValue('purchased');

  await billingOn({ offers: async () => [basePlan, trial], purchase }).purchase(basePlan.productId);

  expect(purchase).toHaveBeenCalledWith(basePlan.productId, 'trial');
});

test('a purchase without a network rejects', async () => {
  const billing = billingOn({ offers: async () => [basePlan], purchase: async () => 'offline' });

  await expect(billing.purchase(basePlan.productId)).rejects.toThrow('cannot be reached');
});

test('a subscription in its grace period lasts until that ends', async () => {
  const billing = billingOn({ subscriptions: async () => [{ expiresAt: 100, graceEndsAt: 900 }] });

  expect(await billing.entitlement()).toEqual({ inTrial: false, expiresAt: 900 });
});
