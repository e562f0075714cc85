import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Laid out in a row after the box, inside the touch target. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  children,
  style,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="checkmark" size={18} color="onInk" />}
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
    box: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 26,
      height: 26,
      borderWidth: 2,
      borderRadius: radius.sm,
      borderColor: colors.ink,
      backgroundColor: colors.surface,
    },
    checkedBox: { backgroundColor: colors.ink },
  })
);
