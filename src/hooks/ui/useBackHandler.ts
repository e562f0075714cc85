import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onBack` instead of Android's default back action while the component is mounted. */
export function useBackHandler(onBack: () => void): void {
  // Android calls the newest listener first, so resubscribing would preempt a newer sheet.
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
