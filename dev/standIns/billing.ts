import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { isFuture } from 'date-fns/isFuture';
import { max } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  type Billing,
  BillingError,
  type Product,
  type Subscription,
} from '../../src/services/device/billing';
import { TRIAL_DAY_COUNT } from '../../src/utils/entitlements';
import { createId } from '../../src/utils/ids';

const CATALOG: Pick<Product, 'id' | 'period' | 'price'>[] = [
  { id: 'pro_yearly', period: 'year', price: 24.99 },
  { id: 'pro_monthly', period: 'month', price: 2.99 },
];

/** The receipt format that the dev server's verifier accepts. */
interface FakeReceipt {
  subscriptionId: string;
  tier: Subscription['tier'];
  expiresAt: string;
}

interface FakeBillingState {
  isFailing: boolean;
  /** The fake store account's latest receipt. An account that has one gets no trial. */
  receipt: FakeReceipt | null;
  /** False simulates a new phone: `status` reports nothing until `restore` is called. */
  isReceiptOnDevice: boolean;
}

export interface FakeBilling extends Billing {
  store: StoreApi<FakeBillingState>;
  /** Extends the subscription by a paid month, as the store does with no user action. */
  renewSubscription(): void;
  expireSubscription(): void;
}

export function createFakeBilling(): FakeBilling {
  const store = createStore<FakeBillingState>(() => ({
    isFailing: false,
    receipt: null,
    isReceiptOnDevice: false,
  }));

  function throwIfFailing(): void {
    if (store.getState().isFailing) {
      throw new BillingError('storeFailure', 'The fake store has isFailing set.');
    }
  }

  function loadReceipt(): FakeReceipt | null {
    throwIfFailing();
    return store.getState().receipt;
  }

  function issueReceipt(tier: FakeReceipt['tier'], expiresAt: Date): FakeReceipt {
    const subscriptionId = store.getState().receipt?.subscriptionId ?? createId();
    const receipt = { subscriptionId, tier, expiresAt: expiresAt.toISOString() };
    store.setState({ receipt, isReceiptOnDevice: true });
    return receipt;
  }

  async function loadSubscription(): Promise<Subscription | null> {
    const receipt = loadReceipt();
    return receipt && store.getState().isReceiptOnDevice ? toSubscription(receipt) : null;
  }

  return {
    store,
    status: loadSubscription,
    isTrialAvailable: async () => loadReceipt() === null,

    async restore() {
      throwIfFailing();
      store.setState({ isReceiptOnDevice: true });
      return loadSubscription();
    },

    async getProducts() {
      throwIfFailing();
      const { format } = new Intl.NumberFormat(undefined, { style: 'currency', currency: 'USD' });
      return CATALOG.map((product) => ({
        ...product,
        localizedPrice: format(product.price),
      }));
    },

    async startTrial() {
      if (loadReceipt()) {
        throw new BillingError('storeFailure', 'The store account is not eligible for a trial.');
      }
      return toSubscription(issueReceipt('trial', addHours(new Date(), TRIAL_DAY_COUNT * 24)));
    },

    async purchase(productId) {
      const product = CATALOG.find(({ id }) => id === productId);
      if (!product) {
        throw new BillingError('storeFailure', `Unknown productId: ${productId}.`);
      }
      const addPeriods = product.period === 'year' ? addYears : addMonths;
      return toSubscription(issueReceipt('pro', addPeriods(getPeriodStart(loadReceipt()), 1)));
    },

    renewSubscription() {
      issueReceipt('pro', addMonths(getPeriodStart(store.getState().receipt), 1));
    },

    expireSubscription() {
      const { receipt } = store.getState();
      if (receipt && isFuture(receipt.expiresAt)) {
        issueReceipt(receipt.tier, subMinutes(new Date(), 1));
      }
    },
  };
}

/** A new period starts when the current one ends, or now if none is running. */
function getPeriodStart(receipt: FakeReceipt | null): Date {
  return max([new Date(), receipt?.expiresAt ?? 0]);
}

function toSubscription(receipt: FakeReceipt): Subscription {
  return { tier: receipt.tier, expiresAt: receipt.expiresAt, receipt: JSON.stringify(receipt) };
}
