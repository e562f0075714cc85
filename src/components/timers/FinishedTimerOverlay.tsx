import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTimerGroups } from '../../hooks/timers/useTimers';
import { spacing } from '../../theme';
import { AboveSheetsPortal, Card } from '../ui';
import { TimerBarRow } from './TimerBarRow';

/** Keeps the Stop button reachable while a sheet covers the timer bar. */
export function FinishedTimerOverlay(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const [timer] = useTimerGroups().finishedTimers;
  if (!timer) return null;
  return (
    <AboveSheetsPortal>
      <Card hasPadding={false} style={[styles.overlay, { top: insets.top + spacing.xs }]}>
        <TimerBarRow timer={timer} />
      </Card>
    </AboveSheetsPortal>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: spacing.md, right: spacing.md },
});
