import {
  Easing,
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
} from 'react-native-reanimated';
import {motion} from '../../theme';

const {short, medium, long} = motion.durationMs;

export const fadeIn = FadeIn.duration(medium);
export const fadeOut = FadeOut.duration(short);
export const slideIn = SlideInDown.duration(long).easing(
  Easing.bezier(0.2, 0, 0, 1),
);
export const slideOut = SlideOutDown.duration(medium);
