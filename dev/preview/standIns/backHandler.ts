import {BackHandler} from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Newest first, the order in which Android calls them. */
let listeners: BackListener[] = [];

/** Returns whether a listener handled the press. */
export function emitBackPress(): boolean {
  const event = {type: 'hardwareBackPress', timeStamp: Date.now()};
  return listeners.some(listener => listener(event));
}

export function installBackHandler(): void {
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners = [listener, ...listeners];
    return {
      remove: () => {
        listeners = listeners.filter(other => other !== listener);
      },
    };
  };
}
