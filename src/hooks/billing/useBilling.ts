import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isRejection } from '../../services/api/apiError';
import { readData } from '../../services/api/client';
import { getErrorMessage, getReasonMessage } from '../../services/api/errorMessages';
import {
  BillingError,
  type Billing,
  type Product,
  type Subscription,
} from '../../services/device/billing';
import type { Tier } from '../../utils/entitlements';
import { showToast } from '../../utils/toast';
import { getApiQueryKey, useApiQuery } from '../useApiQuery';
import { useServices } from '../useServices';
import { useSession, useSessionManager } from '../useSession';
import { useTier } from './useEntitlements';

export interface Offer {
  products: Product[];
  isTrialAvailable: boolean;
}

/** Resolves to the account's tier afterwards, or to null if the store returned no subscription. */
type BillingMutation<Variables> = UseMutationResult<Tier | null, Error, Variables>;

export function getBillingErrorMessage(error: unknown): string {
  if (!(error instanceof BillingError)) return getErrorMessage(error);
  return error.reason === 'unavailable'
    ? getReasonMessage('purchases_unavailable')
    : 'The store isn’t responding. Try again in a moment.';
}

/** Fails while the server is unreachable, because it could not redeem a purchase. */
export function useOffer(): UseQueryResult<Offer> {
  const { billing } = useServices();
  return useApiQuery(['billing', 'offer'], async (api) => {
    await api.GET('/health');
    const [products, isTrialAvailable] = await Promise.all([
      billing.getProducts(),
      billing.isTrialAvailable(),
    ]);
    return { products, isTrialAvailable };
  });
}

export function useStartTrial(): BillingMutation<void> {
  return useBillingMutation(
    (billing) => billing.startTrial(),
    (tier) => tier && showToast('Your free trial has started')
  );
}

export function usePurchase(): BillingMutation<string> {
  const redeemReceipt = useRedeemReceipt();
  return useBillingMutation(
    async (billing, productId: string) => {
      // Fails before the charge if the store account's subscription is bound to another user.
      const previousSubscription = await billing.status();
      if (previousSubscription) {
        await redeemReceipt(previousSubscription);
      }
      return billing.purchase(productId);
    },
    (tier) => tier && showToast('Welcome to Tellspoon Pro')
  );
}

export function useRestorePurchases(): BillingMutation<void> {
  return useBillingMutation(
    (billing) => billing.restore(),
    (tier) =>
      tier && tier !== 'free'
        ? showToast('Purchases restored')
        : showToast('This store account has no active subscription', { tone: 'info' })
  );
}

/**
 * Sends each new state of the store's subscription to the server: a renewal, a refund, or a purchase
 * whose receipt did not arrive. It checks at start, foreground and reconnect, and when the tier lapses.
 */
export function useReceiptSync(): void {
  const { billing } = useServices();
  const redeemReceipt = useRedeemReceipt();
  const tier = useTier();
  const { data: subscription } = useApiQuery(['billing', 'status', tier], () => billing.status());

  // A query rather than a mutation: it succeeds once per key, and a failed one is refetched.
  useQuery({
    queryKey: ['redeemedReceipt', subscription?.tier, subscription?.expiresAt],
    queryFn: subscription ? () => redeemReceipt(subscription) : skipToken,
    staleTime: Infinity,
    gcTime: Infinity,
    retry: (_failureCount, error) => !isRejection(error),
  });
}

function useRedeemReceipt(): (subscription: Subscription) => Promise<Tier> {
  const { api } = useSession();
  const sessionManager = useSessionManager();
  return async ({ receipt }) => {
    const user = await readData(api.POST('/billing/receipts', { body: { receipt } }));
    await sessionManager.updateAccount({ user });
    return user.tier;
  };
}

function useBillingMutation<Variables = void>(
  requestSubscription: (billing: Billing, variables: Variables) => Promise<Subscription | null>,
  onSuccess: (tier: Tier | null) => void
): BillingMutation<Variables> {
  const { billing } = useServices();
  const { api } = useSession();
  const queryClient = useQueryClient();
  const redeemReceipt = useRedeemReceipt();
  return useMutation({
    async mutationFn(variables) {
      // The connection may have dropped since the offer loaded. Fail before the store charges.
      await api.GET('/health');
      const subscription = await requestSubscription(billing, variables);
      return subscription && redeemReceipt(subscription);
    },
    onSuccess,
    onError: (error) => showToast(getBillingErrorMessage(error), { tone: 'error' }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: getApiQueryKey('billing') }),
  });
}
