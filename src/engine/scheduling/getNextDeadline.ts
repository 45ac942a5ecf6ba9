import {selectAllowanceMs, selectIsBlocked} from '../../entities/Block';
import {selectPendingChanges} from '../../entities/PendingChange';
import {selectCurfewEdges} from '../../entities/Rule';
import {getSittingCloseAt} from '../../entities/Sitting';
import {selectIsWatched, selectWatchedApps} from '../../entities/WatchedApp';
import {OWN_PACKAGE_NAME} from '../../shared/device';
import {
  DAY_MS,
  findOffsetChange,
  getMinuteOfWeek,
  getStartOfDay,
  MINUTE_MS,
  type ElapsedTime,
} from '../../shared/lib/time';
import type {EngineState} from '../engineState';
import type {Situation} from '../situation';
import {IDLE_POLL_INTERVAL_MS} from './getPollIntervalMs';

/** Keeps the gold on our own screens current. */
const SCREEN_REFRESH_INTERVAL_MS = MINUTE_MS;

/** The next midnight or curfew edge, or the daylight saving change before it. */
function getCalendarDeadline(
  state: EngineState,
  {calendar}: Situation,
): ElapsedTime {
  const {time} = state;
  const minuteOfWeek = getMinuteOfWeek(time.localTime);
  const edgeMin =
    selectCurfewEdges(state).find(edge => edge > minuteOfWeek) ?? Infinity;
  const delayMs = Math.min(
    getStartOfDay(time.localTime) + DAY_MS - time.localTime,
    Math.round((edgeMin - minuteOfWeek) * MINUTE_MS),
  );
  const deadline = time.nowAt + delayMs;
  return (
    findOffsetChange(calendar, {start: time.nowAt, end: deadline}) ?? deadline
  );
}

/** The deadlines that only a successful query can settle. They may have passed already. */
function getUsageDeadlines(
  state: EngineState,
  {packagesInUse}: Situation,
): ElapsedTime[] {
  const deadlines = Object.values(state.sittings).map(getSittingCloseAt);
  for (const packageName of packagesInUse) {
    if (selectIsWatched(state, packageName)) {
      // The allowance of a blocked or covered app does not run down.
      const limitAt =
        state.overlay.isCovered || selectIsBlocked(state, packageName)
          ? Infinity
          : state.checkpoint.settledAt + selectAllowanceMs(state, packageName);
      deadlines.push(limitAt, state.time.nowAt + IDLE_POLL_INTERVAL_MS);
    } else if (packageName === OWN_PACKAGE_NAME) {
      deadlines.push(state.time.nowAt + SCREEN_REFRESH_INTERVAL_MS);
    }
  }
  return deadlines;
}

/** When the engine must run next even if no signal comes. Null while the screen is off. */
export function getNextDeadline(
  state: EngineState,
  situation: Situation,
  overlayDeadline: ElapsedTime,
): ElapsedTime | null {
  if (!situation.isScreenOn) {
    return null;
  }
  const {nowAt} = state.time;
  const fixedDeadlines = [
    getCalendarDeadline(state, situation),
    ...state.locks.map(lock => lock.endsAt),
    ...selectPendingChanges(state).map(change => change.effectiveAt),
  ].filter(deadline => deadline > nowAt);

  // Access can be lost and regained between two native checks, which then signal nothing.
  if (!situation.hasUsageAccess || situation.lastQueryOutcome === 'failed') {
    const retryAt =
      selectWatchedApps(state).length > 0
        ? nowAt + IDLE_POLL_INTERVAL_MS
        : Infinity;
    return Math.min(...fixedDeadlines, retryAt);
  }
  return Math.min(
    ...fixedDeadlines,
    ...getUsageDeadlines(state, situation),
    overlayDeadline,
  );
}
