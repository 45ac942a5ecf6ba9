/** Illustrations, scrims and celebrations look the same in both schemes. */
const artColors = {
  /** The top of the sky, and the scrim behind header text. */
  nightSky: '#171936',
  /** The radial glow behind the countdown and quests, and the top of an item tile. */
  nightGlow: '#2B2C63',
  /** The bottom of an item tile, and the middle of a celebration. */
  duskViolet: '#54408F',
  /** Celebration rays. */
  duskGlow: '#F6B58C',
  sparkle: '#FFE6A3',
  /** The riddle card. */
  parchment: '#F7F1E3',
  onParchment: '#1E2138',
  parchmentOutline: '#DCCBA0',
};

export const lightColors = {
  background: '#F7F1E3',
  surface: '#FFFDF7',
  surfaceVariant: '#EFE6D1',
  onSurface: '#1E2138',
  onSurfaceVariant: '#5C5A6B',
  outline: '#847C6C',
  outlineVariant: '#E6DCC5',
  primary: '#4459BE',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3E6FA',
  onPrimaryContainer: '#2A388F',
  reward: '#F2B84B',
  onReward: '#2A1C00',
  rewardContainer: '#FBEAC0',
  onRewardContainer: '#744C00',
  success: '#2A7F58',
  successContainer: '#DDF0E1',
  onSuccessContainer: '#1A5F41',
  error: '#BA3A35',
  onError: '#FFFFFF',
  errorContainer: '#FBE2DC',
  onErrorContainer: '#962823',
  curfew: '#6A4FC2',
  curfewContainer: '#EBE3FA',
  onCurfewContainer: '#4F369F',
  backdrop: '#0E0F24AD',
  onSuccess: '#FFFFFF',
  onCurfew: '#FFFFFF',
  ...artColors,
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

export const darkColors: Colors = {
  background: '#12141F',
  surface: '#1B1F30',
  surfaceVariant: '#262B42',
  onSurface: '#F6F0E1',
  onSurfaceVariant: '#AFB4CC',
  outline: '#7A81A1',
  outlineVariant: '#30364F',
  primary: '#A9B7FF',
  onPrimary: '#141B4B',
  primaryContainer: '#2D366B',
  onPrimaryContainer: '#DDE2FF',
  reward: '#F2B84B',
  onReward: '#2A1C00',
  rewardContainer: '#3A3020',
  onRewardContainer: '#F7CD7A',
  success: '#55B389',
  successContainer: '#1B3833',
  onSuccessContainer: '#8FDDB8',
  error: '#F0857E',
  onError: '#3B0B09',
  errorContainer: '#44232B',
  onErrorContainer: '#FFB4AD',
  curfew: '#B7A2FA',
  curfewContainer: '#322B5C',
  onCurfewContainer: '#D3C5FF',
  backdrop: '#0E0F24AD',
  onSuccess: '#06261A',
  onCurfew: '#21124F',
  ...artColors,
};

/** Returns `hexColor` (#RRGGBB) with `opacity` (0 to 1) as its alpha channel. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
