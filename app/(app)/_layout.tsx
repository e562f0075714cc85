import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CookingHost } from '../../src/components/timers/CookingHost';
import { TimerBar } from '../../src/components/timers/TimerBar';
import { ScreenAccessoryContext } from '../../src/components/ui';
import { useReceiptSync } from '../../src/hooks/useBilling';
import { useStackScreenOptions } from '../../src/hooks/useStackScreenOptions';

/** Keeps the tabs beneath a screen that a link or a notification opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  const screenOptions = useStackScreenOptions();
  useReceiptSync();

  return (
    <ScreenAccessoryContext value={<TimerBar />}>
      <CookingHost />
      <Stack screenOptions={screenOptions}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="dictate" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </ScreenAccessoryContext>
  );
}
