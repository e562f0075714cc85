import type { NativeStackNavigationOptions } from 'expo-router';
import { useColors } from '../../theme';

/** Options for every stack navigator. Screens render their own headers. */
export function useStackScreenOptions(): NativeStackNavigationOptions {
  const colors = useColors();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
