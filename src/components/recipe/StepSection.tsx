import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isTimedStep } from '../../services/timers/timer';
import { createThemedStyles, MAX_FONT_SCALE, radius, spacing } from '../../theme';
import type { Recipe, Step } from '../../types/recipe';
import { formatDuration } from '../../utils/durations';
import { Badge, Text } from '../ui';
import { TimedStepContent } from './TimedStepContent';

interface StepSectionProps {
  recipe: Recipe;
  canStartTimers: boolean;
}

export function StepSection({ recipe, canStartTimers }: StepSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <Text role="heading" variant="heading">
        Steps
      </Text>
      <View role="list" aria-label="Steps" style={styles.column}>
        {recipe.steps.map((step, index) => (
          <View key={step.id} role="listitem" style={styles.step}>
            <View style={styles.number}>
              <Text variant="label" color="onInk" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
                {index + 1}
              </Text>
            </View>
            <View style={styles.content}>
              {canStartTimers && isTimedStep(step) ? (
                <TimedStepContent recipe={recipe} step={step} />
              ) : (
                <StaticStepContent step={step} />
              )}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

function StaticStepContent({ step }: { step: Step }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Text style={styles.text}>{step.text}</Text>
      {isTimedStep(step) && (
        <Badge icon="timer-outline" label={formatDuration(step.timerSeconds)} />
      )}
    </>
  );
}

const NUMBER_SIZE = 28;

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    column: { gap: spacing.md },
    step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
    number: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: NUMBER_SIZE,
      minHeight: NUMBER_SIZE,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.ink,
    },
    content: { flex: 1, alignItems: 'flex-start', gap: 2, paddingTop: 2 },
    text: { alignSelf: 'stretch' },
  })
);
