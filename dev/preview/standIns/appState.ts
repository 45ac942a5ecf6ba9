import {AppState, type AppStateStatus} from 'react-native';
import {Observable} from '../observable';

/** "active" while an activity of ours is in front of the simulated phone. */
export const appStateStatus = new Observable<AppStateStatus>('active');

export function installAppState(): void {
  Object.defineProperty(AppState, 'currentState', {
    get: appStateStatus.getValue,
  });
  AppState.addEventListener = (eventName, listener) => ({
    remove: appStateStatus.subscribe(() => {
      if (eventName === 'change') {
        listener(appStateStatus.getValue());
      }
    }),
  });
}
