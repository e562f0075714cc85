import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { Paywall } from '../../src/components/billing/Paywall';
import { useIsPaid } from '../../src/hooks/useEntitlements';
import { navigateBack } from '../../src/utils/navigation';
import { PAYWALL_REASONS } from '../../src/utils/paywall';

export default function PaywallScreen(): ReactElement {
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

  return <Paywall reason={reason} />;
}
