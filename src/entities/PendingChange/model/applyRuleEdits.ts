import type {RuleEdit} from '../../Rule';
import type {CommitmentState} from './applyDueChanges';
import {applyRuleEdit} from './applyRuleEdit';

export interface AppRuleEdit {
  appId: string;
  edit: RuleEdit;
}

export function applyRuleEdits<State extends CommitmentState>(
  state: State,
  edits: readonly AppRuleEdit[],
): State {
  return edits.reduce(
    (nextState, {appId, edit}) => applyRuleEdit(nextState, appId, edit),
    state,
  );
}
