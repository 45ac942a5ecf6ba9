import {selectActiveLock} from '../../Lock';
import type {Block} from '../../Sitting';
import type {BlockState} from './blockState';

export type OverlayStep = Block['step'] | 'locked';

/** The app's unanswered block, unless a lock hides it. */
export function selectAnswerableBlock(
  state: BlockState,
  appId: string,
): Block | null {
  return selectActiveLock(state, appId)
    ? null
    : (state.sittings[appId]?.block ?? null);
}

export function selectOverlayStep(
  state: BlockState,
  appId: string,
): OverlayStep | null {
  return selectActiveLock(state, appId)
    ? 'locked'
    : (state.sittings[appId]?.block?.step ?? null);
}
