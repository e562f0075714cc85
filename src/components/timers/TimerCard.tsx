import { isTomorrow } from 'date-fns/isTomorrow';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRemainingSeconds, useTimerStatus } from '../../hooks/timers/useTimers';
import { extendTimer } from '../../services/timers/timer';
import { addTimer, removeTimer, updateTimer } from '../../stores/timerStore';
import { createThemedStyles, spacing, type ColorName } from '../../theme';
import type { Timer, TimerStatus } from '../../types/cooking';
import { formatDuration } from '../../utils/durations';
import { showToast } from '../../utils/toast';
import { Button, Card, ProgressBar, Text } from '../ui';
import { Countdown } from './Countdown';
import { PauseButton } from './PauseButton';

interface TimerCardProps {
  timer: Timer;
  header?: ReactNode;
}

const COUNTDOWN_COLORS: Record<TimerStatus, ColorName> = {
  running: 'accent',
  paused: 'secondary',
  finished: 'ink',
};

function formatEndTime(endsAt: number): string {
  const time = new Date(endsAt).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return isTomorrow(endsAt) ? `Rings tomorrow at ${time}` : `Rings at ${time}`;
}

function formatStatus(timer: Timer, status: TimerStatus, remainingSeconds: number): string {
  if (status !== 'finished') return status === 'paused' ? 'Paused' : formatEndTime(timer.endsAt);
  const overdueMinutes = Math.floor(-remainingSeconds / 60);
  return overdueMinutes > 0
    ? `Time was up ${formatDuration(overdueMinutes * 60)} ago`
    : 'Time’s up';
}

function cancelTimer(timer: Timer): void {
  removeTimer(timer.id);
  showToast('Timer cancelled', {
    tone: 'info',
    action: { label: 'Undo', onPress: () => addTimer(timer) },
  });
}

export function TimerCard({ timer, header }: TimerCardProps): ReactElement {
  const styles = useStyles();
  const status = useTimerStatus(timer);
  const remainingSeconds = useRemainingSeconds(timer);
  const isFinished = status === 'finished';
  const removeLabel = isFinished ? 'Stop' : 'Cancel';

  return (
    <Card style={isFinished && styles.finishedCard}>
      {header}
      <View style={styles.row}>
        <View style={styles.time}>
          <Countdown timer={timer} fontSize={46} color={COUNTDOWN_COLORS[status]} />
          <Text
            variant={isFinished ? 'label' : 'bodySmall'}
            color={isFinished ? 'ink' : 'secondary'}
          >
            {formatStatus(timer, status, remainingSeconds)}
          </Text>
        </View>
        {!isFinished && <PauseButton timer={timer} variant="primary" size={56} />}
      </View>
      {!isFinished && (
        <ProgressBar
          label="Time left"
          value={remainingSeconds}
          max={timer.durationMs / 1000}
          color={COUNTDOWN_COLORS[status]}
        />
      )}
      <View style={[styles.row, styles.actions]}>
        <Button
          label="+1 min"
          aria-label={`Add 1 minute, ${timer.label}`}
          variant="secondary"
          size="small"
          onPress={() => updateTimer(timer.id, extendTimer)}
          style={styles.action}
        />
        <Button
          label={removeLabel}
          aria-label={`${removeLabel} timer, ${timer.label}`}
          variant={isFinished ? 'accent' : 'secondary'}
          size="small"
          onPress={() => (isFinished ? removeTimer(timer.id) : cancelTimer(timer))}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    finishedCard: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    time: { flex: 1 },
    actions: { flexWrap: 'wrap', marginTop: spacing.sm },
    action: { flexGrow: 1, minWidth: '45%' },
  })
);
