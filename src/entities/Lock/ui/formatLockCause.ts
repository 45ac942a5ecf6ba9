import {i18n} from '../../../shared/config/i18n';
import {formatDuration} from '../../../shared/lib/time';
import type {Lock} from '../model/lock';

type LockCause =
  | 'manual'
  | 'chosen'
  | 'refused'
  | 'failed'
  | 'leftUnanswered'
  | 'leftUnchosen';

function getLockCause({reason, trigger, chosenBy}: Lock): LockCause {
  if (reason === 'manual') {
    return 'manual';
  }
  if (trigger === 'left') {
    return chosenBy === 'knight' ? 'leftUnanswered' : 'leftUnchosen';
  }
  return trigger;
}

export function formatLockDuration({startsAt, endsAt}: Lock): string {
  return formatDuration(Math.round(endsAt - startsAt));
}

/** Says who chose the lock's duration, and why. */
export function formatLockCause(lock: Lock): string {
  return i18n.t(`overlay.locked.causes.${getLockCause(lock)}`, {
    duration: formatLockDuration(lock),
  });
}
