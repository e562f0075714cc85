export interface Product {
  id: string;
  period: 'month' | 'year';
  /** The amount billed per period, formatted by the store for its region and currency. */
  localizedPrice: string;
  /** The same amount in major currency units. */
  price: number;
}

export interface Subscription {
  tier: 'trial' | 'pro';
  /** ISO 8601. It is in the past for a lapsed subscription. */
  expiresAt: string;
  /** The store's proof of purchase. The server derives the account's tier from it alone. */
  receipt: string;
}

/** The subscriptions of the device's store account. A failed call rejects with a `BillingError`. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** A store account is eligible for one trial. */
  isTrialAvailable(): Promise<boolean>;
  /** Starts a trial that ends without a charge. Resolves to null if the user cancels. */
  startTrial(): Promise<Subscription | null>;
  /** Resolves to null if the user cancels. */
  purchase(productId: string): Promise<Subscription | null>;
  /** May ask the user to sign in to the store. Resolves to null if there was no purchase. */
  restore(): Promise<Subscription | null>;
  /** Never prompts the user. Resolves to null if there was no purchase. */
  status(): Promise<Subscription | null>;
}

type BillingErrorReason = 'unavailable' | 'storeFailure';

export class BillingError extends Error {
  constructor(
    readonly reason: BillingErrorReason,
    message: string
  ) {
    super(message);
    this.name = 'BillingError';
  }
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable', 'This build has no store adapter.'));
}

/** The `Billing` of a build without an App Store or Google Play adapter. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  isTrialAvailable: rejectAsUnavailable,
  startTrial: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  status: async () => null,
};
