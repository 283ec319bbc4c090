import type { Unsubscribe } from '@/async/listeners';

export interface Product {
  id: string;
  /** As the store writes it, in the buyer's currency. */
  price: string;
  period: 'month' | 'year';
  /** Null unless this buyer can still have the free trial. */
  trialDays: number | null;
}

/** A subscription that the store vouches for right now. */
export interface Subscription {
  inTrial: boolean;
  /** Google Play does not tell. */
  expiresAt: number | null;
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'refused';

/** The app store's own billing. A call rejects when the store cannot be reached. */
export interface Billing {
  products(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<Subscription | null>;
  entitlement(): Promise<Subscription | null>;
  /** Tells of a renewal, a refund or a pending purchase that went through. */
  onChange(listener: () => void): Unsubscribe;
  openManagement(): Promise<void>;
}
