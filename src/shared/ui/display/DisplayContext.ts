import {createContext, useContext} from 'react';

export type ColorScheme = 'light' | 'dark';

export interface Display {
  colorScheme: ColorScheme;
  /** The system font scale; 1 is 100%. The platform applies it to text, so use it for layout only. */
  fontScale: number;
}

export const DisplayContext = createContext<Display>({
  colorScheme: 'light',
  fontScale: 1,
});

export function useDisplay(): Display {
  return useContext(DisplayContext);
}
