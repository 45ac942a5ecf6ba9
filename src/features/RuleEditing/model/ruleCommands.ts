import type {EngineThunk} from '../../../engine';
import {
  applyRuleEdit,
  queueChange,
  selectPendingChange,
} from '../../../entities/PendingChange';
import type {RuleEdit} from '../../../entities/Rule';
import {selectIsWatched} from '../../../entities/WatchedApp';

export function saveRule(appId: string, edit: RuleEdit): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEdit(state => applyRuleEdit(state, appId, edit));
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
