import type {EngineState, EngineThunk} from '../../../engine';
import {
  cancelChange,
  queueChange,
  selectPendingChange,
  selectPendingChanges,
} from '../../../entities/PendingChange';
import {
  COMMITMENT_DELAYS_HOURS,
  type CommitmentDelayHours,
} from '../../../entities/Settings';
import {selectPendingDelayHours} from './selectPendingDelayHours';

function changeDelay(
  state: EngineState,
  delayHours: CommitmentDelayHours,
): EngineState {
  const isAlreadyPending = selectPendingDelayHours(state) === delayHours;
  const currentHours = state.settings.commitmentDelayHours;
  if (
    delayHours === currentHours ||
    isAlreadyPending ||
    !COMMITMENT_DELAYS_HOURS.includes(delayHours)
  ) {
    return state;
  }
  const nextState = cancelChange(
    state,
    selectPendingChange(state, 'delayShorten'),
  );
  return delayHours > currentHours
    ? {
        ...nextState,
        settings: {...state.settings, commitmentDelayHours: delayHours},
      }
    : queueChange(nextState, {
        kind: 'delayShorten',
        appId: null,
        payload: {delayHours},
      });
}

/** A longer delay applies at once. A shorter one waits out the delay in force. */
export function setCommitmentDelay(
  delayHours: CommitmentDelayHours,
): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEdit(state => changeDelay(state, delayHours));
}

export function cancelPendingChange(changeId: string): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEdit(state =>
      cancelChange(
        state,
        selectPendingChanges(state).find(change => change.id === changeId),
      ),
    );
}

export function requestErase(): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEdit(state =>
      selectPendingChange(state, 'erase')
        ? state
        : queueChange(state, {kind: 'erase', appId: null}),
    );
}
