import {
  EMPTY_FOREGROUND,
  getPackagesInUse,
  normalizeEvents,
  replayEvents,
  type Foreground,
  type ForegroundEvent,
  type UseIntervals,
} from '../../entities/Foreground';
import {
  getCurrentTime,
  type CurrentTime,
  type HistoryAnchor,
} from '../../entities/Time';
import type {UsageReading} from '../../entities/Usage';
import type {DeviceServices} from '../../shared/device';
import {createCalendar, DAY_MS, type ElapsedTime} from '../../shared/lib/time';
import type {EngineState} from '../engineState';
import {
  alignAfterMissedChange,
  displaceAnchor,
  EventHistory,
  updateAnchor,
  type ClockChange,
} from './EventHistory';
import {MAX_EVENT_AGE_MS, MAX_EVENT_DELAY_MS} from './queryEvents';
import {
  addEarlierOffsets,
  findEarlierOffset,
  type EarlierOffset,
} from './readingCalendar';

/** How far back the event that resumed the app in front can lie. */
const FOREGROUND_LOOKBACK_MS = 3 * DAY_MS;

export interface ForegroundReading extends UsageReading {
  answeredAt: ElapsedTime;
  foreground: Foreground;
  packagesInUse: readonly string[];
}

/** Where the next query starts. No late event can change `foreground`, which holds at `startAt`. */
interface Cursor {
  startAt: ElapsedTime;
  foreground: Foreground;
  /** The use after `startAt`, as last read. */
  useIntervals: UseIntervals;
  time: CurrentTime;
  /** The offsets that held after `startAt`, before the current one. */
  earlierOffsets: EarlierOffset[];
}

interface Query {
  time: CurrentTime;
  anchor: HistoryAnchor;
  clockChange: ClockChange;
}

interface EventBatch {
  events: ForegroundEvent[];
  startAt: ElapsedTime;
  /** The events before this time are final. */
  finalUntilAt: ElapsedTime;
  anchor: HistoryAnchor;
}

/** Android 9 and earlier record no start-up event. */
function addStartupEvents(
  {events, startAt}: EventBatch,
  boots: readonly ElapsedTime[],
): ForegroundEvent[] {
  const startups = boots
    .filter(at => at >= startAt)
    .map((at): ForegroundEvent => ({
      type: 'startup',
      at,
      packageName: '',
      className: '',
    }));
  return [...startups, ...events];
}

/** Turns Android's usage events into readings. It keeps nothing that the event history cannot rebuild. */
export class UsageReader {
  private cursor: Cursor | null = null;
  private readonly history: EventHistory;

  constructor(private readonly device: DeviceServices) {
    this.history = new EventHistory(device);
  }

  /** Makes the next reading replay the history from the stored checkpoint. */
  resetCursor(): void {
    this.cursor = null;
  }

  /** Rejects when a query fails, times out or is overtaken by a clock change. */
  async readUsage(
    state: EngineState,
    needsHistory: boolean,
  ): Promise<ForegroundReading> {
    const {clock, usageSource} = this.device;
    const clockReading = clock.readClock();
    const time = getCurrentTime(state, clockReading, clock);
    const anchor = state.checkpoint.historyAnchor ?? {
      wallOffsetMs: time.wallOffsetMs,
      lastEvent: null,
      staleUntilAt: null,
    };
    const clockChange = await this.history.detectClockChange(anchor, time);
    const bootAt = time.nowAt - clockReading.monotonicMs;
    const query = {time, anchor, clockChange};
    const cursor = needsHistory ? null : this.getUsableCursor(state, query);
    const batch = cursor
      ? await this.queryRecentEvents(cursor, query)
      : await this.queryHistory(state.checkpoint.settledAt, bootAt, query);
    const answerTime = getCurrentTime(
      {...state, time},
      clock.readClock(),
      clock,
    );
    if (answerTime.wallOffsetMs !== time.wallOffsetMs) {
      throw new Error('The wall clock moved during the query');
    }

    const {homePackageName} = usageSource.readDeviceStatus();
    const finalUntilAt = Math.max(batch.startAt, batch.finalUntilAt);
    // A rebuild reads the settled days only to find the app in front, unless it backfills.
    const start =
      cursor || needsHistory
        ? batch.startAt
        : Math.max(
            batch.startAt,
            Math.min(state.checkpoint.settledAt, finalUntilAt),
          );
    const {foreground, useIntervals, finalForeground} = replayEvents(
      cursor?.foreground ?? EMPTY_FOREGROUND,
      normalizeEvents(
        addStartupEvents(batch, [...state.checkpoint.unsettledBoots, bootAt]),
      ),
      {start, end: time.nowAt, finalUntilAt},
      homePackageName,
    );
    const calendar = createCalendar(time.wallOffsetMs, clock);
    const earlierOffsets = [
      ...(cursor?.earlierOffsets ?? []),
      ...findEarlierOffset(calendar, this.cursor?.time, time.nowAt),
    ];
    this.cursor = {
      startAt: finalUntilAt,
      foreground: finalForeground,
      useIntervals,
      time,
      earlierOffsets: earlierOffsets.filter(
        ({untilAt}) => untilAt > finalUntilAt,
      ),
    };
    return {
      untilAt: time.nowAt,
      answeredAt: answerTime.nowAt,
      useIntervals,
      overlap: cursor && {
        startAt: cursor.startAt,
        useIntervals: cursor.useIntervals,
      },
      calendar: addEarlierOffsets(calendar, earlierOffsets),
      historyAnchor: batch.anchor,
      foreground,
      packagesInUse: getPackagesInUse(foreground, homePackageName),
    };
  }

  private getUsableCursor(
    state: EngineState,
    {time, anchor, clockChange}: Query,
  ): Cursor | null {
    // If an earlier run saw the change, events of both clocks follow the cursor.
    const hasMixedClocks =
      clockChange === 'unshifted' &&
      state.time.wallOffsetMs !== anchor.wallOffsetMs;
    const isRecent = time.nowAt - (this.cursor?.startAt ?? -Infinity) < DAY_MS;
    return isRecent && !hasMixedClocks ? this.cursor : null;
  }

  private async queryHistory(
    settledAt: ElapsedTime,
    bootAt: ElapsedTime,
    query: Query,
  ): Promise<EventBatch> {
    const {nowAt, wallOffsetMs} = query.time;
    const anchor =
      query.clockChange === 'unshifted'
        ? await this.history.includeFutureEvents(
            alignAfterMissedChange(query.anchor, query.time, {
              settledAt,
              bootAt,
            }),
            nowAt,
          )
        : {...query.anchor, wallOffsetMs};
    const finalUntilAt = nowAt - MAX_EVENT_DELAY_MS;
    await this.history.markStaleEvents(finalUntilAt, anchor);

    const startAt = Math.max(
      settledAt - FOREGROUND_LOOKBACK_MS,
      nowAt - MAX_EVENT_AGE_MS,
    );
    // Stale events in the past cannot be told from new ones, so that part of the past is skipped.
    const staleUntilAt = anchor.staleUntilAt ?? -Infinity;
    const trustedStartAt =
      staleUntilAt - MAX_EVENT_AGE_MS < nowAt
        ? Math.max(startAt, Math.min(staleUntilAt + 1, finalUntilAt))
        : startAt;
    const events = await this.history.readEvents(
      {start: trustedStartAt, end: nowAt + MAX_EVENT_DELAY_MS},
      wallOffsetMs,
    );
    return {
      events,
      startAt,
      finalUntilAt,
      anchor: updateAnchor(anchor, events, wallOffsetMs),
    };
  }

  private async queryRecentEvents(
    {startAt}: Cursor,
    {time, anchor, clockChange}: Query,
  ): Promise<EventBatch> {
    const isUnshifted = clockChange === 'unshifted';
    const {wallOffsetMs} = isUnshifted ? anchor : time;
    const events = await this.history.readEvents(
      {start: startAt, end: time.nowAt + MAX_EVENT_DELAY_MS},
      wallOffsetMs,
    );
    const readAnchor = updateAnchor(anchor, events, wallOffsetMs);
    const nextAnchor = isUnshifted
      ? await this.history.includeFutureEvents(
          displaceAnchor(readAnchor, time),
          time.nowAt,
        )
      : readAnchor;
    if (clockChange !== 'none') {
      await this.history.markStaleEvents(time.nowAt, nextAnchor);
    }
    // Unshifted events carry the old clock's times, so the next query cannot overlap them.
    const finalUntilAt = time.nowAt - (isUnshifted ? 0 : MAX_EVENT_DELAY_MS);
    return {events, startAt, finalUntilAt, anchor: nextAnchor};
  }
}
