import {FadeIn} from 'react-native-reanimated';
import {motion} from '../../../shared/ui';

const TEXT_DELAY_MS = 250;

export const backdropEntrance = FadeIn.duration(motion.durationMs.medium);
export const textEntrance = FadeIn.duration(motion.durationMs.medium).delay(
  TEXT_DELAY_MS,
);
