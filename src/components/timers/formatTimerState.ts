import type { TimerStatus } from '../../types/cooking';
import { formatCountdown } from '../../utils/durations';

export function formatTimerState(status: TimerStatus, remainingSeconds: number): string {
  switch (status) {
    case 'running':
      return `${formatCountdown(remainingSeconds)} left`;
    case 'paused':
      return `Paused at ${formatCountdown(remainingSeconds)}`;
    case 'finished':
      return 'Time’s up';
  }
}
