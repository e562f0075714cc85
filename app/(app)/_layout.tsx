import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStackScreenOptions } from '../../src/hooks/useStackScreenOptions';

/** Keeps the tabs beneath a screen that a link or a notification opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  const screenOptions = useStackScreenOptions();

  return <Stack screenOptions={screenOptions} />;
}
