import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { PaywallScreen } from '../../src/components/billing/PaywallScreen';
import { useIsPaid } from '../../src/hooks/billing/useEntitlements';
import { navigateBack } from '../../src/utils/navigation';
import { PAYWALL_REASONS } from '../../src/utils/paywall';

export default function PaywallRoute(): ReactElement {
  const params = useLocalSearchParams();
  const reason = PAYWALL_REASONS.find((knownReason) => knownReason === params.reason);
  const isPaid = useIsPaid();

  // An upgrade returns the user to the action that was blocked.
  useFocusEffect(
    useCallback(() => {
      if (reason && isPaid) {
        navigateBack();
      }
    }, [reason, isPaid])
  );

  return <PaywallScreen reason={reason} />;
}
