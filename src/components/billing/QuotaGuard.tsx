import { useState, type ReactNode } from 'react';
import { useReachedLimit } from '../../hooks/billing/useEntitlements';
import type { QuotaAction } from '../../utils/entitlements';
import { PaywallScreen } from './PaywallScreen';

interface QuotaGuardProps {
  action: QuotaAction;
  children: ReactNode;
}

/**
 * Renders the paywall instead of `children` until `action` is allowed. From then on `children` stay
 * mounted, so that a limit reached in the meantime never discards the user's input.
 */
export function QuotaGuard({ action, children }: QuotaGuardProps): ReactNode {
  const reachedLimit = useReachedLimit(action);
  const [wasAllowed, setWasAllowed] = useState(false);
  if (reachedLimit === null && !wasAllowed) {
    setWasAllowed(true);
  }

  if (wasAllowed) return children;
  return reachedLimit && <PaywallScreen reason={reachedLimit} />;
}
