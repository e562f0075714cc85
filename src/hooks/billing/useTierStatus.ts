import { format } from 'date-fns/format';
import { getRemainingTrialDayCount } from '../../utils/entitlements';
import { formatCount } from '../../utils/formatCount';
import { useClockValue } from '../ui/useClockValue';
import { useCurrentUser } from '../useSession';
import { useTier } from './useEntitlements';

interface TierStatus {
  name: string;
  detail?: string;
}

/** Describes the current tier and its expiry in the user's words. */
export function useTierStatus(): TierStatus {
  const tier = useTier();
  const { tierExpiresAt } = useCurrentUser();
  const remainingDayCount = useClockValue((now) =>
    tierExpiresAt === null ? 0 : getRemainingTrialDayCount(tierExpiresAt, now)
  );

  if (tierExpiresAt === null) return { name: 'Free plan' };
  const expiryDate = format(tierExpiresAt, 'd MMM yyyy');
  switch (tier) {
    case 'free':
      return { name: 'Free plan', detail: `Pro ended on ${expiryDate}` };
    case 'trial':
      return { name: 'Pro trial', detail: `${formatCount(remainingDayCount, 'day')} left` };
    case 'pro':
      return { name: 'Pro plan', detail: `Active until ${expiryDate}` };
  }
}
