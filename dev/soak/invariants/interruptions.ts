import type {DeviceState} from '../../device';
import type {Action} from '../day';

/** Whether the engine cannot read events promptly now, or will not at its next attempt. */
export function isEngineImpaired(state: DeviceState): boolean {
  const {faults} = state;
  return (
    state.processId === null ||
    !state.permissions.usage ||
    faults.failingQueryCount > 0 ||
    faults.delayedQueryCount > 0 ||
    faults.failingReadCount > 0 ||
    faults.failingCallCount > 0
  );
}

export function isProcessEnd({action}: Action): boolean {
  return action === 'killProcess' || action === 'restartDevice';
}

/**
 * Whether `action` leaves recorded events under a clock that the engine cannot work out. A reboot
 * without automatic time does so if the clock is also set before the engine can read and write.
 */
export function isUnshiftedClockChange(
  action: Action,
  state: DeviceState,
): boolean {
  const {clock, faults, isLocked} = state;
  const isUnobserved =
    !clock.isAutomaticTime &&
    (isLocked || isEngineImpaired(state) || isStorageImpaired(state));
  switch (action.action) {
    case 'restartDevice':
      return action.shiftMs !== 0 || isUnobserved;
    case 'shiftClock':
      return (
        faults.keepsHistoryUnshifted || (isUnobserved && clock.bootCount > 1)
      );
    default:
      return false;
  }
}

/** Whether a write can be missing from storage at this moment. */
export function isStorageImpaired({faults}: DeviceState): boolean {
  return (
    faults.failingWriteCount > 0 ||
    faults.failingCallCount > 0 ||
    faults.writeDelayMs > 0
  );
}
