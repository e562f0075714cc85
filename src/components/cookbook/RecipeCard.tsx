import type { ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { createThemedStyles, spacing } from '../../theme';
import type { Recipe, RecipeSummary } from '../../types/recipe';
import { Badge, Card, Text, Touchable } from '../ui';
import { describeRecipe, getSyncProblemLabel } from './recipeLabels';
import { RecipePicture } from './RecipePicture';

interface RecipeCardProps extends Pick<ImageProps, 'cachePolicy'> {
  recipe: Recipe | RecipeSummary;
  onPress: () => void;
}

export function RecipeCard({ recipe, cachePolicy, onPress }: RecipeCardProps): ReactElement {
  const styles = useStyles();
  const photoSource = usePhotoSource(recipe, 'thumbnail');
  const description = describeRecipe(recipe);
  const syncProblemLabel = getSyncProblemLabel(recipe);
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Card hasPadding={false} style={styles.card}>
        <RecipePicture
          recipeId={recipe.id}
          source={photoSource}
          cachePolicy={cachePolicy}
          style={styles.picture}
        />
        <View style={styles.caption}>
          <Text variant="label" numberOfLines={2}>
            {recipe.title}
          </Text>
          {description !== '' && (
            <Text variant="bodySmall" color="secondary" numberOfLines={1}>
              {description}
            </Text>
          )}
        </View>
        {syncProblemLabel !== null && (
          <View style={styles.badge}>
            <Badge label={syncProblemLabel} icon="alert-circle" tone="danger" />
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: { flexGrow: 1 },
    picture: { width: '100%', aspectRatio: 5 / 4 },
    caption: {
      paddingHorizontal: 12,
      paddingVertical: 10,
      borderTopWidth: 1,
      borderTopColor: colors.outline,
    },
    badge: {
      position: 'absolute',
      top: spacing.sm,
      left: spacing.sm,
      right: spacing.sm,
      flexDirection: 'row',
    },
  })
);
