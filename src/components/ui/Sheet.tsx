import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { BaseSheet } from './BaseSheet';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Mounted in the root portal host while open, so the screen's contexts are unavailable. */
  children: ReactNode;
}

/** A modal bottom sheet that fits its content and scrolls when the content exceeds the screen. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  // A link or a notification can push another screen while the sheet is open.
  const isScreenFocused = useIsFocused();

  // This runs before the portal mounts `children`, so an `autoFocus` input among them keeps focus.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen || !isScreenFocused) return null;
  return (
    <Portal>
      <SheetOverlay {...props} />
    </Portal>
  );
}

function SheetOverlay({ title, onClose, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);

  return (
    <>
      <Animated.View
        aria-hidden
        entering={FadeIn}
        exiting={FadeOut}
        style={StyleSheet.absoluteFill}
      >
        <Pressable onPress={() => onClose()} style={styles.backdrop} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        exiting={SlideOutDown}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <BaseSheet isModal onClose={onClose} topInset={insets.top + spacing.lg}>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
            {/* A sticky child's style moves to a wrapper, so the row needs its own view. */}
            <View>
              <View style={styles.header}>
                <Text
                  role="heading"
                  variant="heading"
                  align="center"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                  style={styles.title}
                >
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
            </View>
            <View
              style={[styles.content, { marginBottom: Math.max(insets.bottom, keyboardHeight) }]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BaseSheet>
      </Animated.View>
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.sm,
      // Leaves the sheet's border visible.
      marginHorizontal: 1,
      backgroundColor: colors.background,
    },
    title: { flex: 1, marginLeft: MIN_TOUCH_SIZE },
    content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm },
  })
);
