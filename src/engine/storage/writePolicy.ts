import {MIN_SEEN_MS} from '../../entities/Block';
import type {Sitting} from '../../entities/Sitting';
import {selectWatchedApps} from '../../entities/WatchedApp';
import type {EngineState} from '../engineState';
import {STORED_SLICE_NAMES} from './recordGroups';

/** These change at every run, and the event history can rebuild their counters. */
const REPLAYABLE_SLICE_NAMES: readonly string[] = [
  'checkpoint',
  'sittings',
  'wallet',
];

/** The parts of a sitting that the event history cannot rebuild. */
function getSittingPhase(sitting: Sitting | undefined): string {
  const block = sitting?.block;
  const isSeen = (block?.visibleMs ?? 0) >= MIN_SEEN_MS;
  return [
    sitting?.extensionUsed,
    block?.reason,
    block?.step,
    block?.failedAttemptCount,
    isSeen,
  ].join();
}

function hasSittingPhaseChanged(
  previous: EngineState,
  next: EngineState,
): boolean {
  return Object.values(next.sittings).some(sitting => {
    const previousSitting = previous.sittings[sitting.appId];
    return (
      sitting !== previousSitting &&
      getSittingPhase(sitting) !== getSittingPhase(previousSitting)
    );
  });
}

/** False on a fresh install and after an erase, when storage must stay empty. */
export function hasUserData(state: EngineState): boolean {
  return (
    state.settings.onboardingDone ||
    state.pendingChanges.length > 0 ||
    state.unreadableKeys.length > 0 ||
    selectWatchedApps(state).length > 0
  );
}

/** Whether a run changed something that must not wait for the once-a-minute write. */
export function needsImmediateWrite(
  previous: EngineState,
  next: EngineState,
): boolean {
  return (
    STORED_SLICE_NAMES.some(
      name =>
        previous[name] !== next[name] && !REPLAYABLE_SLICE_NAMES.includes(name),
    ) ||
    hasSittingPhaseChanged(previous, next) ||
    previous.overlay.appId !== next.overlay.appId ||
    previous.wallet.gold !== next.wallet.gold ||
    previous.time.wallOffsetMs !== next.time.wallOffsetMs ||
    previous.checkpoint.isAutomaticTime !== next.checkpoint.isAutomaticTime
  );
}
