import { StyleSheet } from 'react-native';
import { createThemedStyles, type ColorName } from '../../theme';

export const BUTTON_CONTENT_COLORS = {
  primary: 'onInk',
  secondary: 'ink',
  accent: 'onAccent',
  destructive: 'danger',
  plain: 'ink',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof BUTTON_CONTENT_COLORS;

export const useButtonVariantStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    primary: { backgroundColor: colors.ink },
    secondary: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 },
    accent: { backgroundColor: colors.accent },
    destructive: { backgroundColor: colors.surface, borderColor: colors.danger, borderWidth: 1 },
    plain: {},
  })
);
