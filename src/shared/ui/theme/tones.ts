import type {ColorToken} from './colors';

export type Tone =
  'primary' | 'success' | 'error' | 'reward' | 'curfew' | 'neutral';

interface ToneTokens {
  accent: ColorToken;
  onAccent: ColorToken;
  container: ColorToken;
  onContainer: ColorToken;
}

export const tones: Record<Tone, ToneTokens> = {
  primary: {
    accent: 'primary',
    onAccent: 'onPrimary',
    container: 'primaryContainer',
    onContainer: 'onPrimaryContainer',
  },
  success: {
    accent: 'success',
    onAccent: 'onSuccess',
    container: 'successContainer',
    onContainer: 'onSuccessContainer',
  },
  error: {
    accent: 'error',
    onAccent: 'onError',
    container: 'errorContainer',
    onContainer: 'onErrorContainer',
  },
  reward: {
    accent: 'reward',
    onAccent: 'onReward',
    container: 'rewardContainer',
    onContainer: 'onRewardContainer',
  },
  curfew: {
    accent: 'curfew',
    onAccent: 'onCurfew',
    container: 'curfewContainer',
    onContainer: 'onCurfewContainer',
  },
  neutral: {
    accent: 'onSurfaceVariant',
    onAccent: 'surface',
    container: 'surfaceVariant',
    onContainer: 'onSurfaceVariant',
  },
};
