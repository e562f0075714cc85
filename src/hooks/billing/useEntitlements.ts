import type { UseQueryResult } from '@tanstack/react-query';
import { loadQuotaUsage } from '../../services/recipes/quotaUsage';
import {
  getReachedLimit,
  getTier,
  type QuotaAction,
  type QuotaLimit,
  type QuotaUsage,
  type Tier,
} from '../../utils/entitlements';
import { useClockValue } from '../ui/useClockValue';
import { useCurrentUser } from '../useSession';
import { useSyncedQuery } from '../useSyncedData';

/** The current tier. It lapses by the device's clock, with no connection. */
export function useTier(): Tier {
  const user = useCurrentUser();
  return useClockValue((now) => getTier(user, now));
}

export function useIsPaid(): boolean {
  return useTier() !== 'free';
}

export function useQuotaUsage(): UseQueryResult<QuotaUsage> {
  return useSyncedQuery(['quotaUsage'], loadQuotaUsage);
}

/** Returns the limit that blocks `action`, null if none does, and undefined while usage loads. */
export function useReachedLimit(action: QuotaAction): QuotaLimit | null | undefined {
  const tier = useTier();
  const { data: usage, isError } = useQuotaUsage();
  // A failed count blocks nothing: the server enforces the quota too.
  return isError ? null : usage && getReachedLimit(action, tier, usage);
}
