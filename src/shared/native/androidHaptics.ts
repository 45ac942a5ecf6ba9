import {trigger} from 'react-native-haptic-feedback';
import type {HapticFeedback, Haptics} from '../device';

const EFFECT_NAMES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const satisfies Record<HapticFeedback, string>;

export function createAndroidHaptics(): Haptics {
  return {triggerFeedback: feedback => trigger(EFFECT_NAMES[feedback])};
}
