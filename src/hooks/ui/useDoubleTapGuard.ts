import { useRef } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from '../../theme';

/** Wraps `onPress` so that it ignores the second tap of a double tap. */
export function useDoubleTapGuard(onPress: () => void): () => void {
  const lastPressTimeRef = useRef(-Infinity);
  return () => {
    const isDoubleTap = performance.now() - lastPressTimeRef.current < DOUBLE_TAP_INTERVAL_MS;
    lastPressTimeRef.current = performance.now();
    if (!isDoubleTap) onPress();
  };
}
