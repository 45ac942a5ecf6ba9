import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EquippedKnight} from '../../../entities/KeepItem/ui';
import {radii, spacing, useLayout} from '../../../shared/ui';
import {
  GateBackdrop,
  Knight,
  KNIGHT_FEET_RATIO,
  type KnightPose,
} from '../../../shared/ui/art';
import {useMeasuredSize} from '../hooks/useMeasuredSize';
import {backdropEntrance} from '../lib/transitions';
import {KnightEntrance} from './KnightEntrance';

const MAX_KNIGHT_SIZE = 320;
const MIN_KNIGHT_SIZE = 96;
const MAX_WIDTH_RATIO = 0.82;
const CROPPED_WIDTH_RATIO = 0.68;
/** From the top of the knight to his shoulders, as a fraction of his size. */
const HEAD_RATIO = 0.56;
const FLOOR_HEIGHT = 40;

interface GateSceneProps {
  pose: KnightPose;
  /** From the status bar to the knight, in dp. */
  topClearance?: number;
  /** A panel overlaps the bottom edge. In a short scene it crops the knight, who shrinks only to keep his head in view. */
  isCropped?: boolean;
}

/** The knight at the gate. Fills its parent, and leaves the knight out when he would be too small. */
export function GateScene({
  pose,
  topClearance = spacing.xl,
  isCropped = false,
}: GateSceneProps): ReactElement {
  const insets = useSafeAreaInsets();
  const {isWide} = useLayout();
  const {width, height, onLayout} = useMeasuredSize();

  const minTop = insets.top + topClearance;
  const floorY = height - (isWide ? spacing.xl : FLOOR_HEIGHT);
  const fittingSize = isCropped
    ? Math.min(
        width * CROPPED_WIDTH_RATIO,
        (height - radii.panel - minTop) / HEAD_RATIO,
      )
    : Math.min(width * MAX_WIDTH_RATIO, (floorY - minTop) / KNIGHT_FEET_RATIO);
  const size = Math.min(MAX_KNIGHT_SIZE, fittingSize);
  const top = Math.max(minTop, floorY - size * KNIGHT_FEET_RATIO);

  return (
    <View onLayout={onLayout} style={styles.scene}>
      <Animated.View
        entering={backdropEntrance}
        style={StyleSheet.absoluteFill}>
        <GateBackdrop
          feetY={top + size * KNIGHT_FEET_RATIO}
          hasRightFade={isWide}
        />
      </Animated.View>
      {size >= MIN_KNIGHT_SIZE && (
        <KnightEntrance style={[styles.knight, {top}]}>
          {pose === 'guard' ? (
            <EquippedKnight size={size} />
          ) : (
            <Knight pose={pose} size={size} />
          )}
        </KnightEntrance>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {position: 'absolute', inset: 0, overflow: 'hidden'},
  knight: {position: 'absolute', left: 0, right: 0, alignItems: 'center'},
});
