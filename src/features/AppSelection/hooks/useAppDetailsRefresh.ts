import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAppDispatch, useAppStore} from '../../../shared/hooks';
import {selectWatchedApps} from '../../../entities/WatchedApp';
import {loadInstalledApps} from '../model';

/** Updates the watched apps' labels, icons and install state on mount and on each return to the app. */
export function useAppDetailsRefresh(): void {
  const dispatch = useAppDispatch();
  const store = useAppStore();

  useEffect(() => {
    const refreshAppDetails = (): void => {
      const state = store.getState();
      // The overlay activity also makes AppState active, and a block must not compete with this work.
      if (state.overlay.appId === null && selectWatchedApps(state).length > 0) {
        // After a failure the stored details stay until the next return.
        dispatch(loadInstalledApps()).catch(() => undefined);
      }
    };
    refreshAppDetails();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshAppDetails();
      }
    });
    return () => subscription.remove();
  }, [dispatch, store]);
}
