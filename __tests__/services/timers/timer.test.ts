import {
  createTimer,
  extendTimer,
  getRemainingSeconds,
  getTimerStatus,
  isAlarmDue,
  pauseTimer,
  resumeTimer,
  silenceTimer,
  sortTimersByEnd,
} from '../../../src/services/timers/timer';
import { buildRecipe, buildStep } from '../../support/factories';
import { buildTimer } from '../../support/timerFactories';

describe('createTimer', () => {
  function createSecondStepTimer(text: string) {
    const step = { ...buildStep({ text }), timerSeconds: 300 };
    return createTimer(buildRecipe({ title: 'Soup', steps: [buildStep(), step] }), step, 1000);
  }

  it('ends after the duration of the step', () => {
    expect(createSecondStepTimer('Simmer.').endsAt).toBe(301_000);
  });

  it('labels the timer with the step number and the recipe title', () => {
    expect(createSecondStepTimer('Simmer.').label).toBe('Step 2 · Soup');
  });

  it.each([
    ['Warm the oil. Fry the onion for 5 minutes. Add salt.', 'Fry the onion for 5 minutes.'],
    ['Fry in 1 tbsp. oil for approx. 5 minutes.', 'Fry in 1 tbsp. oil for approx. 5 minutes.'],
    ['Warm the oil. Fry until soft.', 'Warm the oil. Fry until soft.'],
  ])('reduces the step "%s" to the instruction "%s"', (text, expectedInstruction) => {
    expect(createSecondStepTimer(text).instruction).toBe(expectedInstruction);
  });
});

describe('a timer that ends at 180,000 ms', () => {
  const timer = buildTimer({ endsAt: 180_000 });

  it.each([
    [0, 'running', 180],
    [179_999, 'running', 1],
    [180_000, 'finished', 0],
    [240_000, 'finished', -60],
  ])('at %i ms is %s with %i seconds remaining', (now, expectedStatus, expectedSeconds) => {
    expect(getTimerStatus(timer, now)).toBe(expectedStatus);
    expect(getRemainingSeconds(timer, now)).toBe(expectedSeconds);
  });

  it('keeps its remaining time while paused', () => {
    expect(getRemainingSeconds(pauseTimer(timer, 60_000), 999_000)).toBe(120);
  });

  it('ends later by the length of the pause', () => {
    expect(resumeTimer(pauseTimer(timer, 60_000), 100_000).endsAt).toBe(220_000);
  });

  it('ignores a second pause', () => {
    const pausedTimer = pauseTimer(timer, 60_000);

    expect(pauseTimer(pausedTimer, 90_000)).toEqual(pausedTimer);
  });

  it('ignores a resume while running', () => {
    expect(resumeTimer(timer, 60_000)).toEqual(timer);
  });

  it('ignores a pause after it has finished', () => {
    expect(pauseTimer(timer, 180_001)).toEqual(timer);
  });

  it('gains a minute when extended', () => {
    expect(extendTimer(timer, 10_000).endsAt).toBe(240_000);
  });

  it('stays paused when extended', () => {
    expect(extendTimer(pauseTimer(timer, 30_000), 40_000).pausedRemainingMs).toBe(210_000);
  });

  it('runs for a full minute when extended after its end', () => {
    expect(extendTimer(timer, 500_000).endsAt).toBe(560_000);
  });

  it.each([
    [179_999, false],
    [180_000, true],
    [479_999, true],
    [480_000, false],
  ])('at %i ms has a due alarm: %s', (now, isExpected) => {
    expect(isAlarmDue(timer, now)).toBe(isExpected);
  });

  it('has no due alarm while paused', () => {
    expect(isAlarmDue(pauseTimer(timer, 0), 180_000)).toBe(false);
  });

  it('has no due alarm once silenced', () => {
    expect(isAlarmDue(silenceTimer(timer, 181_000), 182_000)).toBe(false);
  });

  it('rings again after it is silenced and extended', () => {
    const extendedTimer = extendTimer(silenceTimer(timer, 181_000), 182_000);

    expect(isAlarmDue(extendedTimer, extendedTimer.endsAt)).toBe(true);
  });
});

it('sorts timers by their end, with paused timers last', () => {
  const pausedTimer = buildTimer({ endsAt: 1, pausedRemainingMs: 1 });
  const laterTimer = buildTimer({ endsAt: 3 });
  const earlierTimer = buildTimer({ endsAt: 2 });

  expect(sortTimersByEnd([pausedTimer, laterTimer, earlierTimer])).toEqual([
    earlierTimer,
    laterTimer,
    pausedTimer,
  ]);
});
