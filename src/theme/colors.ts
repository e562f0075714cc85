export const lightColors = {
  background: '#FFF8E7',
  surface: '#FFFEFA',
  mutedSurface: '#F3EAD3',
  ink: '#1A1A1D',
  onInk: '#FFF8E7',
  outline: '#1A1A1D',
  divider: '#E6DCC3',
  secondary: '#6B7280',
  accent: '#C8402A',
  onAccent: '#FFFEFA',
  accentSurface: '#FCE3D7',
  danger: '#B3261E',
  dangerSurface: '#FDE7E1',
  success: '#35693A',
  highlight: '#FCE7A2',
  switchThumb: '#FFFFFF',
  switchTrackOff: '#8C8576',
  switchTrackOn: '#35693A',
  backdrop: 'rgba(26, 26, 29, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#1C1A17',
  surface: '#282521',
  mutedSurface: '#36322C',
  ink: '#F6EEDB',
  onInk: '#1C1A17',
  outline: '#8C8576',
  divider: '#423D36',
  secondary: '#B0A999',
  accent: '#F0775F',
  onAccent: '#1C1A17',
  accentSurface: '#43271F',
  danger: '#FF9C91',
  dangerSurface: '#42221E',
  success: '#9BCB93',
  highlight: '#5F4D17',
  switchThumb: '#FFFFFF',
  switchTrackOff: '#756F63',
  switchTrackOn: '#549A58',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Drawings have dark strokes in both color schemes, so they always sit on a tint. */
export const drawingColors = {
  stroke: '#1A1A1D',
  white: '#FFFEFA',
  red: '#E2593F',
  yellow: '#F6C453',
  green: '#86B06E',
  blue: '#7FAFC4',
  brown: '#DDA66B',
  orange: '#F09A4A',
  darkBrown: '#96593A',
};

export const lightTints = {
  yellow: '#FBE6A8',
  orange: '#FBD5B5',
  pink: '#F8D3CE',
  green: '#D9E7C1',
  teal: '#CBE5DC',
  blue: '#D3E2EE',
  purple: '#E4D9EC',
};

export type Tints = typeof lightTints;

export const darkTints: Tints = {
  yellow: '#A8935A',
  orange: '#AE8462',
  pink: '#A97E79',
  green: '#84946A',
  teal: '#6F9488',
  blue: '#768DA0',
  purple: '#92829F',
};
