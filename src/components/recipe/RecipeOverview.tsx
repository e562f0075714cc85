import type { ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoSource } from '../../hooks/recipe/usePhotoSource';
import { useHouseholdSummary } from '../../hooks/useSession';
import { createThemedStyles, radius, spacing } from '../../theme';
import type { Recipe } from '../../types/recipe';
import { formatDuration, formatTotalTime } from '../../utils/durations';
import { RecipePicture } from '../cookbook/RecipePicture';
import { Badge, Text } from '../ui';

interface RecipeOverviewProps extends Pick<ImageProps, 'cachePolicy'> {
  recipe: Recipe;
}

const MAX_DISPLAY_TITLE_LENGTH = 48;

/** The title, picture, badges and tags. */
export function RecipeOverview({ recipe, cachePolicy }: RecipeOverviewProps): ReactElement {
  const styles = useStyles();
  const photoSource = usePhotoSource(recipe, 'full');
  const thumbnailSource = usePhotoSource(recipe, 'thumbnail');
  const household = useHouseholdSummary();
  const { title, servings, prepMin, cookMin, tags } = recipe;
  const totalTime = formatTotalTime(recipe);

  const badges = [
    totalTime && <Badge key="totalTime" icon="time-outline" label={`${totalTime} total`} />,
    prepMin && cookMin && <Badge key="prepTime" label={`Prep ${formatDuration(prepMin * 60)}`} />,
    prepMin && cookMin && <Badge key="cookTime" label={`Cook ${formatDuration(cookMin * 60)}`} />,
    servings && <Badge key="servings" icon="people-outline" label={`Serves ${servings}`} />,
    household?.id === recipe.householdId && (
      <Badge key="household" icon="home-outline" label={household.name} />
    ),
    ...tags.map((tag) => <Badge key={`tag:${tag}`} icon="pricetag-outline" label={tag} />),
  ].filter(Boolean);

  return (
    <View style={styles.overview}>
      <Text role="heading" variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}>
        {title}
      </Text>
      <RecipePicture
        recipe={recipe}
        source={photoSource}
        // expo-image caches a placeholder on disk, whatever the `cachePolicy`.
        placeholder={cachePolicy === 'memory' ? null : thumbnailSource}
        cachePolicy={cachePolicy}
        style={[styles.picture, photoSource ? styles.photo : styles.drawing]}
      />
      {badges.length > 0 && <View style={styles.badges}>{badges}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    overview: { gap: spacing.md },
    picture: {
      width: '100%',
      borderWidth: 1,
      borderRadius: radius.lg,
      borderColor: colors.outline,
    },
    photo: { aspectRatio: 4 / 3 },
    drawing: { aspectRatio: 9 / 4 },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  })
);
