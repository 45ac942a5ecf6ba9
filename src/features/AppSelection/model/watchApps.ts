import type {EngineState, EngineThunk} from '../../../engine';
import {
  createWatchedApp,
  selectIsWatched,
  selectWatchedApps,
} from '../../../entities/WatchedApp';
import type {LaunchableApp} from '../../../shared/device';

/** Starts watching `apps`, with no limits. An app that is watched already stays as it is. */
export function watchApps(apps: readonly LaunchableApp[]): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEdit(state => {
      const newEntries = apps
        .filter(app => !selectIsWatched(state, app.packageName))
        .map(
          app => [app.packageName, createWatchedApp(app, state.time)] as const,
        );
      return newEntries.length === 0
        ? state
        : {
            ...state,
            watchedApps: {
              ...state.watchedApps,
              ...Object.fromEntries(newEntries),
            },
          };
    });
}

function updateAppDetails(
  state: EngineState,
  installedApps: readonly LaunchableApp[],
): EngineState {
  const installedAppsById = new Map(
    installedApps.map(app => [app.packageName, app]),
  );
  let {watchedApps} = state;
  for (const app of selectWatchedApps(state)) {
    const installedApp = installedAppsById.get(app.id);
    const {label, iconUri} = installedApp ?? app;
    const isInstalled = installedApp !== undefined;
    if (
      label !== app.label ||
      iconUri !== app.iconUri ||
      isInstalled !== app.isInstalled
    ) {
      watchedApps = {
        ...watchedApps,
        [app.id]: {...app, label, iconUri, isInstalled},
      };
    }
  }
  return watchedApps === state.watchedApps ? state : {...state, watchedApps};
}

/** Lists the installed apps, and updates the label, icon and install state of the watched ones. */
export function loadInstalledApps(): EngineThunk<Promise<LaunchableApp[]>> {
  return async (_dispatch, _getState, engine) => {
    const installedApps = await engine.device.usageSource.listLaunchableApps();
    await engine.runEnforcement(state =>
      updateAppDetails(state, installedApps),
    );
    return installedApps;
  };
}
