import type {UsageEvent, UsageEventType} from '../../src/shared/device';
import type {Environment} from './environment';
import {drawBoolean} from './faults';

const MIN_API_LEVELS: Record<UsageEventType, number> = {
  resumed: 21,
  paused: 21,
  screenOn: 28,
  screenOff: 28,
  keyguardShown: 28,
  keyguardHidden: 28,
  stopped: 29,
  shutdown: 29,
  startup: 29,
};

export type UntimedEvent = Omit<UsageEvent, 'timestampMs'>;

export interface RecordedEvent {
  event: UsageEvent;
  /** True elapsed times. Both are `-Infinity` for a seeded event. */
  occurredAtMs: number;
  readableAtMs: number;
}

/** Android's usage event log, sorted by timestamp, then by insertion. */
export class UsageHistory {
  private records: RecordedEvent[] = [];
  private readonly environment: Environment;
  private readonly onRecord: (readableAtMs: number) => void;

  constructor(
    environment: Environment,
    onRecord: (readableAtMs: number) => void,
  ) {
    this.environment = environment;
    this.onRecord = onRecord;
  }

  recordSystemEvent(type: UsageEventType): void {
    this.recordEvents([{type, packageName: 'android', className: ''}]);
  }

  /** Records the events of one switch, with the faults that are set. */
  recordEvents(events: UntimedEvent[]): void {
    const {apiLevel, faults, faultRandom} = this.environment;
    const supportedEvents = events.filter(
      event => apiLevel >= MIN_API_LEVELS[event.type],
    );
    for (const event of this.swapEvents(supportedEvents)) {
      this.insertEvent(event);
      if (drawBoolean(faultRandom, faults.duplicateEventProbability)) {
        this.insertEvent(event);
      }
    }
  }

  seedEvents(events: readonly UsageEvent[]): void {
    const seededRecords = events.map(event => ({
      event: {...event},
      occurredAtMs: -Infinity,
      readableAtMs: -Infinity,
    }));
    this.records = seededRecords
      .concat(this.records)
      .sort((left, right) => left.event.timestampMs - right.event.timestampMs);
  }

  shiftTimestamps(shiftMs: number): void {
    for (const {event} of this.records) {
      event.timestampMs += shiftMs;
    }
  }

  /** Returns copies of the readable, unexpired events in [`sinceMs`, `untilMs`). */
  queryEvents(sinceMs: number, untilMs: number): UsageEvent[] {
    const {clock, faults} = this.environment;
    const oldestMs = clock.getWallMs() - faults.eventRetentionMs;
    return this.records
      .slice(
        this.findFirstIndex(Math.max(sinceMs, oldestMs)),
        this.findFirstIndex(untilMs),
      )
      .filter(record => record.readableAtMs <= clock.elapsedMs)
      .map(({event: {type, timestampMs, packageName, className}}) => ({
        type,
        timestampMs,
        packageName,
        className,
      }));
  }

  getRecords(): readonly RecordedEvent[] {
    return this.records;
  }

  listUnreadableRecords(): RecordedEvent[] {
    const {elapsedMs} = this.environment.clock;
    return this.records.filter(record => record.readableAtMs > elapsedMs);
  }

  private swapEvents(events: UntimedEvent[]): UntimedEvent[] {
    const {faults, faultRandom} = this.environment;
    const result: UntimedEvent[] = [];
    let canSwap = false;
    for (const event of events) {
      const isSwapped: boolean =
        canSwap &&
        result[result.length - 1]?.className !== event.className &&
        drawBoolean(faultRandom, faults.swapEventProbability);
      result.splice(result.length - (isSwapped ? 1 : 0), 0, event);
      canSwap = !isSwapped;
    }
    return result;
  }

  private insertEvent(event: UntimedEvent): void {
    const {clock, faults} = this.environment;
    const wallMs = clock.getWallMs();
    const timestampMs = wallMs - (wallMs % faults.timestampResolutionMs);
    const readableAtMs = clock.elapsedMs + this.drawLatenessMs();
    this.records.splice(this.findFirstIndex(timestampMs + 1), 0, {
      event: {...event, timestampMs},
      occurredAtMs: clock.elapsedMs,
      readableAtMs,
    });
    this.onRecord(readableAtMs);
  }

  private drawLatenessMs(): number {
    const {faults, faultRandom} = this.environment;
    const rangeMs = faults.maxEventLatenessMs - faults.minEventLatenessMs;
    const extraMs = rangeMs > 0 ? Math.round(faultRandom() * rangeMs) : 0;
    return faults.minEventLatenessMs + extraMs;
  }

  /** Binary search for the first record at or after `timestampMs`. */
  private findFirstIndex(timestampMs: number): number {
    let lowIndex = 0;
    let highIndex = this.records.length;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      const record = this.records[middleIndex];
      if (record && record.event.timestampMs < timestampMs) {
        lowIndex = middleIndex + 1;
      } else {
        highIndex = middleIndex;
      }
    }
    return lowIndex;
  }
}
