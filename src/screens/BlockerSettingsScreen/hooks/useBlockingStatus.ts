import {useCallback, useContext, useSyncExternalStore} from 'react';
import {selectHasAllPermissions} from '../../../entities/Permission';
import {ScreenVisibilityContext} from '../../../entities/Time/ui';
import {selectWatchedApps} from '../../../entities/WatchedApp';
import {useAppSelector, useDevice} from '../../../shared/hooks';
import {SECOND_MS} from '../../../shared/lib/time';

export type BlockingStatus =
  'running' | 'missingPermission' | 'noApps' | 'serviceStopped';

/** The service starts and stops without a signal, so it is polled while the tab is visible. */
function useIsMonitoring(): boolean {
  const {scheduler, usageSource} = useDevice();
  const isVisible = useContext(ScreenVisibilityContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      if (!isVisible) {
        return () => {};
      }
      const intervalId = setInterval(onChange, SECOND_MS);
      // This signals when the main activity resumes.
      const unsubscribe = usageSource.subscribe(onChange);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
    [isVisible, usageSource],
  );
  return useSyncExternalStore(subscribe, () => scheduler.isMonitoring());
}

export function useBlockingStatus(): BlockingStatus {
  const hasPermissions = useAppSelector(selectHasAllPermissions);
  const hasApps = useAppSelector(state => selectWatchedApps(state).length > 0);
  const isMonitoring = useIsMonitoring();
  if (!hasPermissions) {
    return 'missingPermission';
  }
  if (!hasApps) {
    return 'noApps';
  }
  return isMonitoring ? 'running' : 'serviceStopped';
}
