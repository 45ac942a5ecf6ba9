import type {ReactElement} from 'react';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createStyleHook, motion, spacing} from '../theme';
import {Touchable} from './Touchable';

const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 16 / 24;
const TIMING = {duration: motion.durationMs.short};

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The Material 3 switch. React Native's and Paper's draw the older, thin track. */
export function Switch({
  label,
  value,
  onValueChange,
}: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbTransform = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, TIMING)},
      {scale: withTiming(value ? 1 : OFF_THUMB_SCALE, TIMING)},
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      hitSlop={spacing.sm}
      onPress={() => onValueChange(!value)}
      style={[styles.track, value && styles.checkedTrack]}>
      <Animated.View
        style={[styles.thumb, value && styles.checkedThumb, thumbTransform]}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  track: {
    width: 52,
    height: 32,
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  checkedTrack: {borderColor: colors.primary, backgroundColor: colors.primary},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  checkedThumb: {backgroundColor: colors.onPrimary},
}));
