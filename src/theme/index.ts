export { drawingColors, type ColorName } from './colors';
export { MIN_TOUCH_SIZE, radius, spacing } from './layout';
export { MAX_FONT_SCALE, textStyles, type TextVariant } from './typography';
export { createThemedStyles, useColors, useTints } from './useColors';
export { useFontsReady } from './useFontsReady';
