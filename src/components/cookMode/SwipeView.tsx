import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface SwipeViewProps {
  /** `indexOffset` is 1 for a swipe to the left, and -1 for a swipe to the right. */
  onSwipe: (indexOffset: number) => void;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 10;
const SWIPE_DISTANCE = 70;
/** A short, fast swipe counts as the distance that it would travel in this time. */
const PROJECTION_SECONDS = 0.1;

/** Follows a horizontal drag, and leaves a vertical one to the enclosing scroll view. */
export function SwipeView({ onSwipe, children }: SwipeViewProps): ReactElement {
  const translationX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translationX.get() }],
  }));

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => translationX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const distance = event.translationX + event.velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, distance < 0 ? 1 : -1);
      }
      translationX.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={[styles.view, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1 },
});
