const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

const LOCAL_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{3})?)?$/;

/** The offsets of one UTC day, which has at most one transition. */
interface DayOffsets {
  startOffsetMin: number;
  endOffsetMin: number;
  transitionMs: number;
}

const timeZonesByName = new Map<string, TimeZone>();

/** Returns the shared instance for an IANA zone. Throws a `RangeError` for an unknown `name`. */
export function getTimeZone(name: string): TimeZone {
  const timeZone = timeZonesByName.get(name) ?? new TimeZone(name);
  timeZonesByName.set(name, timeZone);
  return timeZone;
}

/** UTC offsets from `Intl`, cached per day because each `Intl` call takes microseconds. */
export class TimeZone {
  readonly name: string;
  private readonly formatter: Intl.DateTimeFormat;
  private readonly offsetsByDayIndex = new Map<number, DayOffsets>();

  constructor(name: string) {
    this.name = name;
    this.formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: name,
      timeZoneName: 'longOffset',
    });
  }

  getUtcOffsetMin(epochMs: number): number {
    const dayIndex = Math.floor(epochMs / DAY_MS);
    let offsets = this.offsetsByDayIndex.get(dayIndex);
    if (!offsets) {
      offsets = this.computeDayOffsets(dayIndex);
      this.offsetsByDayIndex.set(dayIndex, offsets);
    }
    return epochMs < offsets.transitionMs
      ? offsets.startOffsetMin
      : offsets.endOffsetMin;
  }

  /** A repeated local time resolves to its first occurrence, and a skipped one moves forward. */
  parseLocalTime(localTime: string): number {
    const localMs = Date.parse(`${localTime}Z`);
    if (!LOCAL_TIME_PATTERN.test(localTime) || Number.isNaN(localMs)) {
      throw new RangeError(
        `Expected a local time as YYYY-MM-DDTHH:mm:ss, received "${localTime}"`,
      );
    }
    const earlierOffsetMin = this.getUtcOffsetMin(localMs - DAY_MS);
    const laterOffsetMin = this.getUtcOffsetMin(localMs + DAY_MS);
    const validOffsetMin = [earlierOffsetMin, laterOffsetMin].find(
      offsetMin =>
        this.getUtcOffsetMin(localMs - offsetMin * MINUTE_MS) === offsetMin,
    );
    return localMs - (validOffsetMin ?? earlierOffsetMin) * MINUTE_MS;
  }

  /** Returns YYYY-MM-DDTHH:mm:ss. */
  formatLocalTime(epochMs: number): string {
    const localMs = epochMs + this.getUtcOffsetMin(epochMs) * MINUTE_MS;
    return new Date(localMs).toISOString().slice(0, 19);
  }

  private computeDayOffsets(dayIndex: number): DayOffsets {
    let lowMs = dayIndex * DAY_MS;
    let highMs = lowMs + DAY_MS;
    const startOffsetMin = this.readOffsetMin(lowMs);
    const endOffsetMin = this.readOffsetMin(highMs);
    while (startOffsetMin !== endOffsetMin && highMs - lowMs > 1) {
      const middleMs = Math.floor((lowMs + highMs) / 2);
      if (this.readOffsetMin(middleMs) === startOffsetMin) {
        lowMs = middleMs;
      } else {
        highMs = middleMs;
      }
    }
    return {startOffsetMin, endOffsetMin, transitionMs: highMs};
  }

  private readOffsetMin(epochMs: number): number {
    const match = /GMT([+-])(\d\d):(\d\d)/.exec(this.formatter.format(epochMs));
    if (!match) {
      return 0;
    }
    const [, sign, hours, minutes] = match;
    return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes));
  }
}
