import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatAmount } from '../../parser';
import { spacing, textStyles } from '../../theme';
import type { Ingredient } from '../../types/recipe';
import { Text } from '../ui';

interface IngredientTextProps {
  ingredient: Ingredient;
  language: string;
  isLarge?: boolean;
  isChecked?: boolean;
}

/** An amount that leaves the name less than this width wraps below it. */
const MIN_NAME_WIDTH_EM = 7;

/** The name and note on the left, and the amount on the right. */
export function IngredientText({
  ingredient,
  language,
  isLarge,
  isChecked,
}: IngredientTextProps): ReactElement {
  const { quantity, unit, name, note } = ingredient;
  const color = isChecked ? 'secondary' : 'ink';
  const variant = isLarge ? 'bodyLarge' : 'body';
  const { fontScale } = useWindowDimensions();
  const minNameWidth = MIN_NAME_WIDTH_EM * textStyles[variant].fontSize * fontScale;
  const amount = formatAmount(quantity, unit, language);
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
        <Text variant={variant} color={color} align="right" style={styles.amount}>
          {amount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: 10,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  amount: { marginLeft: 'auto' },
  checked: { textDecorationLine: 'line-through' },
});
