import {
  EMPTY_FOREGROUND,
  getPackagesInUse,
  isSameActivity,
  normalizeEvents,
  replayEvents,
  type Foreground,
  type ForegroundEvent,
  type UseIntervals,
} from '../../entities/Foreground';
import {getCurrentTime, type CurrentTime} from '../../entities/Time';
import type {UsageReading} from '../../entities/Usage';
import type {DeviceServices} from '../../shared/device';
import {
  createCalendar,
  DAY_MS,
  SECOND_MS,
  type Calendar,
  type ElapsedTime,
} from '../../shared/lib/time';
import type {EngineState} from '../engineState';
import {queryEvents} from './queryEvents';
import {StaleEventFilter} from './StaleEventFilter';

/** An event can become readable this long after it happened. */
export const MAX_EVENT_DELAY_MS = 3 * SECOND_MS;

/** How far back the event that resumed the app in front can lie. */
const FOREGROUND_LOOKBACK_MS = 3 * DAY_MS;
/** Longer than Android keeps events. */
const MAX_LOOKBACK_MS = 14 * DAY_MS;

export interface ForegroundReading extends UsageReading {
  packagesInUse: readonly string[];
  packagesBehindOverlay: readonly string[];
}

/** Where the next query starts. No late event can change `foreground`, which holds at `startAt`. */
interface Cursor {
  startAt: ElapsedTime;
  foreground: Foreground;
  /** The use after `startAt`, as last read. */
  useIntervals: UseIntervals;
  lastEvent: ForegroundEvent | undefined;
  time: CurrentTime;
}

interface EventBatch {
  events: ForegroundEvent[];
  startAt: ElapsedTime;
  /** The events before this time are final. */
  finalUntilAt: ElapsedTime;
}

/** Turns Android's usage events into readings. It keeps nothing that the event history cannot rebuild. */
export class UsageReader {
  private cursor: Cursor | null = null;
  private readonly staleEvents = new StaleEventFilter();

  constructor(private readonly device: DeviceServices) {}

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
    const isCursorUsable =
      !needsHistory &&
      this.cursor !== null &&
      time.nowAt - this.cursor.startAt < DAY_MS;
    const cursor = isCursorUsable ? this.cursor : null;
    const batch = cursor
      ? await this.queryRecentEvents(cursor, time)
      : await this.queryHistory(
          state.checkpoint.settledAt,
          time,
          time.nowAt - clockReading.monotonicMs,
        );
    if (
      getCurrentTime({...state, time}, clock.readClock(), clock)
        .wallOffsetMs !== time.wallOffsetMs
    ) {
      throw new Error('The wall clock moved during the query');
    }

    const {homePackageName} = usageSource.readDeviceStatus();
    const events = normalizeEvents(batch.events);
    const finalUntilAt = Math.max(batch.startAt, batch.finalUntilAt);
    const {foreground, useIntervals, finalForeground} = replayEvents(
      cursor?.foreground ?? EMPTY_FOREGROUND,
      events,
      {start: batch.startAt, end: time.nowAt, finalUntilAt},
      homePackageName,
    );
    const calendar = this.getCalendar(time);
    const lastEvent =
      events.filter(event => event.type !== 'startup').pop() ??
      cursor?.lastEvent;
    this.cursor = {
      startAt: finalUntilAt,
      foreground: finalForeground,
      useIntervals,
      lastEvent,
      time,
    };
    return {
      untilAt: time.nowAt,
      useIntervals,
      overlap: cursor && {
        startAt: cursor.startAt,
        useIntervals: cursor.useIntervals,
      },
      calendar,
      packagesInUse: getPackagesInUse(foreground, homePackageName),
      packagesBehindOverlay: foreground.packagesBehindOverlay,
    };
  }

  /**
   * A change of clock or time zone is signalled at once, so the time since the last reading passed
   * under the calendar of that reading.
   */
  private getCalendar(time: CurrentTime): Calendar {
    const calendar = createCalendar(time.wallOffsetMs, this.device.clock);
    const previousTime = this.cursor?.time;
    if (
      !previousTime ||
      calendar.toLocalTime(previousTime.nowAt) === previousTime.localTime
    ) {
      return calendar;
    }
    return {
      toLocalTime: at => at + previousTime.localTime - previousTime.nowAt,
    };
  }

  private async queryHistory(
    settledAt: ElapsedTime,
    time: CurrentTime,
    bootAt: ElapsedTime,
  ): Promise<EventBatch> {
    const {nowAt, wallOffsetMs} = time;
    const startAt = Math.max(
      settledAt - FOREGROUND_LOOKBACK_MS,
      nowAt - MAX_LOOKBACK_MS,
    );
    await this.markFutureEvents(nowAt + MAX_EVENT_DELAY_MS, time);
    const events = await queryEvents(
      this.device,
      {start: startAt, end: nowAt + MAX_EVENT_DELAY_MS},
      wallOffsetMs,
    );
    // Android 9 and earlier record no start-up event.
    const startup: ForegroundEvent = {
      type: 'startup',
      at: bootAt,
      packageName: '',
      className: '',
    };
    return {
      events: [startup, ...this.staleEvents.removeStale(events, wallOffsetMs)],
      startAt,
      finalUntilAt: nowAt - MAX_EVENT_DELAY_MS,
    };
  }

  private async queryRecentEvents(
    cursor: Cursor,
    time: CurrentTime,
  ): Promise<EventBatch> {
    const {nowAt} = time;
    const isHistoryAligned =
      cursor.time.wallOffsetMs === time.wallOffsetMs ||
      (await this.hasHistoryShifted(cursor, time));
    const {wallOffsetMs} = isHistoryAligned ? time : cursor.time;
    const events = this.staleEvents.removeStale(
      await queryEvents(
        this.device,
        {start: cursor.startAt, end: nowAt + MAX_EVENT_DELAY_MS},
        wallOffsetMs,
      ),
      wallOffsetMs,
    );
    if (isHistoryAligned) {
      return {
        events,
        startAt: cursor.startAt,
        finalUntilAt: nowAt - MAX_EVENT_DELAY_MS,
      };
    }
    // These events carry the old clock's times, so the next query cannot overlap them.
    await this.markFutureEvents(nowAt, time);
    return {events, startAt: cursor.startAt, finalUntilAt: nowAt};
  }

  /** After a clock change, tells whether the last known event has moved with the clock. */
  private async hasHistoryShifted(
    {lastEvent}: Cursor,
    {wallOffsetMs}: CurrentTime,
  ): Promise<boolean> {
    if (!lastEvent) {
      return true;
    }
    const events = await queryEvents(
      this.device,
      {start: lastEvent.at - SECOND_MS, end: lastEvent.at + SECOND_MS},
      wallOffsetMs,
    );
    return events.some(event => isSameActivity(event, lastEvent));
  }

  private async markFutureEvents(
    startAt: ElapsedTime,
    {wallOffsetMs}: CurrentTime,
  ): Promise<void> {
    const range = {start: startAt, end: startAt + FOREGROUND_LOOKBACK_MS};
    this.staleEvents.markStale(
      await queryEvents(this.device, range, wallOffsetMs),
      wallOffsetMs,
    );
  }
}
