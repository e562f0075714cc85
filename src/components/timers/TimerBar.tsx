import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTimers } from '../../hooks/useTimers';
import { sortTimersByEnd } from '../../services/timers/timer';
import { createThemedStyles, MAX_FONT_SCALE, spacing } from '../../theme';
import type { Timer } from '../../types/cooking';
import { Card, Icon, Text } from '../ui';
import { TimerBarRow } from './TimerBarRow';
import { usePermissionWarning } from './usePermissionWarning';

const MAX_WINDOW_HEIGHT_RATIO = 0.22;

/** Shows the timer that ends next. */
export function TimerBar(): ReactElement | null {
  const [nextTimer, ...otherTimers] = sortTimersByEnd(useTimers());
  if (!nextTimer) {
    return null;
  }
  return (
    <BarFrame>
      <TimerBarRow key={nextTimer.id} timer={nextTimer} hiddenCount={otherTimers.length} />
    </BarFrame>
  );
}

/** Shows a row for each of `timers`. */
export function ExpandedTimerBar({ timers }: { timers: Timer[] }): ReactElement | null {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  if (timers.length === 0) {
    return null;
  }
  return (
    <BarFrame>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight }}
        contentContainerStyle={styles.rows}
      >
        {sortTimersByEnd(timers).map((timer) => (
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
