import {omitKey} from '../../../shared/lib/collections';
import type {Sitting, SittingState} from './sitting';

const MAX_CLOSED_SITTING_COUNT = 50;

export function setSitting<State extends SittingState>(
  state: State,
  sitting: Sitting,
): State {
  return {...state, sittings: {...state.sittings, [sitting.appId]: sitting}};
}

export function archiveSittings<State extends SittingState>(
  state: State,
  sittings: readonly Sitting[],
): State {
  if (sittings.length === 0) {
    return state;
  }
  return {
    ...state,
    closedSittings: [...state.closedSittings, ...sittings].slice(
      -MAX_CLOSED_SITTING_COUNT,
    ),
  };
}

export function closeSitting<State extends SittingState>(
  state: State,
  appId: string,
): State {
  const sitting = state.sittings[appId];
  return sitting
    ? {
        ...archiveSittings(state, [sitting]),
        sittings: omitKey(state.sittings, appId),
      }
    : state;
}
