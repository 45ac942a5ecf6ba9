import {
  MD3DarkTheme,
  MD3LightTheme,
  configureFonts,
  type MD3Theme,
} from 'react-native-paper';
import {darkColors, lightColors, type Colors} from './colors';
import {radii} from './radii';
import {spacing} from './spacing';
import {typography} from './typography';

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Colors;
  spacing: typeof spacing;
  radii: typeof radii;
  typography: typeof typography;
}

// The Paper components in use draw only the body and label variants, so one family serves.
const paperFonts = configureFonts({
  config: {fontFamily: typography.bodyLarge.fontFamily, letterSpacing: 0},
});

function createTheme(
  paperTheme: MD3Theme,
  colors: Colors,
  inverseColors: Colors,
): AppTheme {
  return {
    ...paperTheme,
    fonts: paperFonts,
    colors: {
      ...paperTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.onSurfaceVariant,
      inverseSurface: inverseColors.surfaceVariant,
      inverseOnSurface: inverseColors.onSurface,
      inversePrimary: inverseColors.primary,
    },
    spacing,
    radii,
    typography,
  };
}

export const themes = {
  light: createTheme(MD3LightTheme, lightColors, darkColors),
  dark: createTheme(MD3DarkTheme, darkColors, lightColors),
};
