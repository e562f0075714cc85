import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Dictation } from '../../hooks/dictation/useDictation';
import { MAX_FONT_SCALE, spacing } from '../../theme';
import { DoubleTapGuard, IconButton, Text, type IconName } from '../ui';
import { RecordButton } from './RecordButton';

interface DictationControlsProps {
  dictation: Dictation;
  canRecord: boolean;
  onReview: () => void;
  onDiscard: () => void;
  onOpenAlternative: (pathname: '/recipe/new' | '/paste') => void;
}

interface SideAction {
  label: string;
  icon: IconName;
  variant?: 'primary' | 'secondary';
  onPress: () => void;
}

const MAX_RECORD_BUTTON_SIZE = 92;

export function DictationControls({
  dictation,
  canRecord,
  onReview,
  onDiscard,
  onOpenAlternative,
}: DictationControlsProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const { isRecording, text, volume, startRecording, stopRecording } = dictation;
  const startLabel = text === '' ? 'Start recording' : 'Continue recording';

  function getSideActions(): [SideAction | null, SideAction] {
    if (isRecording) return [null, { label: 'Pause', icon: 'pause', onPress: stopRecording }];
    if (text === '') {
      return [
        { label: 'Type', icon: 'create-outline', onPress: () => onOpenAlternative('/recipe/new') },
        { label: 'Paste', icon: 'clipboard-outline', onPress: () => onOpenAlternative('/paste') },
      ];
    }
    return [
      { label: 'Discard', icon: 'trash-outline', onPress: onDiscard },
      { label: 'Review', icon: 'checkmark', variant: 'primary', onPress: onReview },
    ];
  }

  const [leftAction, rightAction] = getSideActions();
  return (
    <View style={styles.controls}>
      <View style={styles.side}>{leftAction && <SideButton {...leftAction} />}</View>
      <DoubleTapGuard isActive={isRecording}>
        <RecordButton
          label={isRecording ? 'Stop and review' : startLabel}
          size={Math.min(MAX_RECORD_BUTTON_SIZE, windowHeight / 8)}
          isRecording={isRecording}
          isDisabled={!isRecording && !canRecord}
          volume={volume}
          onPress={isRecording ? onReview : startRecording}
        />
      </DoubleTapGuard>
      <View style={styles.side}>
        <SideButton {...rightAction} />
      </View>
    </View>
  );
}

function SideButton({ variant = 'secondary', ...action }: SideAction): ReactElement {
  return (
    <>
      <IconButton size={48} variant={variant} {...action} />
      <Text aria-hidden variant="bodySmall" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {action.label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
  side: { flex: 1, alignItems: 'center', gap: 2 },
});
