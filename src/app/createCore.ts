import {Engine} from '../engine';
import type {DeviceServices} from '../shared/device';
import {addEngineListeners} from './engineListeners';
import {createAppStore} from './store';

export interface Core {
  store: AppStore;
  engine: Engine;
}

/** Creates the store and starts the engine. Nothing here needs React or a screen. */
export function createCore(device: DeviceServices): Core {
  // Thunks need the engine and the engine needs the store, so it gets late-bound accessors.
  const engine = new Engine(device, {
    getState: () => store.getState(),
    dispatch: action => store.dispatch(action),
  });
  const store: AppStore = createAppStore(engine);
  addEngineListeners(engine);
  engine.start();
  return {store, engine};
}
