import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRemainingSeconds, useTimerStatus } from '../../hooks/timers/useTimers';
import { removeTimer } from '../../stores/timerStore';
import { createThemedStyles, MAX_FONT_SCALE, spacing } from '../../theme';
import type { Timer } from '../../types/cooking';
import { Badge, Button, Icon, Text, Touchable } from '../ui';
import { Countdown } from './Countdown';
import { formatTimerState } from './formatTimerState';
import { PauseButton } from './PauseButton';

interface TimerBarRowProps {
  timer: Timer;
  /** The number of timers that have no row. */
  hiddenCount?: number;
}

export function TimerBarRow({ timer, hiddenCount = 0 }: TimerBarRowProps): ReactElement {
  const styles = useStyles();
  const status = useTimerStatus(timer);
  const stateText = formatTimerState(status, useRemainingSeconds(timer));
  const isFinished = status === 'finished';
  const textProps = {
    color: isFinished ? 'onAccent' : 'ink',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE.compact,
  } as const;

  return (
    <View style={[styles.row, isFinished && styles.finishedRow]}>
      <Touchable
        aria-label={`Open timers. ${timer.label}: ${stateText}`}
        onPress={() => router.navigate('/timers')}
        style={styles.summary}
      >
        {isFinished ? (
          <Icon name="alarm" size={26} color="onAccent" />
        ) : (
          <Countdown
            timer={timer}
            fontSize={24}
            color={status === 'running' ? 'accent' : 'secondary'}
          />
        )}
        <View style={styles.text}>
          {isFinished && (
            <Text variant="label" {...textProps}>
              {stateText}
            </Text>
          )}
          <Text variant="bodySmall" {...textProps}>
            {timer.instruction}
          </Text>
          <Text variant="caption" {...textProps}>
            {timer.label}
          </Text>
        </View>
        {!isFinished && hiddenCount > 0 && (
          <View style={styles.count}>
            <Badge label={`+${hiddenCount}`} icon="timer-outline" tone="accent" />
          </View>
        )}
      </Touchable>
      {isFinished && (
        <Button
          label="Stop"
          aria-label={`Stop timer, ${timer.label}`}
          variant="secondary"
          onPress={() => removeTimer(timer.id)}
          style={styles.stopButton}
        />
      )}
      {/* Pausing would reveal a hidden timer, which a double tap would then pause too. */}
      {!isFinished && hiddenCount === 0 && <PauseButton timer={timer} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
    finishedRow: { backgroundColor: colors.accent },
    summary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
      paddingLeft: 12,
    },
    text: { flex: 1 },
    count: { marginRight: 12 },
    stopButton: { margin: spacing.sm },
  })
);
