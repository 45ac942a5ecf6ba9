import {createSelector} from '@reduxjs/toolkit';
import {z} from 'zod/v3';
import type {LaunchableApp} from '../../../shared/device';
import {createRecordSlice} from '../../../shared/lib/recordSlice';
import type {Interval} from '../../../shared/lib/time';
import type {CurrentTime} from '../../Time';

const watchedAppSchema = z.object({
  /** The package name. Other records refer to it as `appId`. */
  id: z.string(),
  label: z.string(),
  iconUri: z.string().nullable(),
  isInstalled: z.boolean(),
  addedAt: z.number(),
  addedDate: z.string(),
  /** When an unwatch took effect. Null while the app is watched. */
  removedAt: z.number().nullable(),
  /** The use since midnight is still to be read from the event history. */
  needsBackfill: z.boolean(),
});

export const watchedAppsSchema = z.record(watchedAppSchema);

export type WatchedApp = z.infer<typeof watchedAppSchema>;
export type WatchedApps = Record<string, WatchedApp>;

interface WatchedAppState {
  watchedApps: WatchedApps;
}

export const watchedAppsSlice = createRecordSlice<WatchedApps, 'watchedApps'>(
  'watchedApps',
  {},
);

export function createWatchedApp(
  app: LaunchableApp,
  time: CurrentTime,
): WatchedApp {
  return {
    id: app.packageName,
    label: app.label,
    iconUri: app.iconUri,
    isInstalled: true,
    addedAt: time.nowAt,
    addedDate: time.date,
    removedAt: null,
    needsBackfill: true,
  };
}

export function getWatchPeriod(app: WatchedApp): Interval {
  return {start: app.addedAt, end: app.removedAt ?? Infinity};
}

export function selectIsWatched(
  state: WatchedAppState,
  appId: string,
): boolean {
  return state.watchedApps[appId]?.removedAt === null;
}

/** The apps that are watched now, in the order in which they were first added. */
export const selectWatchedApps = createSelector(
  [(state: WatchedAppState) => state.watchedApps],
  watchedApps =>
    Object.values(watchedApps).filter(app => app.removedAt === null),
);
