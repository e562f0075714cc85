import type { TextStyle } from 'react-native';

/** Each family has one weight: `fontWeight` makes Android fall back to the system font. */
export const fontFamilies = { heading: 'Overlock-Black', body: 'Shanti-Regular' } as const;

export const textStyles = {
  display: { fontFamily: fontFamilies.heading, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fontFamilies.heading, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.heading, fontSize: 20, lineHeight: 26 },
  label: { fontFamily: fontFamilies.heading, fontSize: 17, lineHeight: 22 },
  shortStep: { fontFamily: fontFamilies.body, fontSize: 28, lineHeight: 38 },
  longStep: { fontFamily: fontFamilies.body, fontSize: 23, lineHeight: 33 },
  bodyLarge: { fontFamily: fontFamilies.body, fontSize: 20, lineHeight: 30 },
  body: { fontFamily: fontFamilies.body, fontSize: 16, lineHeight: 24 },
  bodySmall: { fontFamily: fontFamilies.body, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.body, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Upper bounds of the system font scale. `compact` applies to bars that do not scroll. */
export const MAX_FONT_SCALE = { default: 2, compact: 1.3 } as const;

/** Text scales up to this size, at which a long word still fits a width of 320 points. */
export const MAX_FONT_SIZE = 40;
