import type { ParsedStep } from '../types';

const NO_TIMER = '–';
const TIMER_MARK = / ⏱ (?:(\d{1,2}):(\d\d):(\d\d)|–)$/;

/** Returns the suffix that states a timer which the text of its step does not imply. */
export function formatTimerMark(timerSeconds: number | null): string {
  if (timerSeconds === null) return ` ⏱ ${NO_TIMER}`;
  const minutesAndSeconds = [Math.floor(timerSeconds / 60) % 60, timerSeconds % 60];
  const fields = minutesAndSeconds.map((field) => String(field).padStart(2, '0'));
  return ` ⏱ ${Math.floor(timerSeconds / 3600)}:${fields.join(':')}`;
}

/** Reads a step that ends with the suffix from `formatTimerMark`, or returns null. */
export function readMarkedStep(text: string): ParsedStep | null {
  const match = TIMER_MARK.exec(text);
  if (!match) return null;
  const [, hours, minutes, seconds] = match;
  const timerSeconds = hours ? Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds) : null;
  return { text: text.slice(0, match.index), timerSeconds };
}
