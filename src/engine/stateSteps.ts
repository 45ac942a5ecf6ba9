import {dropEndedBlock} from '../entities/Block';
import {restartPendingChanges} from '../entities/PendingChange';
import {
  selectHasAllPermissions,
  type Permissions,
} from '../entities/Permission';
import {
  advanceCheckpoint,
  createCheckpoint,
  getCurrentTime,
  isClockBehindAfterReboot,
} from '../entities/Time';
import type {Clock} from '../shared/device';
import {INITIAL_STATE, type EngineState} from './engineState';

/**
 * Starts the elapsed timeline when storage holds no checkpoint. If other records survived, it
 * resumes at the latest time that they name, so that no lock or wait ends early.
 */
export function ensureCheckpoint(
  state: EngineState,
  clock: Clock,
): EngineState {
  if (state.checkpoint !== INITIAL_STATE.checkpoint) {
    return state;
  }
  const latestAt = Math.max(
    0,
    ...Object.values(state.watchedApps).map(
      app => app.removedAt ?? app.addedAt,
    ),
    ...Object.values(state.sittings).map(sitting => sitting.lastForegroundAt),
    ...Object.values(state.dailyUsage).map(day => day.updatedAt),
    ...state.locks.map(lock => lock.startsAt),
    ...state.pendingChanges.map(change => change.createdAt),
  );
  return {...state, checkpoint: createCheckpoint(clock.readClock(), latestAt)};
}

export function advanceTime(state: EngineState, clock: Clock): EngineState {
  const reading = clock.readClock();
  const nextState = {
    ...state,
    time: getCurrentTime(state, reading, clock),
    checkpoint: advanceCheckpoint(state.checkpoint, reading),
  };
  return isClockBehindAfterReboot(state.checkpoint, reading)
    ? restartPendingChanges(nextState)
    : nextState;
}

export function dropEndedBlocks(state: EngineState): EngineState {
  return Object.keys(state.sittings).reduce(
    (nextState, appId) =>
      dropEndedBlock(nextState, appId, state.time.localTime),
    state,
  );
}

export function updatePermissions(
  state: EngineState,
  permissions: Permissions,
): EngineState {
  const isUnchanged =
    permissions.usage === state.permissions.usage &&
    permissions.overlay === state.permissions.overlay;
  const isArmed =
    state.settings.onboardingDone && selectHasAllPermissions({permissions});
  return {
    ...state,
    permissions: isUnchanged ? state.permissions : permissions,
    notice: isArmed === state.notice.isArmed ? state.notice : {isArmed},
  };
}

/** The state of a fresh install, on the same timeline. */
export function clearRecords({
  checkpoint,
  time,
  permissions,
  loadStatus,
}: EngineState): EngineState {
  return {...INITIAL_STATE, checkpoint, time, permissions, loadStatus};
}
