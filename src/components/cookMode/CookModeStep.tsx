import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStepTimer } from '../../hooks/useTimers';
import { findStepIngredients } from '../../parser';
import { isTimedStep, type TimedStep } from '../../services/timers/timer';
import { useCookingProgress } from '../../stores/cookingProgressStore';
import { spacing } from '../../theme';
import type { Recipe, Step } from '../../types/recipe';
import { formatDuration } from '../../utils/durations';
import { formatScaleNotice } from '../recipe/ScaleControl';
import { TimerCard } from '../timers/TimerCard';
import { TimerPermissionBanner } from '../timers/TimerPermissionBanner';
import { Button, Text } from '../ui';
import { IngredientChecklist } from './IngredientChecklist';

const MAX_SHORT_TEXT_LENGTH = 200;

export function CookModeStep({ recipe, step }: { recipe: Recipe; step: Step }): ReactElement {
  const { scale } = useCookingProgress(recipe);
  const stepIngredients = useMemo(
    () => findStepIngredients(step.text, recipe.ingredients, recipe.language),
    [recipe.ingredients, recipe.language, step.text]
  );

  return (
    <View style={styles.step}>
      <Text style={step.text.length > MAX_SHORT_TEXT_LENGTH ? styles.longText : styles.shortText}>
        {step.text}
      </Text>
      {scale !== 1 && (
        <Text variant="bodySmall" color="secondary">
          {formatScaleNotice(recipe, scale)}
        </Text>
      )}
      {stepIngredients.length > 0 && (
        <IngredientChecklist recipe={recipe} ingredients={stepIngredients} />
      )}
      {isTimedStep(step) && <StepTimer recipe={recipe} step={step} />}
    </View>
  );
}

function StepTimer({ recipe, step }: { recipe: Recipe; step: TimedStep }): ReactElement {
  const { timer, startTimer } = useStepTimer(recipe, step);
  if (timer) {
    return (
      <>
        <TimerCard timer={timer} />
        <TimerPermissionBanner />
      </>
    );
  }
  return (
    <Button
      label={`Start ${formatDuration(step.timerSeconds)} timer`}
      icon="timer-outline"
      variant="accent"
      onPress={startTimer}
      style={styles.startButton}
    />
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.md, padding: spacing.md },
  shortText: { fontSize: 28, lineHeight: 38 },
  longText: { fontSize: 23, lineHeight: 33 },
  startButton: { minHeight: 64 },
});
