import type {LocalTime} from '../../../shared/lib/time';
import {selectActiveLock} from '../../Lock';
import {createSitting, setSitting} from '../../Sitting';
import {getActiveReasons} from './blockReasons';
import type {BlockState} from './blockState';

/** Opens a block for a blocked app that is on screen, or updates the reason of its open block. */
export function evaluateBlock<State extends BlockState>(
  state: State,
  appId: string,
): State {
  const sitting =
    state.sittings[appId] ?? createSitting(appId, state.time.nowAt);
  const {block, extension} = sitting;
  // After an extension the overlay returns even if its reason has ended.
  const reason =
    getActiveReasons(state, appId, state.time.localTime)[0]?.reason ??
    extension?.reason;
  if (!reason || reason === block?.reason || selectActiveLock(state, appId)) {
    return state;
  }
  return setSitting(state, {
    ...sitting,
    extension: null,
    block: block
      ? {...block, reason}
      : {
          reason,
          step: 'limitReached',
          quest: null,
          failedAttemptCount: 0,
          visibleMs: 0,
        },
  });
}

/** Drops the app's block if no reason applies at `localTime`, unless the extension was used. */
export function dropEndedBlock<State extends BlockState>(
  state: State,
  appId: string,
  localTime: LocalTime,
): State {
  const sitting = state.sittings[appId];
  if (
    !sitting?.block ||
    sitting.extensionUsed ||
    getActiveReasons(state, appId, localTime).length > 0
  ) {
    return state;
  }
  return setSitting(state, {...sitting, block: null});
}

/**
 * Keeps the sitting of a block that is on screen open. `visibleMs` is the time to add during which
 * the user could read the block, which excludes time under the cover window.
 */
export function recordBlockPresence<State extends BlockState>(
  state: State,
  appId: string,
  visibleMs: number,
): State {
  const sitting = state.sittings[appId];
  if (!sitting?.block) {
    return state;
  }
  return setSitting(state, {
    ...sitting,
    lastForegroundAt: state.time.nowAt,
    block: {...sitting.block, visibleMs: sitting.block.visibleMs + visibleMs},
  });
}
