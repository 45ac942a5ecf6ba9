import {
  configureStore,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {engineReducer, type Engine, type EngineState} from '../engine';

declare global {
  type RootState = EngineState;
  type AppDispatch = ThunkDispatch<RootState, Engine, UnknownAction>;
  type AppStore = EnhancedStore<RootState> & {dispatch: AppDispatch};
}

export function createAppStore(engine: Engine): AppStore {
  return configureStore({
    reducer: engineReducer,
    middleware: getDefaultMiddleware =>
      // The two checks walk the whole state at every engine run.
      getDefaultMiddleware({
        thunk: {extraArgument: engine},
        immutableCheck: false,
        serializableCheck: false,
      }),
    // Auto-batching notifies through timers, which are frozen in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({autoBatch: false}),
  });
}
