import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRemainingSeconds } from '../../hooks/timers/useTimers';
import type { ColorName } from '../../theme';
import type { Timer } from '../../types/cooking';
import { formatCountdown } from '../../utils/durations';
import { Text } from '../ui';

interface CountdownProps {
  timer: Timer;
  fontSize: number;
  color: ColorName;
}

const DIGIT_WIDTH_EM = 0.58;

/** The remaining time. The font has no tabular figures, so each digit has a cell of fixed width. */
export function Countdown({ timer, fontSize, color }: CountdownProps): ReactElement {
  const text = formatCountdown(Math.max(useRemainingSeconds(timer), 0));
  const fontStyle = { fontSize, lineHeight: fontSize * 1.2 };
  const digitStyle = { width: fontSize * DIGIT_WIDTH_EM };
  return (
    <View accessible role="timer" aria-label={text} style={styles.countdown}>
      {[...text].map((character, index) => (
        <Text
          key={index}
          variant="display"
          color={color}
          align="center"
          allowFontScaling={false}
          style={[fontStyle, character !== ':' && digitStyle]}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row' },
});
