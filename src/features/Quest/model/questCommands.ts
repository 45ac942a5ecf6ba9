import type {EngineState, EngineThunk} from '../../../engine';
import {HIDDEN_OVERLAY, selectAnswerableBlock} from '../../../entities/Block';
import type {LockDuration} from '../../../entities/Lock';
import {selectHasAllPermissions} from '../../../entities/Permission';
import type {QuestAnswer} from '../../../entities/Quest';
import type {Block} from '../../../entities/Sitting';
import {
  applyAcceptance,
  applyAnswer,
  applyExtension,
  applyLockDuration,
  applyRefusal,
  type ShownBlock,
} from './blockTransitions';

export const QUEST_LOCK_DURATIONS: readonly LockDuration[] = [
  15,
  30,
  60,
  120,
  'midnight',
];

/** The unanswered block on the overlay, or null. */
export function selectShownBlock(state: EngineState): Block | null {
  return state.overlay.appId === null
    ? null
    : selectAnswerableBlock(state, state.overlay.appId);
}

function runOnShownBlock(
  transition: (state: EngineState, shown: ShownBlock) => EngineState,
): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEnforcement((state, context) => {
      const block = selectShownBlock(state);
      const sitting = state.sittings[state.overlay.appId ?? ''];
      return block && sitting
        ? transition(state, {...context, sitting, block})
        : state;
    });
}

export function startExtension(): EngineThunk {
  return runOnShownBlock(applyExtension);
}

export function acceptQuest(): EngineThunk {
  return runOnShownBlock(applyAcceptance);
}

export function refuseQuest(): EngineThunk {
  return runOnShownBlock(applyRefusal);
}

export function answerQuest(answer: QuestAnswer): EngineThunk {
  return (dispatch, getState) => {
    // A double tap submits twice for the same attempt, and must use only one.
    const failedAttemptCount = selectShownBlock(getState())?.failedAttemptCount;
    return dispatch(
      runOnShownBlock((state, shown) =>
        shown.block.failedAttemptCount === failedAttemptCount
          ? applyAnswer(state, shown, answer)
          : state,
      ),
    );
  };
}

export function chooseLockDuration(duration: LockDuration): EngineThunk {
  return runOnShownBlock((state, shown) =>
    QUEST_LOCK_DURATIONS.includes(duration)
      ? applyLockDuration(state, shown, duration)
      : state,
  );
}

/** While a permission is missing, the engine closes any overlay at once. */
export function selectCanOpenBlock(state: EngineState, appId: string): boolean {
  return (
    selectHasAllPermissions(state) &&
    selectAnswerableBlock(state, appId) !== null
  );
}

/** Opens the app's unanswered block from our own screens, for phones that refuse background starts. */
export function openBlock(appId: string): EngineThunk {
  return async (_dispatch, getState, engine) => {
    if (!selectCanOpenBlock(getState(), appId)) {
      return 'unchanged';
    }
    engine.device.overlayHost.openStandaloneOverlay();
    return engine.runEnforcement(state => ({
      ...state,
      overlay: {...HIDDEN_OVERLAY, appId},
    }));
  };
}
