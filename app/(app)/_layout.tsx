import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CookingHost } from '../../src/components/timers/CookingHost';
import { useReceiptSync } from '../../src/hooks/billing/useBilling';
import { useMembershipEndToast } from '../../src/hooks/household/useMembershipEndToast';
import { useStackScreenOptions } from '../../src/hooks/ui/useStackScreenOptions';

/** Keeps the tabs beneath a screen that a link or a notification opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  const screenOptions = useStackScreenOptions();
  useReceiptSync();
  useMembershipEndToast();

  return (
    <>
      <CookingHost />
      <Stack screenOptions={screenOptions}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="dictate" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </>
  );
}
