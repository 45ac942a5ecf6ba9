import {EMPTY_FOREGROUND, type Foreground} from '../../entities/Foreground';
import {getElapsedTime} from '../../entities/Time';
import {getWatchPeriod, selectWatchedApps} from '../../entities/WatchedApp';
import {PermissionDeniedError, type DeviceServices} from '../../shared/device';
import {createCalendar, type ElapsedTime} from '../../shared/lib/time';
import type {EngineState} from '../engineState';
import {UsageReader, type ForegroundReading} from './UsageReader';

/** The user may have moved to another app while a slower answer was on its way. */
const MAX_FRESH_LATENCY_MS = 250;

export type QueryOutcome = 'fresh' | 'slow' | 'failed' | 'denied';

export interface QueryResult {
  outcome: QueryOutcome;
  reading: ForegroundReading | null;
}

/** An answer also ages while its run waits for the mutex, behind the write of an edit. */
export function isAnswerFresh(
  {outcome, reading}: QueryResult,
  nowAt: ElapsedTime,
): boolean {
  return (
    outcome === 'fresh' &&
    reading !== null &&
    nowAt - reading.answeredAt <= MAX_FRESH_LATENCY_MS
  );
}

/** Decides whether to query, and remembers what the last query said about the foreground. */
export class UsageMonitor {
  lastOutcome: QueryOutcome = 'fresh';
  packagesInUse: readonly string[] = [];
  foreground: Foreground = EMPTY_FOREGROUND;

  private readonly reader: UsageReader;

  constructor(private readonly device: DeviceServices) {
    this.reader = new UsageReader(device);
  }

  /** Makes the next query replay the history from the stored checkpoint. */
  resetCursor(): void {
    this.reader.resetCursor();
  }

  async queryUsage(state: EngineState): Promise<QueryResult> {
    const result = await this.runQuery(state);
    this.lastOutcome = result.outcome;
    if (result.outcome !== 'failed') {
      this.packagesInUse = result.reading?.packagesInUse ?? [];
      this.foreground = result.reading?.foreground ?? EMPTY_FOREGROUND;
    }
    if (result.outcome === 'denied') {
      this.reader.resetCursor();
    }
    return result;
  }

  private async runQuery(state: EngineState): Promise<QueryResult> {
    if (!this.device.usageSource.hasUsageAccess()) {
      return {outcome: 'denied', reading: null};
    }
    const isAnyAppUnsettled = Object.values(state.watchedApps).some(
      app => getWatchPeriod(app).end > state.checkpoint.settledAt,
    );
    if (!isAnyAppUnsettled) {
      this.reader.resetCursor();
      return {outcome: 'fresh', reading: this.createEmptyReading(state)};
    }
    try {
      const needsHistory = selectWatchedApps(state).some(
        app => app.needsBackfill,
      );
      const reading = await this.reader.readUsage(state, needsHistory);
      const latencyMs = reading.answeredAt - reading.untilAt;
      // A second slow answer is accepted, or a slow phone would never block.
      const isSlow =
        latencyMs > MAX_FRESH_LATENCY_MS && this.lastOutcome !== 'slow';
      return {outcome: isSlow ? 'slow' : 'fresh', reading};
    } catch (error) {
      return {
        outcome: error instanceof PermissionDeniedError ? 'denied' : 'failed',
        reading: null,
      };
    }
  }

  private createEmptyReading(state: EngineState): ForegroundReading {
    const {clock} = this.device;
    const nowAt = getElapsedTime(state.checkpoint, clock.readClock());
    return {
      untilAt: nowAt,
      answeredAt: nowAt,
      historyAnchor: null,
      useIntervals: new Map(),
      overlap: null,
      calendar: createCalendar(state.time.wallOffsetMs, clock),
      packagesInUse: [],
      foreground: EMPTY_FOREGROUND,
    };
  }
}
