import type {ElapsedTime, Interval} from '../../../shared/lib/time';
import {applyForegroundEvent} from './applyForegroundEvent';
import {
  getPackagesInUse,
  isSameActivity,
  type Foreground,
  type ForegroundEvent,
} from './foreground';

/** When each package was in use: sorted, disjoint intervals of elapsed time. */
export type UseIntervals = Map<string, Interval[]>;

export interface ReplayRange extends Interval {
  /** The events before this time are final: no late event can still arrive among them. */
  finalUntilAt: ElapsedTime;
}

export interface Replay {
  foreground: Foreground;
  /** The foreground at `finalUntilAt`, from which the next replay continues. */
  finalForeground: Foreground;
  useIntervals: UseIntervals;
}

/** Sorts `events` by time, keeping Android's order within a millisecond, and drops duplicates. */
export function normalizeEvents(
  events: readonly ForegroundEvent[],
): ForegroundEvent[] {
  const sortedEvents = [...events].sort((a, b) => a.at - b.at);
  return sortedEvents.filter((event, index) => {
    const previous = sortedEvents[index - 1];
    return !(
      previous?.at === event.at &&
      previous.type === event.type &&
      isSameActivity(previous, event)
    );
  });
}

/** Applies normalised `events` to the foreground at `range.start`, and measures use within `range`. */
export function replayEvents(
  initialForeground: Foreground,
  events: readonly ForegroundEvent[],
  range: ReplayRange,
  homePackageName: string | null,
): Replay {
  const useIntervals: UseIntervals = new Map();
  let foreground = initialForeground;
  let finalForeground = initialForeground;
  let start = range.start;

  function recordUseUntil(end: number): void {
    if (end <= start) {
      return;
    }
    for (const packageName of getPackagesInUse(foreground, homePackageName)) {
      const intervals = useIntervals.get(packageName) ?? [];
      const last = intervals[intervals.length - 1];
      if (last?.end === start) {
        last.end = end;
      } else {
        intervals.push({start, end});
        useIntervals.set(packageName, intervals);
      }
    }
  }

  for (const event of events) {
    const at = Math.min(event.at, range.end);
    // The phone was off for an unknown part of the time before a start-up.
    if (event.type !== 'startup') {
      recordUseUntil(at);
    }
    start = Math.max(start, at);
    foreground = applyForegroundEvent(foreground, event, homePackageName);
    if (event.at < range.finalUntilAt) {
      finalForeground = foreground;
    }
  }
  recordUseUntil(range.end);
  return {foreground, finalForeground, useIntervals};
}
