import type {EngineThunk} from '../../../engine';
import type {Difficulty} from '../../../entities/Settings';

export function completeOnboarding(): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEdit(state => ({
      ...state,
      settings: {...state.settings, onboardingDone: true},
    }));
}

export function setDifficulty(difficulty: Difficulty): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEdit(state => ({
      ...state,
      settings: {...state.settings, difficulty},
    }));
}

/** Dismisses the report on unreadable data. The copies stay in storage. */
export function acknowledgeUnreadableData(): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEnforcement(state => ({...state, unreadableKeys: []}));
}
