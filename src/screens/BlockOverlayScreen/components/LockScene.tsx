import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Lock} from '../../../entities/Lock';
import {LockRing} from '../../../entities/Lock/ui';
import {createStyleHook, spacing, useLayout} from '../../../shared/ui';
import {Knight, Landscape} from '../../../shared/ui/art';
import {useMeasuredSize} from '../hooks/useMeasuredSize';
import {KnightEntrance} from './KnightEntrance';
import {CHIP_ROW_HEIGHT} from './SceneLayout';

const MAX_RING_SIZE = 312;
const MIN_RING_SIZE = 96;
/** Fractions of the ring's size. */
const STROKE_RATIO = 10 / MAX_RING_SIZE;
const PICTURE_RATIO = 0.86;
const KNIGHT_RATIO = 0.72;
const KNIGHT_BOTTOM_RATIO = 0.1;

/** The resting knight inside the countdown ring. Fills its parent. */
export function LockScene({lock}: {lock: Lock}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isWide} = useLayout();
  const {width, height, onLayout} = useMeasuredSize();
  const size = Math.floor(Math.min(MAX_RING_SIZE, width, height));
  const pictureSize = size * PICTURE_RATIO;
  const edges = isWide
    ? {top: insets.top, bottom: insets.bottom, left: insets.left}
    : {top: insets.top + CHIP_ROW_HEIGHT, bottom: 0, left: 0};

  return (
    <View onLayout={onLayout} style={[styles.scene, edges]}>
      {size >= MIN_RING_SIZE && (
        <KnightEntrance style={styles.ringFrame}>
          <LockRing lock={lock} size={size} strokeWidth={size * STROKE_RATIO} />
          <View
            style={[
              styles.picture,
              {
                width: pictureSize,
                height: pictureSize,
                paddingBottom: size * KNIGHT_BOTTOM_RATIO,
              },
            ]}>
            <Landscape hasStars />
            <Knight pose="rest" size={size * KNIGHT_RATIO} />
          </View>
        </KnightEntrance>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({radii}) => ({
  scene: {
    position: 'absolute',
    right: 0,
    margin: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ringFrame: {alignItems: 'center', justifyContent: 'center'},
  picture: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
}));
