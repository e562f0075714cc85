import { Portal } from '@gorhom/portal';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatDate } from '../../utils/calendarDates';
import { DishCard } from './DishCard';
import { isDropRejected, useDragStore, type Drag } from './dragState';

const PREVIEW_WIDTH = 232;
/** Offsets the card above the touch point, so that its caption stays visible. */
const POINTER_OFFSET_Y = 96;

/** The card that follows the pointer during a drag. */
export function DragPreview(): ReactElement | null {
  const drag = useDragStore((state) => state.drag);
  // The portal host fills the window, so its coordinates are those of the gesture.
  return (
    drag && (
      <Portal>
        <PreviewCard drag={drag} />
      </Portal>
    )
  );
}

function PreviewCard({ drag: { recipe, point } }: { drag: Drag }): ReactElement {
  const styles = useStyles();
  const targetDay = useDragStore((state) => state.targetDay);
  const isRejected = useDragStore(isDropRejected);
  const minLeft = spacing.sm;
  const maxLeft = useWindowDimensions().width - PREVIEW_WIDTH - spacing.sm;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(point.get().x - PREVIEW_WIDTH / 2, minLeft, maxLeft) },
      { translateY: point.get().y - POINTER_OFFSET_Y },
      { rotate: '-3deg' },
    ],
  }));

  function getCaption(): string {
    if (targetDay === null) return 'Drop it on a day';
    const weekday = formatDate(targetDay.date, 'weekday');
    return isRejected ? `${weekday} is full` : `Drop on ${weekday}`;
  }

  return (
    <Animated.View aria-hidden style={[styles.preview, animatedStyle]}>
      <DishCard recipe={recipe} caption={getCaption()} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    preview: {
      position: 'absolute',
      top: 0,
      left: 0,
      width: PREVIEW_WIDTH,
      padding: 2,
      borderRadius: radius.md + 2,
      backgroundColor: colors.ink,
      pointerEvents: 'none',
    },
  })
);
