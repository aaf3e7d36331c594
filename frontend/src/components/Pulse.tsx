import { type ReactElement, useEffect } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radius } from '@/theme';

/** Reanimated holds it still for people who ask for reduced motion. */
function Pulse({ style, label }: { style: ViewStyle; label?: string }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 900 }), -1, true)),
    [opacity],
  );
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      role={label ? 'progressbar' : undefined}
      aria-label={label}
      style={[style, pulsing]}
    />
  );
}

export const LiveDot = (): ReactElement => <Pulse style={styles.dot} />;

export const Skeleton = ({ height }: { height: number }): ReactElement => (
  <Pulse label="Loading" style={{ ...styles.skeleton, height }} />
);

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.live },
  skeleton: { borderRadius: radius.card, backgroundColor: colors.raised },
});
