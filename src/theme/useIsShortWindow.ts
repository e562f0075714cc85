import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_THRESHOLD = 700;

/** Whether the window is so short that secondary content would push the main action out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_THRESHOLD;
}
