import {StyleSheet} from 'react-native';
import type {AppTheme} from './themes';
import {useAppTheme} from './useAppTheme';

/** Returns a hook that gives the styles for the current theme. They are built once per colour scheme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const cache: {light?: Styles; dark?: Styles} = {};

  return function useStyles(): Styles {
    const theme = useAppTheme();
    const colorScheme = theme.dark ? 'dark' : 'light';
    return (cache[colorScheme] ??= StyleSheet.create(createStyles(theme)));
  };
}
