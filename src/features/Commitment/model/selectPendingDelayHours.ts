import {
  selectPendingChange,
  type PendingChangeState,
} from '../../../entities/PendingChange';
import type {CommitmentDelayHours} from '../../../entities/Settings';

/** The shorter delay that is waiting to apply, or null. */
export function selectPendingDelayHours(
  state: PendingChangeState,
): CommitmentDelayHours | null {
  const change = selectPendingChange(state, 'delayShorten');
  return change?.kind === 'delayShorten' ? change.payload.delayHours : null;
}
