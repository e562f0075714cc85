export { drawingColors, type ColorName } from './colors';
export { DOUBLE_TAP_INTERVAL_MS, MIN_TOUCH_SIZE, radius, spacing } from './layout';
export {
  fontFamilies,
  MAX_FONT_SCALE,
  MAX_FONT_SIZE,
  textStyles,
  type TextVariant,
} from './typography';
export { createThemedStyles, useColors, useTints } from './useColors';
export { useFontsReady } from './useFontsReady';
export { useIsLargeText } from './useIsLargeText';
export { useIsShortWindow } from './useIsShortWindow';
