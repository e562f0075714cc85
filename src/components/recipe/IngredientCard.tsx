import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import type { Ingredient } from '../../types/recipe';
import { Card } from '../ui';

interface IngredientCardProps {
  ingredients: Ingredient[];
  renderIngredient: (ingredient: Ingredient) => ReactElement;
}

export function IngredientCard({
  ingredients,
  renderIngredient,
}: IngredientCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card role="list" aria-label="Ingredients" hasPadding={false} style={styles.card}>
      {ingredients.map((ingredient, index) => (
        <View key={ingredient.id} role="listitem" style={index > 0 && styles.divider}>
          {renderIngredient(ingredient)}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
    divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  })
);
