import {
  darkColors,
  darkTints,
  drawingColors,
  lightColors,
  lightTints,
} from '../../src/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLORS_BY_BACKGROUND = {
  background: ['ink', 'secondary', 'accent', 'danger', 'success'],
  surface: ['ink', 'secondary', 'accent', 'danger', 'success'],
  mutedSurface: ['ink'],
  accentSurface: ['ink'],
  highlight: ['ink'],
  dangerSurface: ['ink', 'danger'],
  ink: ['onInk'],
  danger: ['onInk'],
  accent: ['onAccent'],
};

const COLOR_PAIRS = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textColors]) =>
  textColors.map((textColor) => [textColor, background])
);

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors, lightTints],
  ['dark', darkColors, darkTints],
])('the %s scheme', (_schemeName, colors, tints) => {
  it.each(COLOR_PAIRS)('has enough contrast for %s text on %s', (textColor, background) => {
    expect(getContrastRatio(colors[textColor], colors[background])).toBeGreaterThan(
      MIN_TEXT_CONTRAST
    );
  });

  it.each(Object.entries(tints))(
    'has enough contrast for an initial on the %s tint',
    (_tintName, tint) => {
      expect(getContrastRatio(drawingColors.stroke, tint)).toBeGreaterThan(MIN_TEXT_CONTRAST);
    }
  );
});
