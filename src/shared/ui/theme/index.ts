export {
  applyOpacity,
  darkColors,
  lightColors,
  type ColorToken,
  type Colors,
} from './colors';
export {createStyleHook} from './createStyleHook';
export {motion} from './motion';
export {radii} from './radii';
export {MIN_TOUCH_TARGET, spacing} from './spacing';
export {DarkTheme, ThemeProvider} from './ThemeProvider';
export type {AppTheme} from './themes';
export {tones, type Tone} from './tones';
export {typography, type TextVariant} from './typography';
export {useAppTheme} from './useAppTheme';
