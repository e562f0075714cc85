import type { ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import type { Recipe, RecipeSummary } from '../../types/recipe';
import { formatTotalTime } from '../../utils/durations';
import { formatTagSummary } from '../../utils/formatTagSummary';
import { Badge, Card, Icon, Text, Touchable } from '../ui';
import { RecipeThumbnail } from './RecipeThumbnail';

interface RecipeCardProps extends Pick<ImageProps, 'cachePolicy'> {
  recipe: Recipe | RecipeSummary;
  onPress: () => void;
}

export function RecipeCard({ recipe, cachePolicy, onPress }: RecipeCardProps): ReactElement {
  const styles = useStyles();
  const totalTime = formatTotalTime(recipe);
  const syncProblemLabel = getSyncProblemLabel(recipe);
  return (
    <Touchable onPress={onPress} style={styles.touchTarget}>
      <Card hasPadding={false} style={styles.card}>
        <View style={styles.caption}>
          <Text variant="label" numberOfLines={3}>
            {recipe.title}
          </Text>
          {recipe.tags.length > 0 && (
            <Text variant="bodySmall" color="secondary">
              {formatTagSummary(recipe.tags)}
            </Text>
          )}
        </View>
        <View>
          <RecipeThumbnail recipe={recipe} cachePolicy={cachePolicy} style={styles.picture} />
          {totalTime !== null && (
            <View style={styles.totalTime}>
              <Icon name="time-outline" size={13} />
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
    touchTarget: { flexGrow: 1 },
    // Reversed, so that screen readers read the title before the total time.
    card: { flexGrow: 1, flexDirection: 'column-reverse' },
    picture: { width: '100%', aspectRatio: 5 / 4 },
    caption: {
      flexGrow: 1,
      paddingHorizontal: 12,
      paddingVertical: 10,
      borderTopWidth: 1,
      borderTopColor: colors.outline,
    },
    totalTime: {
      position: 'absolute',
      right: 0,
      // Covers the caption's top border.
      bottom: -1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 3,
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
