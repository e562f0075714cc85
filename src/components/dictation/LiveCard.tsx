import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { parseQuantity } from '../../parser';
import { formatRowAmount, getRowTimerSeconds } from '../../schemas/recipeFormRows';
import { extendDraft, getDraftFormValues } from '../../services/drafts/draft';
import { createThemedStyles, spacing } from '../../theme';
import type { Draft } from '../../types/draft';
import { formatDuration } from '../../utils/durations';
import { IngredientSummary } from '../recipe/IngredientSummary';
import { StepSummary } from '../recipeForm/StepSummary';
import { Badge, Card, Text } from '../ui';

interface LiveCardProps {
  /** The draft as it was when Dictate opened. */
  draft: Draft;
  transcript: string;
}

/** Parsed rows have no identity, so their index is their key. */
export const LiveCard = memo(function LiveCard({ draft, transcript }: LiveCardProps): ReactElement {
  const styles = useStyles();
  const values = getDraftFormValues(extendDraft(draft, transcript));
  const { title, servings, ingredients, steps } = values;
  const prepMin = parseQuantity(values.prepMin);
  const cookMin = parseQuantity(values.cookMin);

  return (
    <Card testID="live-card">
      <Text role="heading" variant="title" color={title === '' ? 'secondary' : 'ink'}>
        {title === '' ? 'What are you making?' : title}
      </Text>
      {(servings ?? prepMin ?? cookMin) !== null && (
        <View style={styles.badges}>
          {servings !== null && <Badge icon="people-outline" label={`Serves ${servings}`} />}
          {prepMin !== null && (
            <Badge icon="time-outline" label={`Prep ${formatDuration(prepMin * 60)}`} />
          )}
          {cookMin !== null && (
            <Badge icon="flame-outline" label={`Cook ${formatDuration(cookMin * 60)}`} />
          )}
        </View>
      )}
      <Section title="Ingredients" hint="Say what goes in, and how much.">
        {ingredients.map((row, index) => (
          <Animated.View key={index} entering={FadeIn}>
            <IngredientSummary name={row.name} note={row.note} amount={formatRowAmount(row)} />
          </Animated.View>
        ))}
      </Section>
      <Section title="Steps" hint="Say what to do, and for how long.">
        {steps.map((row, index) => (
          <Animated.View key={index} entering={FadeIn}>
            <StepSummary
              index={index}
              text={row.text}
              timerSeconds={getRowTimerSeconds(row, draft.language)}
            />
          </Animated.View>
        ))}
      </Section>
    </Card>
  );
});

interface SectionProps {
  title: string;
  /** Displayed while there are no rows. */
  hint: string;
  children: ReactNode[];
}

function Section({ title, hint, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="secondary">
        {title}
      </Text>
      {children.length > 0 ? children : <Text color="secondary">{hint}</Text>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    section: {
      gap: 6,
      marginTop: spacing.xs,
      paddingTop: 12,
      borderTopWidth: 1,
      borderColor: colors.divider,
    },
  })
);
