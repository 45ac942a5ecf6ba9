import {selectIsBlocked} from '../../Block';
import {
  classifyRuleChange,
  isRuleEditValid,
  isSameLoosening,
  selectRule,
  type RuleEdit,
} from '../../Rule';
import {selectIsWatched} from '../../WatchedApp';
import type {CommitmentState} from './applyDueChanges';
import {cancelChange, queueChange} from './changeQueue';
import {
  selectAppPendingChanges,
  selectPendingLoosening,
  type PendingLoosening,
} from './pendingChange';

/** Applies the tighter part of `edit` and queues the looser part. An invalid edit changes nothing. */
export function applyRuleEdit<State extends CommitmentState>(
  state: State,
  appId: string,
  edit: RuleEdit,
): State {
  const rule = selectRule(state, appId);
  if (!selectIsWatched(state, appId) || !isRuleEditValid(rule, edit)) {
    return state;
  }
  const {immediate, delayed} = classifyRuleChange(rule, edit);
  let nextState = state;
  for (const field of Object.keys(immediate)) {
    nextState = cancelChange(
      nextState,
      selectPendingLoosening(state, appId, field),
    );
  }
  for (const loosening of delayed) {
    const pending = selectPendingLoosening(nextState, appId, loosening.field);
    if (!pending || !isSameLoosening(pending.payload, loosening)) {
      nextState = queueChange(cancelChange(nextState, pending), {
        kind: 'ruleLoosen',
        appId,
        payload: loosening,
      });
    }
  }
  if (Object.keys(immediate).length === 0) {
    return nextState;
  }
  return {
    ...nextState,
    rules: {...state.rules, [appId]: {...rule, ...immediate}},
  };
}

export interface RuleEditPreview {
  /** The fields that would change at once, with their new values. */
  immediate: RuleEdit;
  /** The changes that would wait. One that is already waiting keeps its time. */
  delayed: PendingLoosening[];
  /** The waiting changes that a tighter value would cancel. */
  cancelled: PendingLoosening[];
  /** The app is free now and would be blocked by the save. */
  wouldBlock: boolean;
  /** False when saving would change nothing. */
  hasEffect: boolean;
}

/** Describes what `applyRuleEdit` would do with a valid `edit`. */
export function previewRuleEdit(
  state: CommitmentState,
  appId: string,
  edit: RuleEdit,
): RuleEditPreview {
  const {immediate, delayed} = classifyRuleChange(
    selectRule(state, appId),
    edit,
  );
  const nextState = applyRuleEdit(state, appId, edit);
  return {
    immediate,
    delayed: delayed.flatMap(
      ({field}) => selectPendingLoosening(nextState, appId, field) ?? [],
    ),
    cancelled: selectAppPendingChanges(state, appId).filter(
      (change): change is PendingLoosening =>
        change.kind === 'ruleLoosen' &&
        !selectPendingLoosening(nextState, appId, change.payload.field),
    ),
    wouldBlock:
      !selectIsBlocked(state, appId) && selectIsBlocked(nextState, appId),
    hasEffect: nextState !== state,
  };
}
