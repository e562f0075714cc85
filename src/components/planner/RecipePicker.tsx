import BottomSheet from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { SlideOutDown, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler';
import { createThemedStyles, MAX_FONT_SCALE, radius, spacing } from '../../theme';
import type { CalendarDate } from '../../types/plan';
import { formatDate } from '../../utils/calendarDates';
import { Button, Text } from '../ui';
import { useDragStore } from './dragState';
import { PickerList } from './PickerList';

interface RecipePickerProps {
  householdId: string | null;
  selectedDate: CalendarDate;
  /** The window coordinate of the sheet's top edge, unless the keyboard needs more room. */
  top: number;
  onClose: () => void;
}

/** Fits the header, the search field and two results. */
const MIN_VISIBLE_HEIGHT = 260;

/** A non-modal sheet below the week's columns. It fades during a drag, to uncover the day rows. */
export function RecipePicker(props: RecipePickerProps): ReactElement | null {
  return useIsFocused() ? (
    <Portal>
      <PickerSheet {...props} />
    </Portal>
  ) : null;
}

function PickerSheet({ householdId, selectedDate, top, onClose }: RecipePickerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useSafeAreaFrame();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const maxTop = windowHeight - keyboardHeight - MIN_VISIBLE_HEIGHT;
  const sheetHeight = windowHeight - Math.max(insets.top, Math.min(top, maxTop));
  const isDragging = useDragStore((state) => state.drag !== null);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDragging ? 0 : 1, { duration: 150 }),
  }));
  useBackHandler(onClose);

  return (
    <Animated.View
      role="dialog"
      aria-label="Recipe picker"
      onAccessibilityEscape={onClose}
      exiting={SlideOutDown}
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <BottomSheet
        // The default, true, merges the whole content into one element for VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={[sheetHeight]}
        enableDynamicSizing={false}
        // The sheet's pan gesture would compete with the rows' drag gestures.
        enableContentPanningGesture={false}
        enablePanDownToClose
        onClose={onClose}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
      >
        <View style={styles.header}>
          <View style={styles.title}>
            <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
              Add to {formatDate(selectedDate, 'weekdayAndDay')}
            </Text>
            <Text
              variant="caption"
              color="secondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              Tap a dish, or hold and drag it.
            </Text>
          </View>
          <Button label="Done" size="small" onPress={onClose} />
        </View>
        <PickerList
          householdId={householdId}
          selectedDate={selectedDate}
          bottomInset={Math.max(insets.bottom, keyboardHeight)}
        />
      </BottomSheet>
    </Animated.View>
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
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
    },
    title: { flex: 1 },
  })
);
