import type {ForegroundEvent} from '../../entities/Foreground';
import {
  CLOCK_JITTER_MS,
  type CurrentTime,
  type HistoryAnchor,
} from '../../entities/Time';
import type {DeviceServices} from '../../shared/device';
import {
  DAY_MS,
  SECOND_MS,
  type ElapsedTime,
  type Interval,
} from '../../shared/lib/time';
import {MAX_EVENT_AGE_MS, MAX_EVENT_DELAY_MS, queryEvents} from './queryEvents';

/**
 * What has happened to the clock since the anchor was taken. `shifted`: it moved, and Android moved
 * the recorded events with it. `unshifted`: it moved, and the events kept their timestamps.
 */
export type ClockChange = 'none' | 'shifted' | 'unshifted';

function getEventKey(event: ForegroundEvent): string {
  return [event.at, event.type, event.packageName, event.className].join();
}

/** How far the wall clock has moved forward since `anchor` was taken. */
function getClockJumpMs(anchor: HistoryAnchor, time: CurrentTime): number {
  return time.wallOffsetMs - anchor.wallOffsetMs;
}

/** Follows the events that an unshifted clock change has displaced on the elapsed timeline. */
export function displaceAnchor(
  anchor: HistoryAnchor,
  time: CurrentTime,
): HistoryAnchor {
  const jumpMs = getClockJumpMs(anchor, time);
  const {lastEvent, staleUntilAt} = anchor;
  // A jump back puts the events from before it into the future. Stale events that lie much further
  // ahead will have expired when the clock reaches them.
  const isNear =
    staleUntilAt !== null && staleUntilAt < time.nowAt + MAX_EVENT_AGE_MS;
  const latestStaleAt =
    jumpMs < -MAX_EVENT_DELAY_MS
      ? Math.max(time.nowAt, isNear ? staleUntilAt : -Infinity)
      : staleUntilAt;
  return {
    wallOffsetMs: time.wallOffsetMs,
    lastEvent: lastEvent && {...lastEvent, at: lastEvent.at - jumpMs},
    staleUntilAt: latestStaleAt === null ? null : latestStaleAt - jumpMs,
  };
}

/** Moves `anchor` to the current clock and to the last of `events`. */
export function updateAnchor(
  anchor: HistoryAnchor,
  events: readonly ForegroundEvent[],
  wallOffsetMs: number,
): HistoryAnchor {
  const event = events.filter(({className}) => className !== '').pop();
  return {
    ...anchor,
    wallOffsetMs,
    lastEvent: event
      ? {at: event.at, className: event.className}
      : anchor.lastEvent,
  };
}

/** Like `displaceAnchor`, for an unshifted change at an unknown moment after `settledAt`. */
export function alignAfterMissedChange(
  anchor: HistoryAnchor,
  time: CurrentTime,
  {settledAt, bootAt}: {settledAt: ElapsedTime; bootAt: ElapsedTime},
): HistoryAnchor {
  const jumpMs = getClockJumpMs(anchor, time);
  const displacedAnchor = displaceAnchor(anchor, time);
  // Without automatic time the hours with the power off look like a jump forward, which leaves the
  // displaced events before the boot. They matter only if some of that time is unsettled.
  const isBeforeBoot = bootAt >= settledAt && jumpMs > 0;
  const isSettled = isBeforeBoot && bootAt - settledAt <= MAX_EVENT_DELAY_MS;
  // A small correction displaces no event by much.
  if (isSettled || Math.abs(jumpMs) <= MAX_EVENT_DELAY_MS) {
    return displacedAnchor;
  }
  const staleUntilAt = Math.max(
    isBeforeBoot ? bootAt - 1 : time.nowAt,
    displacedAnchor.staleUntilAt ?? -Infinity,
  );
  return {...displacedAnchor, staleUntilAt};
}

/**
 * Android's event history across clock changes. Events that were recorded under an earlier clock
 * are stale: they must not count again when the clock reaches their timestamps a second time.
 */
export class EventHistory {
  private readonly staleKeys = new Set<string>();
  private markedAnchorKey: string | null = null;

  constructor(private readonly device: DeviceServices) {}

  async readEvents(
    range: Interval,
    wallOffsetMs: number,
  ): Promise<ForegroundEvent[]> {
    const events = await queryEvents(this.device, range, wallOffsetMs);
    return this.staleKeys.size === 0
      ? events
      : events.filter(event => !this.staleKeys.has(getEventKey(event)));
  }

  /** Looks for the anchor's event under the old clock and under the new one. */
  async detectClockChange(
    anchor: HistoryAnchor,
    time: CurrentTime,
  ): Promise<ClockChange> {
    const jumpMs = Math.abs(getClockJumpMs(anchor, time));
    const {lastEvent} = anchor;
    if (jumpMs <= CLOCK_JITTER_MS) {
      return 'none';
    }
    if (!lastEvent) {
      // With no evidence, assume the case that cannot count use twice.
      return 'unshifted';
    }
    const hasEventNear = async (
      wallOffsetMs: number,
      toleranceMs: number,
    ): Promise<boolean> => {
      const range = {
        start: lastEvent.at - toleranceMs,
        end: lastEvent.at + toleranceMs + 1,
      };
      const events = await queryEvents(this.device, range, wallOffsetMs);
      return events.some(event => event.className === lastEvent.className);
    };
    // An unchanged timestamp matches exactly. Android's shift is not exact to the millisecond.
    const isShifted =
      !(await hasEventNear(anchor.wallOffsetMs, 0)) &&
      (await hasEventNear(time.wallOffsetMs, SECOND_MS));
    return isShifted ? 'shifted' : 'unshifted';
  }

  /** Extends `staleUntilAt` over future events that it misses, such as the last ones before a reboot. */
  async includeFutureEvents(
    anchor: HistoryAnchor,
    nowAt: ElapsedTime,
  ): Promise<HistoryAnchor> {
    const start = Math.max(
      nowAt + MAX_EVENT_DELAY_MS,
      anchor.staleUntilAt ?? -Infinity,
    );
    const range = {start, end: start + DAY_MS};
    const events = await queryEvents(this.device, range, anchor.wallOffsetMs);
    return {...anchor, staleUntilAt: events.pop()?.at ?? anchor.staleUntilAt};
  }

  /** Marks the stale events from `startAt` on, before new ones can mix with them. */
  async markStaleEvents(
    startAt: ElapsedTime,
    {staleUntilAt, wallOffsetMs}: HistoryAnchor,
  ): Promise<void> {
    // Marking again under the same anchor would take the latest real events for stale ones.
    const anchorKey = [staleUntilAt, wallOffsetMs].join();
    if (
      staleUntilAt === null ||
      staleUntilAt <= startAt ||
      anchorKey === this.markedAnchorKey
    ) {
      return;
    }
    const range = {
      start: Math.max(startAt, staleUntilAt - MAX_EVENT_AGE_MS),
      end: staleUntilAt + 1,
    };
    for (const event of await queryEvents(this.device, range, wallOffsetMs)) {
      this.staleKeys.add(getEventKey(event));
    }
    this.markedAnchorKey = anchorKey;
  }
}
