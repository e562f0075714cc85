import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dictation } from '../../hooks/dictation/useDictation';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  spacing,
  textStyles,
  useIsShortWindow,
} from '../../theme';
import { Icon, Text } from '../ui';
import { AutoScrollView } from './AutoScrollView';

export function LiveTranscriptPanel({ dictation }: { dictation: Dictation }): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const { isRecording, text, interimOffset } = dictation;
  const statusColor = isRecording ? 'accent' : 'secondary';

  return (
    <View style={styles.panel}>
      <View style={styles.status}>
        <Icon name={isRecording ? 'radio-button-on' : 'pause'} size={14} color={statusColor} />
        <Text variant="label" color={statusColor} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {isRecording ? 'Listening' : 'Paused'}
        </Text>
      </View>
      <AutoScrollView style={isShortWindow ? styles.twoLines : styles.fourLines}>
        <Text testID="live-transcript">
          {text.slice(0, interimOffset)}
          <Text color="secondary">{text.slice(interimOffset)}</Text>
        </Text>
      </AutoScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    panel: {
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
      borderTopWidth: 1,
      borderColor: colors.outline,
    },
    status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    twoLines: { height: 2 * textStyles.body.lineHeight },
    fourLines: { height: 4 * textStyles.body.lineHeight },
  })
);
