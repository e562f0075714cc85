import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing, useIsLargeText } from '../../theme';
import type { SearchField, SearchResult } from '../../types/search';
import { formatTotalTime } from '../../utils/durations';
import { formatTagSummary } from '../../utils/formatTagSummary';
import { openRecipe } from '../../utils/navigation';
import { RecipeThumbnail } from '../cookbook/RecipeThumbnail';
import { HighlightedText, Icon, Text, Touchable } from '../ui';

interface SearchResultRowProps {
  field: SearchField;
  result: SearchResult;
}

export function SearchResultRow({
  field,
  result: { recipe, snippet },
}: SearchResultRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const description = [formatTotalTime(recipe), formatTagSummary(recipe.tags)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable onPress={() => openRecipe(recipe)} style={styles.row}>
      {!isLargeText && <RecipeThumbnail recipe={recipe} style={styles.picture} />}
      <View style={styles.text}>
        {field === 'title' ? (
          <>
            <HighlightedText variant="label" segments={snippet} />
            {description !== '' && (
              <Text variant="bodySmall" color="secondary">
                {description}
              </Text>
            )}
          </>
        ) : (
          <>
            <Text variant="label" numberOfLines={2}>
              {recipe.title}
            </Text>
            <HighlightedText variant="bodySmall" color="secondary" segments={snippet} />
          </>
        )}
        {recipe.householdId !== null && (
          <View style={styles.scope}>
            <Icon name="home-outline" size={12} color="secondary" />
            <Text variant="caption" color="secondary">
              Household
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      minHeight: 76,
      marginBottom: spacing.sm,
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: radius.lg,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    picture: { width: 80, borderRightWidth: 1, borderRightColor: colors.outline },
    text: {
      flex: 1,
      justifyContent: 'center',
      gap: 2,
      paddingHorizontal: 12,
      paddingVertical: 10,
    },
    scope: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  })
);
