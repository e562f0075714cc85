import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_THRESHOLD = 1.5;

/** Whether the system font scale is so large that text needs the full width of the screen. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_THRESHOLD;
}
