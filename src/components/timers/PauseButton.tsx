import type { ReactElement } from 'react';
import { pauseTimer, resumeTimer } from '../../services/timers/timer';
import { updateTimer } from '../../stores/timerStore';
import type { Timer } from '../../types/cooking';
import { IconButton, type IconButtonProps } from '../ui';

interface PauseButtonProps extends Pick<IconButtonProps, 'variant' | 'size'> {
  timer: Timer;
}

/** Pauses a running timer, or resumes a paused one. */
export function PauseButton({ timer, ...buttonProps }: PauseButtonProps): ReactElement {
  const isPaused = timer.pausedRemainingMs !== null;
  return (
    <IconButton
      icon={isPaused ? 'play' : 'pause'}
      label={`${isPaused ? 'Resume' : 'Pause'} timer, ${timer.label}`}
      onPress={() => updateTimer(timer.id, isPaused ? resumeTimer : pauseTimer)}
      {...buttonProps}
    />
  );
}
