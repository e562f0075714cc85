import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { createThemedStyles, radius } from '../../theme';
import { playHaptic } from '../../utils/haptics';
import { IconButton } from '../ui';

interface RecordButtonProps {
  label: string;
  size: number;
  isRecording: boolean;
  isDisabled: boolean;
  volume: SharedValue<number>;
  onPress: () => void;
}

export function RecordButton({
  isRecording,
  volume,
  onPress,
  ...buttonProps
}: RecordButtonProps): ReactElement {
  function handlePress(): void {
    playHaptic('mediumImpact');
    onPress();
  }

  return (
    <View>
      {isRecording && <VolumeRing volume={volume} maxGrowth={0.5} durationMs={220} />}
      {isRecording && <VolumeRing volume={volume} maxGrowth={0.26} durationMs={100} />}
      <IconButton
        icon={isRecording ? 'stop' : 'mic'}
        variant="accent"
        onPress={handlePress}
        {...buttonProps}
      />
    </View>
  );
}

interface VolumeRingProps {
  volume: SharedValue<number>;
  /** The ring's growth at full volume, as a fraction of the button's diameter. */
  maxGrowth: number;
  durationMs: number;
}

/** Keeps the rings visible during silence. */
const MIN_VOLUME = 0.3;

function VolumeRing({ volume, maxGrowth, durationMs }: VolumeRingProps): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const scale = 1 + maxGrowth * Math.max(MIN_VOLUME, volume.get());
    return { transform: [{ scale: withTiming(scale, { duration: durationMs }) }] };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, styles.ring, animatedStyle]} />;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    ring: { borderRadius: radius.pill, opacity: 0.18, backgroundColor: colors.accent },
  })
);
