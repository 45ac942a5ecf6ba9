import type {ColorToken} from '../theme';

export type ButtonVariant =
  | 'primary'
  | 'tonal'
  | 'neutral'
  | 'reward'
  | 'danger'
  | 'text'
  | 'dangerText'
  | 'neutralText';

interface ButtonColors {
  background?: ColorToken;
  foreground: ColorToken;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  tonal: {background: 'primaryContainer', foreground: 'onPrimaryContainer'},
  neutral: {background: 'surfaceVariant', foreground: 'onSurface'},
  reward: {background: 'reward', foreground: 'onReward'},
  danger: {background: 'error', foreground: 'onError'},
  text: {foreground: 'primary'},
  dangerText: {foreground: 'error'},
  neutralText: {foreground: 'onSurface'},
};

export function getButtonColors(
  variant: ButtonVariant,
  isDisabled: boolean,
): ButtonColors {
  const colors = VARIANT_COLORS[variant];
  return isDisabled
    ? {
        background: colors.background && 'surfaceVariant',
        foreground: 'onSurfaceVariant',
      }
    : colors;
}
