import {combineSlices} from '@reduxjs/toolkit';
import {overlaySlice} from '../entities/Block';
import {dailyUsageSlice} from '../entities/DailyUsage';
import {inventorySlice} from '../entities/KeepItem';
import {locksSlice} from '../entities/Lock';
import {pendingChangesSlice} from '../entities/PendingChange';
import {noticeSlice, permissionsSlice} from '../entities/Permission';
import {askedRiddleIdsSlice, questAttemptsSlice} from '../entities/Quest';
import {rulesSlice} from '../entities/Rule';
import {settingsSlice} from '../entities/Settings';
import {closedSittingsSlice, sittingsSlice} from '../entities/Sitting';
import {loadStatusSlice, unreadableKeysSlice} from '../entities/StorageStatus';
import {checkpointSlice, timeSlice} from '../entities/Time';
import {walletSlice} from '../entities/Wallet';
import {watchedAppsSlice} from '../entities/WatchedApp';

export const engineReducer = combineSlices(
  askedRiddleIdsSlice,
  checkpointSlice,
  closedSittingsSlice,
  dailyUsageSlice,
  inventorySlice,
  loadStatusSlice,
  locksSlice,
  noticeSlice,
  overlaySlice,
  pendingChangesSlice,
  permissionsSlice,
  questAttemptsSlice,
  rulesSlice,
  settingsSlice,
  sittingsSlice,
  timeSlice,
  unreadableKeysSlice,
  walletSlice,
  watchedAppsSlice,
);

export type EngineState = ReturnType<typeof engineReducer>;

export const INITIAL_STATE: EngineState = engineReducer(undefined, {
  type: 'engine/created',
});

export function getChangedSlices(
  previous: EngineState,
  next: EngineState,
): Partial<EngineState> {
  return Object.fromEntries(
    Object.entries(next).filter(
      ([name, slice]) => slice !== previous[name as keyof EngineState],
    ),
  );
}
