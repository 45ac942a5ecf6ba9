import type {EngineState, EngineThunk} from '../../../engine';
import {addLock, getLockEndAt, type LockDuration} from '../../../entities/Lock';
import {closeSitting} from '../../../entities/Sitting';
import {selectIsWatched} from '../../../entities/WatchedApp';
import type {ElapsedTime} from '../../../shared/lib/time';

function lockApp(
  state: EngineState,
  appId: string,
  endsAt: ElapsedTime,
): EngineState {
  const sitting = state.sittings[appId];
  // An open block or a running extension still leads to its own lock when its sitting times out.
  const nextState =
    sitting?.block || sitting?.extension ? state : closeSitting(state, appId);
  const startsAt = state.time.nowAt;
  return addLock(nextState, {
    appId,
    reason: 'manual',
    chosenBy: 'user',
    trigger: 'chosen',
    startsAt,
    endsAt,
  });
}

/** Locks the watched apps among `appIds`. A running lock that ends later still holds. */
export function lockApps(
  appIds: readonly string[],
  duration: LockDuration,
): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEnforcement((state, {calendar}) => {
      const endsAt = getLockEndAt(duration, state.time.nowAt, calendar);
      return appIds
        .filter(appId => selectIsWatched(state, appId))
        .reduce((nextState, appId) => lockApp(nextState, appId, endsAt), state);
    });
}
