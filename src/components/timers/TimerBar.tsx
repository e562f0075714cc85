import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePermissionWarning } from '../../hooks/timers/usePermissionWarning';
import { useTimerGroups, useTimers } from '../../hooks/timers/useTimers';
import { sortTimersByEnd } from '../../services/timers/timer';
import { createThemedStyles, MAX_FONT_SCALE, spacing } from '../../theme';
import { Card, Icon, Text } from '../ui';
import { TimerBarRow } from './TimerBarRow';

const MAX_WINDOW_HEIGHT_RATIO = 0.26;

/** Shows the timer that ends next. */
export function TimerBar(): ReactElement | null {
  const [nextTimer, ...otherTimers] = sortTimersByEnd(useTimers());
  if (!nextTimer) return null;
  return (
    <BarFrame>
      <TimerBarRow key={nextTimer.id} timer={nextTimer} hiddenCount={otherTimers.length} />
    </BarFrame>
  );
}

/** Shows every timer. `excludedTimerId` is omitted until it finishes. */
export function ExpandedTimerBar({
  excludedTimerId,
}: {
  excludedTimerId: string | null;
}): ReactElement | null {
  const { finishedTimers, unfinishedTimers } = useTimerGroups();
  const timers = [
    ...finishedTimers,
    ...unfinishedTimers.filter(({ id }) => id !== excludedTimerId),
  ];
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  if (timers.length === 0) return null;
  return (
    <BarFrame>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight }}
        contentContainerStyle={styles.rows}
      >
        {timers.map((timer) => (
          <TimerBarRow key={timer.id} timer={timer} />
        ))}
      </ScrollView>
    </BarFrame>
  );
}

function BarFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const warning = usePermissionWarning();
  return (
    <Card hasPadding={false} style={styles.frame}>
      {children}
      {warning && (
        <View style={styles.warning}>
          <Icon name="notifications-off-outline" size={14} />
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            style={styles.warningText}
          >
            {warning.summary}
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: { margin: spacing.md, marginTop: spacing.sm, borderColor: colors.accent },
    rows: { gap: 1, backgroundColor: colors.divider },
    warning: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      padding: spacing.xs,
      backgroundColor: colors.highlight,
    },
    warningText: { flexShrink: 1 },
  })
);
