import { useShallow } from 'zustand/react/shallow';
import {
  createTimer,
  getRemainingSeconds,
  getTimerId,
  getTimerStatus,
  MAX_TIMER_COUNT,
  type TimedStep,
} from '../../services/timers/timer';
import { addTimer, useTimerClockStore, useTimerStore } from '../../stores/timerStore';
import type { Timer, TimerStatus } from '../../types/cooking';
import type { Recipe } from '../../types/recipe';
import { playHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';
import { useRequestNotificationPermission } from './useNotificationPermission';

interface StepTimer {
  timer: Timer | undefined;
  /** Does nothing if the step already has a timer. */
  startTimer: () => void;
}

export function useTimers(): Timer[] {
  return useTimerStore((state) => state.timers);
}

/** Each group is newest first, so pausing or extending a timer does not move its controls. */
export function useTimerGroups(): { finishedTimers: Timer[]; unfinishedTimers: Timer[] } {
  const timers = [...useTimers()].reverse();
  const finishedTimers = useTimerClockStore(
    useShallow(({ now }) => timers.filter((timer) => getTimerStatus(timer, now) === 'finished'))
  );
  return {
    finishedTimers,
    unfinishedTimers: timers.filter((timer) => !finishedTimers.includes(timer)),
  };
}

export function useTimerStatus(timer: Timer): TimerStatus {
  return useTimerClockStore(({ now }) => getTimerStatus(timer, now));
}

export function useRemainingSeconds(timer: Timer): number {
  return useTimerClockStore(({ now }) => getRemainingSeconds(timer, now));
}

export function useStepTimer(recipe: Recipe, step: TimedStep): StepTimer {
  const timers = useTimers();
  const { mutate: requestPermission } = useRequestNotificationPermission();
  const timer = timers.find(({ id }) => id === getTimerId(recipe.id, step.id));

  function startTimer(): void {
    if (timer) return;
    if (timers.length >= MAX_TIMER_COUNT) {
      showToast(`You can run ${MAX_TIMER_COUNT} timers at once. Cancel one first.`, {
        tone: 'error',
      });
      return;
    }
    addTimer(createTimer(recipe, step, Date.now()));
    requestPermission();
    playHaptic('mediumImpact');
  }

  return { timer, startTimer };
}
