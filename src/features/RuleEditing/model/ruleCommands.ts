import type {EngineThunk} from '../../../engine';
import {
  applyRuleEdit,
  applyRuleEdits,
  queueChange,
  selectPendingChange,
  type AppRuleEdit,
} from '../../../entities/PendingChange';
import type {RuleEdit} from '../../../entities/Rule';
import {selectIsWatched} from '../../../entities/WatchedApp';

export function saveRule(appId: string, edit: RuleEdit): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEdit(state => applyRuleEdit(state, appId, edit));
}

/** Stores the edits of several apps in one write. */
export function saveRules(edits: readonly AppRuleEdit[]): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEdit(state => applyRuleEdits(state, edits));
}

export function unwatchApp(appId: string): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEdit(state =>
      selectIsWatched(state, appId) &&
      !selectPendingChange(state, 'unwatch', appId)
        ? queueChange(state, {kind: 'unwatch', appId})
        : state,
    );
}
