import type {WatchedApp, WatchedApps} from '../../entities/WatchedApp';
import {getDate} from '../../shared/lib/time';
import type {EngineState} from '../engineState';
import {isUsageKey} from './recordGroups';

/** The next listing of the installed apps replaces the label and the icon. */
function recreateWatchedApp(state: EngineState, appId: string): WatchedApp {
  const usedDates = Object.entries(state.dailyUsage)
    .filter(([, day]) => appId in day.usedMsByApp)
    .map(([date]) => date);
  return {
    id: appId,
    label: appId,
    iconUri: null,
    isInstalled: true,
    addedAt: state.checkpoint.settledAt,
    addedDate: usedDates.sort()[0] ?? getDate(state.checkpoint.wallMs),
    removedAt: null,
    needsBackfill: false,
  };
}

/** An unwatch removes an app's rule, sitting and locks, so an app that has one is watched. */
function restoreWatchedApps(state: EngineState): WatchedApps {
  const watchedApps = {...state.watchedApps};
  for (const appId of [
    ...Object.keys(state.rules),
    ...Object.keys(state.sittings),
    ...state.locks.map(lock => lock.appId),
  ]) {
    watchedApps[appId] ??= recreateWatchedApp(state, appId);
  }
  return watchedApps;
}

function requestBackfill(watchedApps: WatchedApps): WatchedApps {
  return Object.fromEntries(
    Object.values(watchedApps).map(app => [
      app.id,
      {...app, needsBackfill: app.removedAt === null},
    ]),
  );
}

/** Reports `unreadableKeys`, and rebuilds from the other groups what was lost with them. */
export function repairState(
  state: EngineState,
  unreadableKeys: readonly string[],
): EngineState {
  if (unreadableKeys.length === 0) {
    return state;
  }
  const watchedApps = restoreWatchedApps(state);
  return {
    ...state,
    unreadableKeys: [...new Set([...state.unreadableKeys, ...unreadableKeys])],
    // Nothing is stored before the end of onboarding.
    settings: {...state.settings, onboardingDone: true},
    watchedApps: unreadableKeys.some(isUsageKey)
      ? requestBackfill(watchedApps)
      : watchedApps,
  };
}
