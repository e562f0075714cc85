import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, textStyles } from '../../theme';
import { Text } from '../ui';

export interface IngredientSummaryProps {
  name: string;
  note: string | null;
  amount: string;
  isLarge?: boolean;
  isChecked?: boolean;
  onAmountPress?: () => void;
}

/** An amount that leaves the name less than this width wraps below it. */
const MIN_NAME_WIDTH_EM = 7;

/** The name and note on the left, and the amount on the right. */
export function IngredientSummary({
  name,
  note,
  amount,
  isLarge,
  isChecked,
  onAmountPress,
}: IngredientSummaryProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const color = isChecked ? 'secondary' : 'ink';
  const variant = isLarge ? 'bodyLarge' : 'body';
  const minNameWidth = MIN_NAME_WIDTH_EM * textStyles[variant].fontSize * fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.name, { flexBasis: minNameWidth }]}>
        <Text variant={variant} color={color} style={isChecked && styles.checked}>
          {name}
        </Text>
        {note ? (
          <Text variant="bodySmall" color="secondary">
            {note}
          </Text>
        ) : null}
      </View>
      {amount !== '' && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          hitSlop={12}
          onPress={onAmountPress}
          style={[styles.amount, !onAmountPress && styles.inertAmount]}
        >
          <Text variant={variant} color={color} align="right">
            {amount}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  amount: { marginLeft: 'auto', maxWidth: '100%' },
  inertAmount: { pointerEvents: 'none' },
  checked: { textDecorationLine: 'line-through' },
});
