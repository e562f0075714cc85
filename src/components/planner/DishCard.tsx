import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing, useIsLargeText } from '../../theme';
import type { RecipeSummary } from '../../types/recipe';
import { RecipeThumbnail } from '../cookbook/RecipeThumbnail';
import { Text, Touchable } from '../ui';

interface DishCardProps {
  recipe: RecipeSummary;
  caption?: string;
  trailing?: ReactNode;
  'aria-label'?: string;
  onPress?: () => void;
}

export const DISH_CARD_HEIGHT = 48;

export function DishCard({
  recipe,
  caption,
  trailing,
  ...buttonProps
}: DishCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.card}>
      <Touchable accessibilityHint={caption} style={styles.button} {...buttonProps}>
        {!isLargeText && <RecipeThumbnail recipe={recipe} style={styles.picture} />}
        <View style={styles.text}>
          <Text numberOfLines={3} style={styles.title}>
            {recipe.title}
          </Text>
          {caption ? (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {caption}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: DISH_CARD_HEIGHT,
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: radius.md,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    button: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
    picture: { width: DISH_CARD_HEIGHT },
    text: { flex: 1, justifyContent: 'center', padding: 6, paddingLeft: spacing.sm + 2 },
    title: { lineHeight: 20 },
  })
);
