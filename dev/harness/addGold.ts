import type {EngineThunk} from '../../src/engine';

/** The app has no such command: only time away earns gold. */
export function addGold(gold: number): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEdit(state => ({
      ...state,
      wallet: {...state.wallet, gold: state.wallet.gold + gold},
    }));
}
