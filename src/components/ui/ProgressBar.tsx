import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, useColors, type ColorName } from '../../theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, max, color = 'ink' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const clampedValue = Math.min(value, max);
  const percentage = max > 0 ? (clampedValue / max) * 100 : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={clampedValue}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    track: {
      height: 8,
      overflow: 'hidden',
      borderRadius: radius.pill,
      backgroundColor: colors.divider,
    },
    fill: { height: '100%', borderRadius: radius.pill },
  })
);
