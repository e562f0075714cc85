import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatDuration } from '../../utils/durations';
import { Badge, Text } from '../ui';

interface StepSummaryProps {
  index: number;
  text: string;
  timerSeconds: number | null;
}

export function StepSummary({ index, text, timerSeconds }: StepSummaryProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.stepNumber}>
        {index + 1}
      </Text>
      <View style={styles.text}>
        <Text>{text}</Text>
        {timerSeconds !== null && <TimerBadge seconds={timerSeconds} />}
      </View>
    </View>
  );
}

export function TimerBadge({ seconds }: { seconds: number }): ReactElement {
  return (
    <View style={styles.timer}>
      <Badge icon="timer-outline" tone="accent" label={formatDuration(seconds)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
  stepNumber: { minWidth: spacing.md },
  timer: { flexDirection: 'row' },
});
