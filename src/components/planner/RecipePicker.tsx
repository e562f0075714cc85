import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { SlideOutDown, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE, spacing } from '../../theme';
import type { CalendarDate, PlanEntry } from '../../types/plan';
import { formatDate } from '../../utils/calendarDates';
import { BaseSheet, Button, MaxFontScaleContext, Text } from '../ui';
import { useDragStore } from './dragState';
import { PickerList } from './PickerList';

interface RecipePickerProps {
  householdId: string | null;
  selectedDate: CalendarDate;
  weekEntries: PlanEntry[];
  /** The window coordinate of the sheet's top edge, unless that leaves under `MIN_VISIBLE_HEIGHT`. */
  top: number;
  onClose: () => void;
}

const SNAP_POINTS = ['100%'];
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

function PickerSheet({
  householdId,
  selectedDate,
  weekEntries,
  top,
  onClose,
}: RecipePickerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const maxTop = windowHeight - keyboardHeight - MIN_VISIBLE_HEIGHT;
  const isDragging = useDragStore((state) => state.drag !== null);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDragging ? 0 : 1, { duration: 150 }),
  }));

  return (
    <Animated.View
      role="dialog"
      aria-label="Recipe picker"
      onAccessibilityEscape={onClose}
      exiting={SlideOutDown}
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <BaseSheet
        topInset={Math.max(insets.top, Math.min(top, maxTop))}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        // The sheet's pan gesture would compete with the rows' drag gestures.
        enableContentPanningGesture={false}
        onClose={onClose}
      >
        <MaxFontScaleContext value={MAX_FONT_SCALE.compact}>
          <View style={styles.header}>
            <View style={styles.title}>
              <Text role="heading" variant="heading">
                Add to {formatDate(selectedDate, 'weekday')}
              </Text>
              <Text variant="caption" color="secondary">
                Tap, or hold and drag.
              </Text>
            </View>
            <Button label="Done" size="small" onPress={onClose} />
          </View>
        </MaxFontScaleContext>
        <PickerList
          householdId={householdId}
          selectedDate={selectedDate}
          weekEntries={weekEntries}
          bottomInset={Math.max(insets.bottom, keyboardHeight)}
        />
      </BaseSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  title: { flex: 1 },
});
