import {pruneFinished} from '../../../shared/lib/collections';
import {HOUR_MS} from '../../../shared/lib/time';
import {
  selectPendingChanges,
  type ChangeRequest,
  type PendingChange,
  type PendingChangeState,
} from './pendingChange';

const MAX_FINISHED_CHANGE_COUNT = 50;

export function selectCommitmentDelayMs(state: PendingChangeState): number {
  return state.settings.commitmentDelayHours * HOUR_MS;
}

/** Queues `request` under the delay in force. */
export function queueChange<State extends PendingChangeState>(
  state: State,
  request: ChangeRequest,
): State {
  const createdAt = state.time.nowAt;
  const field = request.kind === 'ruleLoosen' ? request.payload.field : null;
  const change: PendingChange = {
    ...request,
    // One subject has one waiting change, so this is unique among those that are waiting.
    id: [request.kind, request.appId, field, createdAt].join(':'),
    createdAt,
    effectiveAt: createdAt + selectCommitmentDelayMs(state),
    state: 'pending',
    isRestarted: false,
  };
  return {...state, pendingChanges: [...state.pendingChanges, change]};
}

export function finishChange<State extends PendingChangeState>(
  state: State,
  change: PendingChange,
  outcome: 'applied' | 'cancelled',
): State {
  const changes = [
    ...state.pendingChanges.filter(other => other !== change),
    {...change, state: outcome},
  ];
  const isFinished = (other: PendingChange): boolean =>
    other.state !== 'pending';
  return {
    ...state,
    pendingChanges: pruneFinished(
      changes,
      isFinished,
      MAX_FINISHED_CHANGE_COUNT,
    ),
  };
}

export function cancelChange<State extends PendingChangeState>(
  state: State,
  change: PendingChange | undefined,
): State {
  return change ? finishChange(state, change, 'cancelled') : state;
}

/** Starts the full wait of every waiting change again. */
export function restartPendingChanges<State extends PendingChangeState>(
  state: State,
): State {
  if (selectPendingChanges(state).length === 0) {
    return state;
  }
  const {nowAt} = state.time;
  const pendingChanges = state.pendingChanges.map(change =>
    change.state === 'pending'
      ? {
          ...change,
          createdAt: nowAt,
          effectiveAt: nowAt + change.effectiveAt - change.createdAt,
          isRestarted: true,
        }
      : change,
  );
  return {...state, pendingChanges};
}
