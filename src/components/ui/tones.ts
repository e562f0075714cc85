import type { ColorName } from '../../theme';

export const TONE_BACKGROUNDS = {
  neutral: 'mutedSurface',
  accent: 'accentSurface',
  warning: 'highlight',
  danger: 'dangerSurface',
} satisfies Record<string, ColorName>;

export type Tone = keyof typeof TONE_BACKGROUNDS;
