import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAmount } from '../../parser';
import type { Ingredient } from '../../types/recipe';
import { IngredientSummary, type IngredientSummaryProps } from './IngredientSummary';

interface IngredientTextProps extends Pick<IngredientSummaryProps, 'isLarge' | 'isChecked'> {
  ingredient: Ingredient;
  language: string;
}

/** A saved ingredient, as the content of a row of `IngredientCard`. */
export function IngredientText({
  ingredient,
  language,
  ...summaryProps
}: IngredientTextProps): ReactElement {
  const { quantity, unit, name, note } = ingredient;
  const amount = formatAmount(quantity, unit, language);
  return (
    <View style={styles.content}>
      <IngredientSummary name={name} note={note} amount={amount} {...summaryProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingVertical: 10 },
});
