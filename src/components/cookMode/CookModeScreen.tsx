import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useScreenWakeLock } from '../../hooks/ui/useScreenWakeLock';
import { updateCookingProgress, useCookingProgress } from '../../stores/cookingProgressStore';
import { spacing } from '../../theme';
import type { Recipe } from '../../types/recipe';
import { playHaptic } from '../../utils/haptics';
import { navigateBack } from '../../utils/navigation';
import { hideToast } from '../../utils/toast';
import { Button, DoubleTapGuard, EmptyState, Header, Screen } from '../ui';
import { CookModeHeader } from './CookModeHeader';
import { CookModeStep } from './CookModeStep';
import { resetProgressWithUndo } from './resetProgressWithUndo';

export function CookModeScreen({ recipe }: { recipe: Recipe }): ReactElement {
  const progress = useCookingProgress(recipe);
  const { stepIndex } = progress;
  const step = recipe.steps[stepIndex];
  const isLastStep = stepIndex === recipe.steps.length - 1;
  useScreenWakeLock();
  // The Undo of an earlier Finish would overwrite the new progress.
  useEffect(() => hideToast(), []);

  function changeStep(indexOffset: number): void {
    const nextStep = recipe.steps[stepIndex + indexOffset];
    if (nextStep) {
      updateCookingProgress(recipe, { stepIndex: stepIndex + indexOffset });
      AccessibilityInfo.announceForAccessibility(nextStep.text);
      playHaptic('selection');
    }
  }

  function finishCooking(): void {
    navigateBack(`/recipe/${recipe.id}`);
    resetProgressWithUndo(recipe, progress, 'All done. Enjoy!');
  }

  if (!step) {
    return (
      <Screen header={<Header title={recipe.title} backVariant="close" />}>
        <EmptyState
          drawing="cookbook"
          title="No steps yet"
          message="Add the steps to cook them one at a time."
        >
          <Button label="Add steps" onPress={() => router.navigate(`/recipe/${recipe.id}/edit`)} />
        </EmptyState>
      </Screen>
    );
  }

  // Next has the position of "Start cooking", so a double tap on that would skip a step.
  const footer = (
    <DoubleTapGuard style={styles.footer}>
      <Button
        label="Previous"
        variant="secondary"
        isDisabled={stepIndex === 0}
        onPress={() => changeStep(-1)}
        style={styles.button}
      />
      {isLastStep ? (
        <Button label="Finish" icon="checkmark" onPress={finishCooking} style={styles.button} />
      ) : (
        <Button label="Next" onPress={() => changeStep(1)} style={styles.button} />
      )}
    </DoubleTapGuard>
  );

  return (
    <Screen
      header={<CookModeHeader recipe={recipe} />}
      footer={footer}
      isScrollable={false}
      isAccessoryHidden
    >
      {/* The key resets the scroll offset for each step. */}
      <CookModeStep key={step.id} recipe={recipe} step={step} onSwipe={changeStep} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, minHeight: 64 },
});
