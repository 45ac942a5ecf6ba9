import {useEffect, type ReactElement, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {motion} from '../../../shared/ui';

const AMPLITUDE = 8;
const CYCLE_COUNT = 3;

interface ShakeViewProps {
  /** The view shakes once each time this becomes true. */
  isShaking: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ShakeView({
  isShaking,
  style,
  children,
}: ShakeViewProps): ReactElement {
  const completedCycles = useSharedValue(0);

  useEffect(() => {
    completedCycles.set(
      isShaking
        ? withTiming(CYCLE_COUNT, {
            duration: motion.durationMs.long,
            easing: Easing.linear,
          })
        : 0,
    );
  }, [isShaking, completedCycles]);

  const shakeStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX:
          AMPLITUDE * Math.sin(2 * Math.PI * (completedCycles.get() % 1)),
      },
    ],
  }));

  return <Animated.View style={[style, shakeStyle]}>{children}</Animated.View>;
}
