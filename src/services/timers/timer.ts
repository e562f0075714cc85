import { parseTimerSeconds } from '../../parser';
import type { Timer, TimerStatus } from '../../types/cooking';
import type { Recipe, Step } from '../../types/recipe';

export type TimedStep = Step & { timerSeconds: number };

/** iOS retains only 64 pending notifications. */
export const MAX_TIMER_COUNT = 20;

const ALARM_DURATION_MS = 5 * 60_000;
const EXTENSION_MS = 60_000;
const SENTENCE_BOUNDARY = /(?<=[.!?])\s+(?=\p{Lu})|\n+/u;

export function isTimedStep(step: Step): step is TimedStep {
  return step.timerSeconds !== null;
}

export function getTimerId(recipeId: string, stepId: string): string {
  return `${recipeId}.${stepId}`;
}

export function createTimer(recipe: Recipe, step: TimedStep, now: number): Timer {
  const stepNumber = recipe.steps.findIndex(({ id }) => id === step.id) + 1;
  const durationMs = step.timerSeconds * 1000;
  const timedSentence = step.text
    .split(SENTENCE_BOUNDARY)
    .find((sentence) => parseTimerSeconds(sentence, recipe.language) === step.timerSeconds);
  return {
    id: getTimerId(recipe.id, step.id),
    recipeId: recipe.id,
    label: `Step ${stepNumber} · ${recipe.title}`,
    instruction: timedSentence ?? step.text,
    durationMs,
    endsAt: now + durationMs,
    pausedRemainingMs: null,
    isSilenced: false,
  };
}

export function getTimerStatus(timer: Timer, now: number): TimerStatus {
  if (timer.pausedRemainingMs !== null) {
    return 'paused';
  }
  return timer.endsAt > now ? 'running' : 'finished';
}

/** Rounds up, so that 0 coincides with the end. Negative once the timer is overdue. */
export function getRemainingSeconds(timer: Timer, now: number): number {
  return Math.ceil((timer.pausedRemainingMs ?? timer.endsAt - now) / 1000);
}

export function isAlarmDue(timer: Timer, now: number): boolean {
  const isFinished = getTimerStatus(timer, now) === 'finished';
  return isFinished && !timer.isSilenced && now < timer.endsAt + ALARM_DURATION_MS;
}

export function pauseTimer(timer: Timer, now: number): Timer {
  const isRunning = getTimerStatus(timer, now) === 'running';
  return isRunning ? { ...timer, pausedRemainingMs: timer.endsAt - now } : timer;
}

export function resumeTimer(timer: Timer, now: number): Timer {
  if (timer.pausedRemainingMs === null) {
    return timer;
  }
  return { ...timer, endsAt: now + timer.pausedRemainingMs, pausedRemainingMs: null };
}

/** Adds one minute. A finished timer restarts from `now`, and a paused one stays paused. */
export function extendTimer(timer: Timer, now: number): Timer {
  const durationMs = timer.durationMs + EXTENSION_MS;
  if (timer.pausedRemainingMs !== null) {
    return { ...timer, durationMs, pausedRemainingMs: timer.pausedRemainingMs + EXTENSION_MS };
  }
  const endsAt = Math.max(timer.endsAt, now) + EXTENSION_MS;
  return { ...timer, durationMs, endsAt, isSilenced: false };
}

export function silenceTimer(timer: Timer, now: number): Timer {
  return { ...timer, isSilenced: getTimerStatus(timer, now) === 'finished' };
}

/** Sorts by `endsAt`, with paused timers last. */
export function sortTimersByEnd(timers: Timer[]): Timer[] {
  const getSortKey = (timer: Timer): number =>
    timer.pausedRemainingMs === null ? timer.endsAt : Number.MAX_SAFE_INTEGER;
  return [...timers].sort((first, second) => getSortKey(first) - getSortKey(second));
}
