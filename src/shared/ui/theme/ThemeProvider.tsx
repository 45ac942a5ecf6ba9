import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {
  PaperProvider,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {useDisplay, type ColorScheme} from '../display';
import {themes} from './themes';

function ColorSchemeProvider({
  colorScheme,
  children,
}: PropsWithChildren<{colorScheme: ColorScheme}>): ReactElement {
  // PaperProvider ignores "remove animations" once it is given a theme.
  const scale = useReducedMotion() ? 0 : 1;
  const theme = useMemo(
    () => ({...themes[colorScheme], animation: {scale}}),
    [colorScheme, scale],
  );
  return <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>;
}

/** Follows the display's colour scheme and hosts portals. Portal content sees only the providers above this one. */
export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const {colorScheme} = useDisplay();
  return (
    <PaperProvider theme={themes[colorScheme]}>
      <ColorSchemeProvider colorScheme={colorScheme}>
        {children}
      </ColorSchemeProvider>
    </PaperProvider>
  );
}

/** Forces the dark tokens on its children, including those rendered through a portal. */
export function DarkTheme({children}: PropsWithChildren): ReactElement {
  return (
    <ColorSchemeProvider colorScheme="dark">{children}</ColorSchemeProvider>
  );
}
