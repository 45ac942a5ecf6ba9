import {createContext, useContext, useEffect} from 'react';
import type {StatusBarProps} from 'react-native';
import {Observable} from '../observable';

/** The props of one activity's mounted `StatusBar` elements. The last one wins. */
export type StatusBarStack = Observable<StatusBarProps[]>;

export const StatusBarStackContext = createContext<StatusBarStack>(
  new Observable<StatusBarProps[]>([]),
);

function StatusBar({barStyle}: StatusBarProps): null {
  const stack = useContext(StatusBarStackContext);
  useEffect(() => {
    const entry = {barStyle};
    stack.setValue([...stack.getValue(), entry]);
    return () =>
      stack.setValue(stack.getValue().filter(other => other !== entry));
  }, [barStyle, stack]);
  return null;
}

/** react-native-web's `StatusBar` is an empty function, so its export is replaced. */
export function installStatusBar(): void {
  const statusBarModule = require('react-native-web/dist/exports/StatusBar');
  statusBarModule.default = Object.assign(StatusBar, statusBarModule.default);
}
