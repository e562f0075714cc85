import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRemainingSeconds, useStepTimer, useTimerStatus } from '../../hooks/timers/useTimers';
import type { TimedStep } from '../../services/timers/timer';
import type { Timer } from '../../types/cooking';
import type { Recipe } from '../../types/recipe';
import { formatDuration } from '../../utils/durations';
import { formatTimerState } from '../timers/formatTimerState';
import { Chip, Text, Touchable } from '../ui';

interface TimedStepContentProps {
  recipe: Recipe;
  step: TimedStep;
}

/** A tap on the step starts its timer. The chip, the accessible control, also opens Timers. */
export function TimedStepContent({ recipe, step }: TimedStepContentProps): ReactElement {
  const { timer, startTimer } = useStepTimer(recipe, step);
  const duration = formatDuration(step.timerSeconds);

  function handleChipPress(): void {
    startTimer();
    router.navigate('/timers');
  }

  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={startTimer}
      style={styles.step}
    >
      <Text style={styles.text}>{step.text}</Text>
      {timer ? (
        <ActiveTimerChip timer={timer} onPress={handleChipPress} />
      ) : (
        <Chip
          icon="timer-outline"
          label={duration}
          aria-label={`Start ${duration} timer`}
          onPress={handleChipPress}
        />
      )}
    </Touchable>
  );
}

function ActiveTimerChip({ timer, onPress }: { timer: Timer; onPress: () => void }): ReactElement {
  const status = useTimerStatus(timer);
  const label = formatTimerState(status, useRemainingSeconds(timer));
  const isPaused = status === 'paused';
  return (
    <Chip
      icon={isPaused ? 'pause' : 'timer-outline'}
      label={label}
      variant={isPaused ? 'secondary' : 'accent'}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  step: { alignSelf: 'stretch', alignItems: 'flex-start' },
  text: { alignSelf: 'stretch' },
});
