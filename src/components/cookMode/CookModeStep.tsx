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
      <Text variant={step.text.length > MAX_SHORT_TEXT_LENGTH ? 'longStep' : 'shortStep'}>
        {step.text}
      </Text>
      {isTimedStep(step) && <StepTimer recipe={recipe} step={step} />}
      {scale !== 1 && (
        <Text variant="bodySmall" color="secondary">
          {formatScaleNotice(recipe, scale)}
        </Text>
      )}
      {stepIngredients.length > 0 && (
        <IngredientChecklist recipe={recipe} ingredients={stepIngredients} />
      )}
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
  startButton: { minHeight: 64 },
});
