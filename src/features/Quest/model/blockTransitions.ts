import type {CommandContext, EngineState} from '../../../engine';
import {selectCanExtend, selectIsCapUsedUp} from '../../../entities/Block';
import {getDayUsage, setDayUsage} from '../../../entities/DailyUsage';
import {
  addLock,
  generateRandomLockDurationMs,
  getLockEndAt,
  type LockDuration,
} from '../../../entities/Lock';
import {
  addQuestAttempt,
  generateQuest,
  isAnswerCorrect,
  isAnswerEmpty,
  MAX_ATTEMPT_COUNT,
  type QuestAnswer,
  type QuestAttempt,
} from '../../../entities/Quest';
import {selectRule} from '../../../entities/Rule';
import {
  closeSitting,
  EXTENSION_MS,
  setSitting,
  type Block,
  type Sitting,
} from '../../../entities/Sitting';

/** The block on the overlay, with its sitting. */
export interface ShownBlock extends CommandContext {
  sitting: Sitting;
  block: Block;
}

function updateBlock(
  state: EngineState,
  {sitting, block}: ShownBlock,
  changes: Partial<Block>,
): EngineState {
  return setSitting(state, {...sitting, block: {...block, ...changes}});
}

function recordAttempt(
  state: EngineState,
  {sitting, block}: ShownBlock,
  outcome: QuestAttempt['outcome'],
): EngineState {
  const attempt = {
    appId: sitting.appId,
    type: block.quest?.type ?? null,
    outcome,
    attemptCount: block.failedAttemptCount + (outcome === 'refused' ? 0 : 1),
    date: state.time.date,
  };
  return {
    ...state,
    questAttempts: addQuestAttempt(state.questAttempts, attempt),
  };
}

function lockForRandomDuration(
  state: EngineState,
  shown: ShownBlock,
  trigger: 'refused' | 'failed',
): EngineState {
  const {appId} = shown.sitting;
  const startsAt = state.time.nowAt;
  const endsAt = startsAt + generateRandomLockDurationMs(shown.random);
  const closedState = closeSitting(recordAttempt(state, shown, trigger), appId);
  return addLock(closedState, {
    appId,
    reason: shown.block.reason,
    chosenBy: 'knight',
    trigger,
    startsAt,
    endsAt,
  });
}

export function applyExtension(
  state: EngineState,
  {sitting, block}: ShownBlock,
): EngineState {
  if (!selectCanExtend(state, sitting.appId)) {
    return state;
  }
  const extension = {reason: block.reason, remainingMs: EXTENSION_MS};
  const nextState = setSitting(state, {
    ...sitting,
    block: null,
    extensionUsed: true,
    extension,
  });
  if (!selectIsCapUsedUp(state, sitting.appId)) {
    return nextState;
  }
  const {date, nowAt} = state.time;
  const day = getDayUsage(state.dailyUsage, date);
  const extendedDay = {
    ...day,
    extendedAppIds: [...day.extendedAppIds, sitting.appId],
    updatedAt: nowAt,
  };
  return {
    ...nextState,
    dailyUsage: setDayUsage(state.dailyUsage, date, extendedDay),
  };
}

export function applyAcceptance(
  state: EngineState,
  shown: ShownBlock,
): EngineState {
  if (shown.block.step !== 'limitReached') {
    return state;
  }
  const {questTypes} = selectRule(state, shown.sitting.appId);
  const {quest, askedRiddleIds} = generateQuest(
    questTypes,
    state.settings.difficulty,
    state.askedRiddleIds,
    shown.random,
  );
  return updateBlock({...state, askedRiddleIds}, shown, {step: 'quest', quest});
}

export function applyAnswer(
  state: EngineState,
  shown: ShownBlock,
  answer: QuestAnswer,
): EngineState {
  const {step, quest, failedAttemptCount} = shown.block;
  if (step !== 'quest' || !quest || isAnswerEmpty(answer)) {
    return state;
  }
  if (isAnswerCorrect(quest, answer)) {
    return updateBlock(recordAttempt(state, shown, 'solved'), shown, {
      step: 'durationPicker',
    });
  }
  if (failedAttemptCount + 1 < MAX_ATTEMPT_COUNT) {
    return updateBlock(state, shown, {
      failedAttemptCount: failedAttemptCount + 1,
    });
  }
  return {
    ...lockForRandomDuration(state, shown, 'failed'),
    overlay: {...state.overlay, failedQuest: quest},
  };
}

export function applyRefusal(
  state: EngineState,
  shown: ShownBlock,
): EngineState {
  return shown.block.step === 'durationPicker'
    ? state
    : lockForRandomDuration(state, shown, 'refused');
}

export function applyLockDuration(
  state: EngineState,
  {sitting, block, calendar}: ShownBlock,
  duration: LockDuration,
): EngineState {
  if (block.step !== 'durationPicker') {
    return state;
  }
  const {appId} = sitting;
  const startsAt = state.time.nowAt;
  const endsAt = getLockEndAt(duration, startsAt, calendar);
  return addLock(closeSitting(state, appId), {
    appId,
    reason: block.reason,
    chosenBy: 'user',
    trigger: 'chosen',
    startsAt,
    endsAt,
  });
}
