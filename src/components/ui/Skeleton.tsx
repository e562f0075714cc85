import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, radius, spacing } from '../../theme';

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its `Skeleton` children and exposes them as one "Loading" element. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

export function Skeleton({ height, width = '100%' }: SkeletonProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }]} />;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    group: { gap: spacing.md },
    block: { flexShrink: 1, borderRadius: radius.lg, backgroundColor: colors.divider },
  })
);
