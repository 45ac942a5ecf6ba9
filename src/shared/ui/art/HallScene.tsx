import {memo, useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {motion} from '../theme';
import {HallPicture, type HallPictureProps} from './HallPicture';

interface FadingPictureProps extends HallPictureProps {
  isFadingIn: boolean;
  onFadeEnd: (stageCount: number) => void;
}

function FadingPicture({
  isFadingIn,
  onFadeEnd,
  ...picture
}: FadingPictureProps): ReactElement {
  const {stageCount} = picture;
  const opacity = useSharedValue(isFadingIn ? 0 : 1);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    if (isFadingIn) {
      opacity.set(
        withTiming(1, {duration: motion.durationMs.extraLong}, isFinished => {
          if (isFinished) {
            scheduleOnRN(onFadeEnd, stageCount);
          }
        }),
      );
    }
  }, [isFadingIn, onFadeEnd, opacity, stageCount]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.picture, fadeStyle]}>
      <HallPicture {...picture} />
    </Animated.View>
  );
}

/** The hall as restored so far. Fills its parent, and fades to the new picture when `stageCount` changes. */
export const HallScene = memo(
  ({stageCount, ...figures}: HallPictureProps): ReactElement => {
    const [settledStageCount, setSettledStageCount] = useState(stageCount);
    // Whole pictures are cross-faded, because stage 1 also removes the rubble.
    const visibleStageCounts =
      stageCount === settledStageCount
        ? [stageCount]
        : [settledStageCount, stageCount];

    return (
      <>
        {visibleStageCounts.map(count => (
          <FadingPicture
            key={count}
            {...figures}
            stageCount={count}
            isFadingIn={count !== settledStageCount}
            onFadeEnd={setSettledStageCount}
          />
        ))}
      </>
    );
  },
);

const styles = StyleSheet.create({
  picture: {pointerEvents: 'none'},
});
