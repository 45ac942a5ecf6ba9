import {useEffect, type ReactElement, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {motion} from '../../../shared/ui';

const RISE_DISTANCE = 48;
const INITIAL_SCALE = 0.92;

interface KnightEntranceProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function KnightEntrance({
  style,
  children,
}: KnightEntranceProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withSpring(1, motion.springs.entrance)),
    [progress],
  );

  const entranceStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 2 * progress.get()),
    transform: [
      {translateY: interpolate(progress.get(), [0, 1], [RISE_DISTANCE, 0])},
      {scale: interpolate(progress.get(), [0, 1], [INITIAL_SCALE, 1])},
    ],
  }));

  return (
    <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>
  );
}
