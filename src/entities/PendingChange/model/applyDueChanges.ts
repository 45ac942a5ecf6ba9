import {omitKey} from '../../../shared/lib/collections';
import type {ElapsedTime} from '../../../shared/lib/time';
import type {BlockState} from '../../Block';
import {selectRule} from '../../Rule';
import {closeSitting} from '../../Sitting';
import type {WatchedApps} from '../../WatchedApp';
import {cancelChange, finishChange} from './changeQueue';
import {
  selectAppPendingChanges,
  selectPendingChange,
  selectPendingChanges,
  type PendingChange,
  type PendingChangeState,
} from './pendingChange';

export interface CommitmentState extends PendingChangeState, BlockState {
  watchedApps: WatchedApps;
}

function applyUnwatch<State extends CommitmentState>(
  state: State,
  appId: string,
  removedAt: ElapsedTime,
): State {
  const app = state.watchedApps[appId];
  return {
    ...selectAppPendingChanges(state, appId).reduce(
      cancelChange,
      closeSitting(state, appId),
    ),
    watchedApps: app
      ? {...state.watchedApps, [appId]: {...app, removedAt}}
      : state.watchedApps,
    rules: omitKey(state.rules, appId),
    locks: state.locks.filter(lock => lock.appId !== appId),
  };
}

function applyChange<State extends CommitmentState>(
  state: State,
  change: Exclude<PendingChange, {kind: 'erase'}>,
): State {
  switch (change.kind) {
    case 'ruleLoosen': {
      const rule = {
        ...selectRule(state, change.appId),
        [change.payload.field]: change.payload.value,
      };
      return {...state, rules: {...state.rules, [change.appId]: rule}};
    }
    case 'unwatch':
      return applyUnwatch(state, change.appId, change.effectiveAt);
    case 'delayShorten':
      return {
        ...state,
        settings: {
          ...state.settings,
          commitmentDelayHours: change.payload.delayHours,
        },
      };
  }
}

/**
 * Applies each change whose wait is over. This is the only function that loosens a rule, a watch
 * or the delay. An erase needs storage, so the engine applies it; see `selectIsEraseDue`.
 */
export function applyDueChanges<State extends CommitmentState>(
  state: State,
): State {
  let nextState = state;
  for (const change of selectPendingChanges(state)) {
    // An unwatch earlier in this loop cancels the app's other changes.
    if (
      change.kind !== 'erase' &&
      change.effectiveAt <= state.time.nowAt &&
      nextState.pendingChanges.includes(change)
    ) {
      nextState = applyChange(
        finishChange(nextState, change, 'applied'),
        change,
      );
    }
  }
  return nextState;
}

export function selectIsEraseDue(state: PendingChangeState): boolean {
  const change = selectPendingChange(state, 'erase');
  return change !== undefined && change.effectiveAt <= state.time.nowAt;
}
