import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing, useTints } from '../../theme';
import { BAKED_GOODS_DRAWINGS } from '../cookbook/drawings/bakedGoods';
import { Card, Icon, LineDrawing, Text } from '../ui';

const EXAMPLE_INGREDIENTS = [
  { name: 'Flour', amount: '2 cups' },
  { name: 'Egg', amount: '1' },
];

/** A spoken sentence and the card that the app makes from it. */
export function WelcomeIllustration(): ReactElement {
  const styles = useStyles();
  const tints = useTints();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.speechBubble}>
        <Icon name="mic" color="onAccent" />
        <Text allowFontScaling={false} color="onAccent" style={styles.fill}>
          “Pancakes. Two cups flour, one egg…”
        </Text>
      </View>
      <Card hasPadding={false} style={styles.card}>
        <View style={[styles.picture, { backgroundColor: tints.yellow }]}>
          <LineDrawing drawing={BAKED_GOODS_DRAWINGS.pancakes} size={104} />
        </View>
        <View style={styles.cardText}>
          <Text allowFontScaling={false} variant="heading">
            Pancakes
          </Text>
          {EXAMPLE_INGREDIENTS.map(({ name, amount }) => (
            <View key={name} style={styles.ingredient}>
              <Text allowFontScaling={false} variant="bodySmall" style={styles.fill}>
                {name}
              </Text>
              <Text allowFontScaling={false} variant="bodySmall">
                {amount}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    illustration: { width: '100%', maxWidth: 310, paddingVertical: spacing.sm },
    fill: { flex: 1 },
    speechBubble: {
      zIndex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      width: 220,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.xl,
      borderBottomLeftRadius: spacing.xs,
      backgroundColor: colors.accent,
      transform: [{ rotate: '-3deg' }],
    },
    card: {
      flexDirection: 'row',
      marginTop: -spacing.xs,
      marginLeft: spacing.xl,
      transform: [{ rotate: '2deg' }],
    },
    picture: { justifyContent: 'center', padding: spacing.xs },
    cardText: { flex: 1, gap: spacing.xs, padding: spacing.md },
    ingredient: {
      flexDirection: 'row',
      paddingTop: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
  })
);
