import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {DisplayContext, type Display} from './DisplayContext';
import {useKeyboardReset} from './useKeyboardReset';

/** Supplies the frame, insets, colour scheme and font scale from the system. */
export function PhoneDisplayProvider({
  children,
}: PropsWithChildren): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const {fontScale} = useWindowDimensions();
  const display = useMemo<Display>(
    () => ({colorScheme, fontScale}),
    [colorScheme, fontScale],
  );
  useKeyboardReset();

  return (
    <SafeAreaProvider>
      <DisplayContext value={display}>{children}</DisplayContext>
    </SafeAreaProvider>
  );
}
