import { create } from 'zustand';
import type { Timer } from '../types/cooking';

/** The timers, in the order in which they were started. */
export const useTimerStore = create<{ timers: Timer[] }>(() => ({ timers: [] }));

/** The time, in epoch milliseconds, from which every countdown is rendered. */
export const useTimerClockStore = create(() => ({ now: Date.now() }));

export function updateTimerClock(): void {
  useTimerClockStore.setState({ now: Date.now() });
}

function updateTimers(getTimers: (timers: Timer[], now: number) => Timer[]): void {
  updateTimerClock();
  const { now } = useTimerClockStore.getState();
  useTimerStore.setState(({ timers }) => ({ timers: getTimers(timers, now) }));
}

/** Does nothing if a timer with the same id exists. */
export function addTimer(timer: Timer): void {
  updateTimers((timers) =>
    timers.some(({ id }) => id === timer.id) ? timers : [...timers, timer]
  );
}

export function updateTimer(id: string, getTimer: (timer: Timer, now: number) => Timer): void {
  updateTimers((timers, now) =>
    timers.map((timer) => (timer.id === id ? getTimer(timer, now) : timer))
  );
}

export function removeTimer(id: string): void {
  updateTimers((timers) => timers.filter((timer) => timer.id !== id));
}
