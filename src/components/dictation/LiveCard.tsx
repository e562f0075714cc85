import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { formatAmount, parseTranscript } from '../../parser';
import { createThemedStyles, spacing } from '../../theme';
import { formatDuration } from '../../utils/durations';
import { IngredientSummary, StepSummary } from '../recipeForm/RowSummaries';
import { Badge, Card, Text } from '../ui';

interface LiveCardProps {
  transcript: string;
  language: string;
}

/** Parsed rows have no identity, so their index is their key. */
export const LiveCard = memo(function LiveCard({
  transcript,
  language,
}: LiveCardProps): ReactElement {
  const styles = useStyles();
  const { title, servings, prepMin, cookMin, ingredients, steps } = parseTranscript(
    transcript,
    language
  );

  return (
    <Card testID="live-card">
      <Text role="heading" variant="title" color={transcript === '' ? 'secondary' : 'ink'}>
        {transcript === '' ? 'What are you making?' : title}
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
        {ingredients.map(({ quantity, unit, name, note }, index) => (
          <Animated.View key={index} entering={FadeIn}>
            <IngredientSummary
              name={name}
              note={note}
              amount={formatAmount(quantity, unit, language)}
            />
          </Animated.View>
        ))}
      </Section>
      <Section title="Steps" hint="Say what to do, and for how long.">
        {steps.map((step, index) => (
          <Animated.View key={index} entering={FadeIn}>
            <StepSummary index={index} {...step} />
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
