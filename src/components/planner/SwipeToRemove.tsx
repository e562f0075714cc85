import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon } from '../ui';

interface SwipeToRemoveProps {
  /** Receives the horizontal offset of `children`, which is 0 at rest. */
  offset: SharedValue<number>;
  isEnabled: boolean;
  /** Resolves to false if nothing was removed; `children` then slide back. */
  onRemove: () => Promise<boolean>;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 10;
const REMOVAL_DISTANCE = 96;
/** A short, fast swipe counts as the distance that it would travel in this time. */
const PROJECTION_SECONDS = 0.05;
const ANIMATION_OPTIONS = { duration: 160 };

/** Removes on a horizontal swipe, and leaves a vertical one to the enclosing scroll view. */
export function SwipeToRemove({
  offset,
  isEnabled,
  onRemove,
  children,
}: SwipeToRemoveProps): ReactElement {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const backgroundStyle = useAnimatedStyle(() => ({ opacity: offset.get() === 0 ? 0 : 1 }));

  async function completeRemoval(): Promise<void> {
    if (!(await onRemove())) {
      offset.set(withTiming(0, ANIMATION_OPTIONS));
    }
  }

  const panGesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offset.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const distance = event.translationX + event.velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= REMOVAL_DISTANCE) {
        const exitOffset = Math.sign(distance) * windowWidth;
        offset.set(withTiming(exitOffset, ANIMATION_OPTIONS, () => scheduleOnRN(completeRemoval)));
      } else {
        offset.set(withTiming(0, ANIMATION_OPTIONS));
      }
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]}
        >
          <Icon name="trash-outline" color="onInk" />
          <Icon name="trash-outline" color="onInk" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: { overflow: 'hidden', borderRadius: radius.md },
    background: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.md,
      backgroundColor: colors.danger,
    },
  })
);
