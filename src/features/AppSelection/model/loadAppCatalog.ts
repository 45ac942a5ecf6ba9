import {readUsageTotals, type EngineThunk} from '../../../engine';
import type {LaunchableApp} from '../../../shared/device';
import {DAY_MS} from '../../../shared/lib/time';
import type {UsageTotals} from './pickerEntries';
import {loadInstalledApps} from './watchApps';

const USAGE_PERIOD_MS = 7 * DAY_MS;
/** How long the loaded list waits for the usage totals. */
const USAGE_TIMEOUT_MS = 600;

export interface AppCatalog {
  apps: LaunchableApp[];
  /** Null when the totals could not be read within the timeout. */
  usageTotals: UsageTotals | null;
  /** The same query with no timeout. Resolves with null if it fails. */
  usageQuery: Promise<UsageTotals | null>;
}

/** Rejects only when the apps cannot be listed: the picker also works with no usage access. */
export function loadAppCatalog(): EngineThunk<Promise<AppCatalog>> {
  return async (dispatch, _getState, {device}) => {
    const usageQuery = readUsageTotals(device, USAGE_PERIOD_MS).catch(
      () => null,
    );
    const apps = await dispatch(loadInstalledApps());
    const usageTotals = await new Promise<UsageTotals | null>(resolve => {
      const timerId = device.scheduler.scheduleTimer(USAGE_TIMEOUT_MS, () =>
        resolve(null),
      );
      usageQuery
        .then(resolve)
        .finally(() => device.scheduler.cancelTimer(timerId));
    });
    return {apps, usageTotals, usageQuery};
  };
}
