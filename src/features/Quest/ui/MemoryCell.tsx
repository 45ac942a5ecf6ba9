import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {getMemorySymbol} from '../../../entities/Quest/ui';
import {MINUTE_MS} from '../../../shared/lib/time';
import {applyOpacity, createStyleHook, Icon, motion} from '../../../shared/ui';

const FLASH_SCALE = 1.04;
const FLASH_TIMING = {duration: motion.durationMs.short};
const ICON_SIZE_RATIO = 0.38;
const HALO_WIDTH = 5;
const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

interface MemoryCellProps {
  cellIndex: number;
  size: number;
  isEnabled: boolean;
  isFlashing: boolean;
  /** Set on the cell that was tapped last. */
  tapResult: 'correct' | 'wrong' | null;
  onTap: (cellIndex: number) => void;
}

export function MemoryCell({
  cellIndex,
  size,
  isEnabled,
  isFlashing,
  tapResult,
  onTap,
}: MemoryCellProps): ReactElement {
  const styles = useStyles();
  const {name, icon, color} = getMemorySymbol(cellIndex);
  const iconSize = Math.round(size * ICON_SIZE_RATIO);
  const [isPressed, setIsPressed] = useState(false);
  const isHighlighted = isFlashing || (isPressed && isEnabled);

  const tapGesture = Gesture.Tap()
    .withTestId(`memory-cell-${cellIndex}`)
    .runOnJS(true)
    // By default, a press of over 500 ms would highlight the cell and not count.
    .maxDuration(MINUTE_MS)
    .onBegin(() => setIsPressed(true))
    .onStart(() => onTap(cellIndex))
    .onFinalize(() => setIsPressed(false));

  const flashProgress = useDerivedValue(() =>
    withTiming(isHighlighted ? 1 : 0, FLASH_TIMING),
  );
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: 1 + (FLASH_SCALE - 1) * flashProgress.get()}],
  }));
  const flashStyle = useAnimatedStyle(() => ({opacity: flashProgress.get()}));

  return (
    <GestureDetector gesture={tapGesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={name}
        aria-disabled={!isEnabled}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onTap(cellIndex)}
        style={[{width: size, height: size}, scaleStyle]}>
        <View
          style={[styles.face, styles.idle, tapResult && styles[tapResult]]}>
          <Icon name={icon} size={iconSize} color={color} />
        </View>
        <Animated.View style={[styles.halo, flashStyle]}>
          <View style={[styles.face, styles.highlighted]}>
            <Icon name={icon} size={iconSize} color="onReward" />
          </View>
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.twoLineButton,
  },
  idle: {
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  correct: {
    borderWidth: 2,
    borderColor: colors.reward,
    backgroundColor: colors.rewardContainer,
  },
  wrong: {
    borderWidth: 2,
    borderColor: colors.error,
    backgroundColor: colors.errorContainer,
  },
  halo: {
    position: 'absolute',
    inset: -HALO_WIDTH,
    padding: HALO_WIDTH,
    borderRadius: radii.twoLineButton + HALO_WIDTH,
    backgroundColor: applyOpacity(colors.reward, 0.24),
  },
  highlighted: {backgroundColor: colors.reward},
}));
