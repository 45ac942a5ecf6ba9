import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from './styles';

/** The scrim is opaque before the title reaches the status bar. */
const FADE_DISTANCE = 12;

interface ScrimScroll {
  scrimOpacity: SharedValue<number>;
  handleScroll: ScrollHandlerProcessed;
}

export function useScrimScroll(): ScrimScroll {
  const scrimOpacity = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({contentOffset}) => {
    scrimOpacity.set(Math.min(1, Math.max(0, contentOffset.y / FADE_DISTANCE)));
  });
  return {scrimOpacity, handleScroll};
}

/** Sets light status bar icons, and keeps them on a dark ground while content scrolls under them. */
export function StatusBarScrim({
  opacity,
}: {
  opacity: SharedValue<number>;
}): ReactElement {
  const styles = useStyles();
  const frame = {height: useSafeAreaInsets().top};
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <>
      <StatusBar barStyle="light-content" />
      <Animated.View style={[styles.statusBarScrim, frame, fadeStyle]} />
    </>
  );
}
