import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CalendarDate } from '../../types/plan';
import { endDrag, startDrag, updateDrag, type Drag } from './dragState';

interface DragSourceProps extends Pick<Drag, 'recipe' | 'entry'> {
  /** A handle starts the drag on any vertical movement. Other sources need a long press. */
  isHandle?: boolean;
  isEnabled?: boolean;
  onDrop: (date: CalendarDate) => void;
  children: ReactNode;
}

const LONG_PRESS_DURATION_MS = 300;
/** Below the touch slop of the native scroll views, so the handle activates before they do. */
const HANDLE_ACTIVATION_DISTANCE = 6;
/** A long press that is released within this distance drops nothing. */
const MIN_DROP_DISTANCE = 16;

export function DragSource({
  recipe,
  entry,
  isHandle = false,
  isEnabled = true,
  onDrop,
  children,
}: DragSourceProps): ReactElement {
  const sourceId = useId();
  const point = useSharedValue({ x: 0, y: 0 });

  // A pulled change can unmount the source during its drag, and then no end event arrives.
  useEffect(() => () => void endDrag(sourceId), [sourceId]);

  function handleStart(): void {
    startDrag({ sourceId, recipe, entry, point });
  }

  function handleEnd(isCompleted: boolean): void {
    const date = endDrag(sourceId);
    if (isCompleted && date !== null) {
      onDrop(date);
    }
  }

  function trackPointer(event: PanGestureHandlerEventPayload): void {
    'worklet';
    const { absoluteX: x, absoluteY: y, translationX, translationY } = event;
    point.set({ x, y });
    if (Math.hypot(translationX, translationY) >= MIN_DROP_DISTANCE) {
      scheduleOnRN(updateDrag, sourceId, { x, y });
    }
  }

  const panGesture = Gesture.Pan()
    .enabled(isEnabled)
    .onStart(({ absoluteX: x, absoluteY: y }) => {
      point.set({ x, y });
      scheduleOnRN(handleStart);
    })
    .onUpdate(trackPointer)
    .onEnd((event, isCompleted) => {
      trackPointer(event);
      scheduleOnRN(handleEnd, isCompleted);
    });

  return (
    <GestureDetector
      gesture={
        isHandle
          ? panGesture.activeOffsetY([-HANDLE_ACTIVATION_DISTANCE, HANDLE_ACTIVATION_DISTANCE])
          : panGesture.activateAfterLongPress(LONG_PRESS_DURATION_MS)
      }
      touchAction={isHandle ? 'none' : 'pan-y'}
    >
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
