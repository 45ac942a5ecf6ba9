import {useEffect, type ReactElement} from 'react';
import type {DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {motion, radii, useAppTheme} from '../theme';

const MIN_OPACITY = 0.5;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
}

/** A pulsing placeholder. The view around a group of them carries the loading label. */
export function Skeleton({
  width = '100%',
  height,
}: SkeletonProps): ReactElement {
  const {colors} = useAppTheme();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(MIN_OPACITY, {duration: motion.durationMs.extraLong}),
        -1,
        true,
      ),
    );
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        {
          width,
          height,
          borderRadius: radii.full,
          backgroundColor: colors.surfaceVariant,
        },
        pulse,
      ]}
    />
  );
}
