import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStepTimer } from '../../hooks/timers/useTimers';
import { useScrollVisibility } from '../../hooks/ui/useScrollVisibility';
import { findStepIngredients } from '../../parser';
import { getTimerId, isTimedStep, type TimedStep } from '../../services/timers/timer';
import { useCookingProgress } from '../../stores/cookingProgressStore';
import { spacing } from '../../theme';
import type { Recipe, Step } from '../../types/recipe';
import { formatDuration } from '../../utils/durations';
import { formatScaleNotice } from '../recipe/ScaleControl';
import { ExpandedTimerBar } from '../timers/TimerBar';
import { TimerCard } from '../timers/TimerCard';
import { TimerPermissionBanner } from '../timers/TimerPermissionBanner';
import { Button, Text } from '../ui';
import { IngredientChecklist } from './IngredientChecklist';
import { SwipeView } from './SwipeView';

interface CookModeStepProps {
  recipe: Recipe;
  step: Step;
  onSwipe: (indexOffset: number) => void;
}

const MAX_SHORT_TEXT_LENGTH = 200;
/** The part of a `TimerCard` that holds the countdown. */
const COUNTDOWN_HEIGHT = 72;

export function CookModeStep({ recipe, step, onSwipe }: CookModeStepProps): ReactElement {
  const { scale } = useCookingProgress(recipe);
  const {
    isVisible: isTimerVisible,
    scrollViewProps,
    onTargetLayout,
  } = useScrollVisibility(COUNTDOWN_HEIGHT);
  const stepIngredients = useMemo(
    () => findStepIngredients(step.text, recipe.ingredients, recipe.language),
    [recipe.ingredients, recipe.language, step.text]
  );

  return (
    <>
      <ScrollView contentContainerStyle={styles.scrollContent} {...scrollViewProps}>
        <SwipeView onSwipe={onSwipe}>
          <View style={styles.step}>
            <Text variant={step.text.length > MAX_SHORT_TEXT_LENGTH ? 'longStep' : 'shortStep'}>
              {step.text}
            </Text>
            {isTimedStep(step) && (
              <View onLayout={onTargetLayout} style={styles.timer}>
                <StepTimer recipe={recipe} step={step} />
              </View>
            )}
            {scale !== 1 && (
              <Text variant="bodySmall" color="secondary">
                {formatScaleNotice(recipe, scale)}
              </Text>
            )}
            {stepIngredients.length > 0 && (
              <IngredientChecklist recipe={recipe} ingredients={stepIngredients} />
            )}
          </View>
        </SwipeView>
      </ScrollView>
      <ExpandedTimerBar excludedTimerId={isTimerVisible ? getTimerId(recipe.id, step.id) : null} />
    </>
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
  scrollContent: { flexGrow: 1 },
  timer: { gap: spacing.md },
  step: { gap: spacing.md, padding: spacing.md },
  startButton: { minHeight: 64 },
});
