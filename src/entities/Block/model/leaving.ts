import type {Random} from '../../../shared/device';
import {SECOND_MS, type Calendar} from '../../../shared/lib/time';
import {
  addLock,
  generateRandomLockDurationMs,
  MIN_LOCK_DURATION_MS,
} from '../../Lock';
import {closeSitting, getSittingCloseAt, type Sitting} from '../../Sitting';
import type {BlockState} from './blockState';
import {dropEndedBlock} from './evaluateBlock';

/** The user may not have seen a block that was on screen for less than this. */
export const MIN_SEEN_MS = 3 * SECOND_MS;

export type LeavingOutcome = 'noLock' | 'shortLock' | 'knightLock';

/** What follows when `sitting` times out in its current state. */
export function getLeavingOutcome({
  block,
  extension,
  extensionUsed,
}: Sitting): LeavingOutcome {
  if (extension || block?.step === 'durationPicker') {
    return 'shortLock';
  }
  if (!block || (block.reason !== 'sitting' && !extensionUsed)) {
    return 'noLock';
  }
  return block.visibleMs < MIN_SEEN_MS ? 'shortLock' : 'knightLock';
}

/** Closes the app's timed-out sitting, with the lock that its block or extension leads to. */
export function closeLeftSitting<State extends BlockState>(
  state: State,
  leftSitting: Sitting,
  calendar: Calendar,
  random: Random,
): State {
  const {appId, lastForegroundAt} = leftSitting;
  const closeTime = calendar.toLocalTime(getSittingCloseAt(leftSitting));
  const sitting =
    dropEndedBlock(state, appId, closeTime).sittings[appId] ?? leftSitting;
  const reason = (sitting.block ?? sitting.extension)?.reason;
  const outcome = getLeavingOutcome(sitting);
  const closedState = closeSitting(state, appId);
  if (!reason || outcome === 'noLock') {
    return closedState;
  }
  const isKnightLock = outcome === 'knightLock';
  return addLock(closedState, {
    appId,
    reason,
    chosenBy: isKnightLock ? 'knight' : 'user',
    trigger: 'left',
    startsAt: lastForegroundAt,
    endsAt:
      lastForegroundAt +
      (isKnightLock
        ? generateRandomLockDurationMs(random)
        : MIN_LOCK_DURATION_MS),
  });
}
