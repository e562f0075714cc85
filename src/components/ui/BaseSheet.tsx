import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBackHandler } from '../../hooks/ui/useBackHandler';
import { createThemedStyles, radius } from '../../theme';
import { useSheetRegistration } from './SheetProvider';

interface BaseSheetProps extends BottomSheetProps {
  onClose: () => void;
  /** Hides the screen behind the sheet from screen readers. */
  isModal?: boolean;
}

/** A themed `BottomSheet` that closes on a downward pan and on Android's back action. */
export function BaseSheet({ isModal, ...props }: BaseSheetProps): ReactElement {
  const styles = useStyles();
  useBackHandler(props.onClose);
  useSheetRegistration(isModal ? 'modal' : 'nonModal');
  return (
    <BottomSheet
      // The default, true, merges the whole content into one element for VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    background: {
      borderWidth: 1,
      borderRadius: radius.xl,
      borderColor: colors.outline,
      backgroundColor: colors.background,
    },
    handle: { width: 40, backgroundColor: colors.secondary },
  })
);
