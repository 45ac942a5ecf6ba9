import type {Emitter} from 'mitt';
import {selectHasAllPermissions, type Permission} from '../entities/Permission';
import type {EngineState} from './engineState';

export type EngineEvents = {
  /** The overlay appeared over the app with this id. */
  appBlocked: string;
  /** The user's own action locked an app. */
  lockCreated: undefined;
  permissionLost: Permission;
  permissionsRestored: undefined;
  dataErased: undefined;
  saveFailed: undefined;
  /** A run, a device call or a listener threw. The engine runs again 5 s later. */
  runFailed: unknown;
};

export function emitStateEvents(
  events: Emitter<EngineEvents>,
  previous: EngineState,
  next: EngineState,
): void {
  if (
    previous.notice.isArmed &&
    !next.notice.isArmed &&
    !selectHasAllPermissions(next)
  ) {
    events.emit('permissionLost', next.permissions.usage ? 'overlay' : 'usage');
  }
  if (!previous.notice.isArmed && next.notice.isArmed) {
    events.emit('permissionsRestored');
  }
  // Only an erase empties the list: every other change stays in it as history.
  if (previous.pendingChanges.length > 0 && next.pendingChanges.length === 0) {
    events.emit('dataErased');
  }
  // These two come last: a listener that throws ends the function, and they matter least.
  if (next.overlay.appId !== null && previous.overlay.appId === null) {
    events.emit('appBlocked', next.overlay.appId);
  }
  const latestLock = next.locks[next.locks.length - 1];
  if (
    latestLock?.startsAt === next.time.nowAt &&
    !previous.locks.includes(latestLock)
  ) {
    events.emit('lockCreated');
  }
}
