import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useHasElapsed } from '../../hooks/ui/useHasElapsed';
import { useScreenWakeLock } from '../../hooks/ui/useScreenWakeLock';
import { updateCookingProgress, useCookingProgress } from '../../stores/cookingProgressStore';
import { DOUBLE_TAP_INTERVAL_MS, spacing } from '../../theme';
import type { Recipe } from '../../types/recipe';
import { playHaptic } from '../../utils/haptics';
import { navigateBack } from '../../utils/navigation';
import { Button, EmptyState, Header, Screen } from '../ui';
import { CookModeHeader } from './CookModeHeader';
import { CookModeStep } from './CookModeStep';
import { resetProgressWithUndo } from './resetProgressWithUndo';

export function CookModeScreen({ recipe }: { recipe: Recipe }): ReactElement {
  const progress = useCookingProgress(recipe);
  const { stepIndex } = progress;
  const step = recipe.steps[stepIndex];
  const isLastStep = stepIndex === recipe.steps.length - 1;
  // Next has the position of "Start cooking", so a double tap on that would skip a step.
  const isFooterEnabled = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  useScreenWakeLock();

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

  const footer = (
    <View style={[styles.footer, !isFooterEnabled && styles.disabledFooter]}>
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
    </View>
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
  disabledFooter: { pointerEvents: 'none' },
  button: { flex: 1, minHeight: 64 },
});
