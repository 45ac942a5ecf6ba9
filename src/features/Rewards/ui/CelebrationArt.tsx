import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type {KeepItem} from '../../../entities/KeepItem';
import {motion} from '../../../shared/ui';
import {ItemArt} from '../../../shared/ui/art';
import {RestoredHall} from './RestoredHall';
import {Sparkles} from './Sparkles';
import {Sunburst} from './Sunburst';

const INITIAL_SCALE = 0.4;
const RAYS_FADE_DURATION_MS = 400;
/** Both relative to `size`. */
const ITEM_SIZE_RATIO = 0.76;
const SUNBURST_SIZE_RATIO = 2.6;
/** The rays are drawn small and scaled up, because Android allocates a bitmap of an Svg's full size. */
const SUNBURST_SCALE = 2;

interface CelebrationArtProps {
  item: KeepItem;
  /** The side of the square, in dp. The rays extend beyond it. */
  size: number;
}

export function CelebrationArt({
  item,
  size,
}: CelebrationArtProps): ReactElement {
  const scale = useSharedValue(INITIAL_SCALE);
  const raysOpacity = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  const raysStyle = useAnimatedStyle(() => ({opacity: raysOpacity.get()}));
  const square = {width: size, height: size};

  useEffect(() => {
    scale.set(withSpring(1, motion.springs.purchase));
    raysOpacity.set(withTiming(1, {duration: RAYS_FADE_DURATION_MS}));
  }, [raysOpacity, scale]);

  return (
    <View aria-hidden style={[styles.centered, styles.art, square]}>
      <Animated.View style={[styles.rays, raysStyle]}>
        <Sunburst size={(size * SUNBURST_SIZE_RATIO) / SUNBURST_SCALE} />
      </Animated.View>
      <Animated.View style={[styles.centered, square, scaleStyle]}>
        {item.section === 'hall' ? (
          <RestoredHall stage={item.stage} />
        ) : (
          <>
            <Sparkles />
            <ItemArt itemId={item.id} size={size * ITEM_SIZE_RATIO} />
          </>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  art: {pointerEvents: 'none'},
  centered: {alignItems: 'center', justifyContent: 'center'},
  rays: {position: 'absolute', transform: [{scale: SUNBURST_SCALE}]},
});
