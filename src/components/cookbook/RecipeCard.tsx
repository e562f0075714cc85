import type { ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { createThemedStyles, radius, spacing } from '../../theme';
import type { Recipe, RecipeSummary } from '../../types/recipe';
import { formatTotalTime } from '../../utils/durations';
import { Badge, Card, Text, Touchable } from '../ui';
import { RecipePicture } from './RecipePicture';

interface RecipeCardProps extends Pick<ImageProps, 'cachePolicy'> {
  recipe: Recipe | RecipeSummary;
  onPress: () => void;
}

export function RecipeCard({ recipe, cachePolicy, onPress }: RecipeCardProps): ReactElement {
  const styles = useStyles();
  const photoSource = usePhotoSource(recipe, 'thumbnail');
  const totalTime = formatTotalTime(recipe);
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
          <Text variant="label" numberOfLines={3}>
            {recipe.title}
          </Text>
          {recipe.tags.length > 0 && (
            <Text variant="bodySmall" color="secondary" numberOfLines={1}>
              {recipe.tags.join(', ')}
            </Text>
          )}
          {totalTime !== null && (
            <View style={styles.totalTime}>
              <Text variant="caption">{totalTime}</Text>
            </View>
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

function getSyncProblemLabel(recipe: Recipe | RecipeSummary): string | null {
  if (!('rejectionReason' in recipe)) return null;
  if (recipe.rejectionReason !== null) return 'Not synced';
  return recipe.localPhoto?.failureReason ? 'Photo not uploaded' : null;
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
    totalTime: {
      position: 'absolute',
      right: 0,
      bottom: '100%',
      paddingHorizontal: spacing.sm,
      paddingTop: 3,
      borderTopWidth: 1,
      borderLeftWidth: 1,
      borderTopLeftRadius: radius.sm,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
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
