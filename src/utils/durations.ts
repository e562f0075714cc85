import type { Recipe } from '../types/recipe';

function splitDuration(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** Formats a positive duration without its zero components: "1 h 30 min", "45 sec". */
export function formatDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  return [hours && `${hours} h`, minutes && `${minutes} min`, seconds && `${seconds} sec`]
    .filter(Boolean)
    .join(' ');
}

/** Formats a duration as m:ss, or as h:mm:ss from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  const [first, ...rest] = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [first, ...rest.map((value) => String(value).padStart(2, '0'))].join(':');
}

/** Formats the sum of `prepMin` and `cookMin`, or returns null if it is zero. */
export function formatTotalTime({
  prepMin,
  cookMin,
}: Pick<Recipe, 'prepMin' | 'cookMin'>): string | null {
  const totalMinutes = (prepMin ?? 0) + (cookMin ?? 0);
  return totalMinutes > 0 ? formatDuration(totalMinutes * 60) : null;
}
