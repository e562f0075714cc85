import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAmount } from '../../parser';
import { spacing } from '../../theme';
import type { Ingredient } from '../../types/recipe';
import { Text } from '../ui';

interface IngredientTextProps {
  ingredient: Ingredient;
  language: string;
  isLarge?: boolean;
  isChecked?: boolean;
}

/** The name and note on the left, and the amount on the right. */
export function IngredientText({
  ingredient,
  language,
  isLarge,
  isChecked,
}: IngredientTextProps): ReactElement {
  const { quantity, unit, name, note } = ingredient;
  const color = isChecked ? 'secondary' : 'ink';
  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <Text
          variant={isLarge ? 'bodyLarge' : 'body'}
          color={color}
          style={isChecked && styles.checked}
        >
          {name}
        </Text>
        {note ? (
          <Text variant="bodySmall" color="secondary">
            {note}
          </Text>
        ) : null}
      </View>
      <Text
        variant={isLarge ? 'heading' : 'label'}
        color={color}
        align="right"
        style={styles.amount}
      >
        {formatAmount(quantity, unit, language)}
      </Text>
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
  // An amount that needs more than the remaining width wraps below the name.
  name: { flexGrow: 1, flexBasis: '50%' },
  amount: { marginLeft: 'auto' },
  checked: { textDecorationLine: 'line-through' },
});
