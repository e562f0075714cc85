import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { scaleIngredients } from '../../utils/scaling';
import { Text } from '../ui';
import { IngredientCard } from './IngredientCard';
import { IngredientText } from './IngredientText';
import { ScaleBanner, ScaleStepper, type ScaleProps } from './ScaleControl';

export function IngredientSection(props: ScaleProps): ReactElement {
  const { recipe, scale } = props;
  const isScalable = recipe.ingredients.some(({ quantity }) => quantity !== null);
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          Ingredients
        </Text>
        {isScalable && <ScaleStepper {...props} />}
      </View>
      <IngredientCard
        ingredients={scaleIngredients(recipe.ingredients, scale, recipe.language)}
        renderIngredient={(ingredient) => (
          <View accessible style={styles.ingredient}>
            <IngredientText ingredient={ingredient} language={recipe.language} />
          </View>
        )}
      />
      {scale !== 1 && <ScaleBanner {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  ingredient: { flexDirection: 'row' },
});
