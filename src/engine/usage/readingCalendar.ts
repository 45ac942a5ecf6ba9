import type {CurrentTime} from '../../entities/Time';
import type {Calendar, ElapsedTime} from '../../shared/lib/time';

/** Local time minus elapsed time, as it was before a change of clock or time zone at `untilAt`. */
export interface EarlierOffset {
  untilAt: ElapsedTime;
  offsetMs: number;
}

/**
 * A change of clock or time zone is signalled at once, so the time since the previous reading
 * passed under the offset of that reading.
 */
export function findEarlierOffset(
  calendar: Calendar,
  previousTime: CurrentTime | undefined,
  nowAt: ElapsedTime,
): EarlierOffset[] {
  return !previousTime ||
    calendar.toLocalTime(previousTime.nowAt) === previousTime.localTime
    ? []
    : [{untilAt: nowAt, offsetMs: previousTime.localTime - previousTime.nowAt}];
}

/** Keeps each moment on the date that it had, so that a late event corrects the date that was credited. */
export function addEarlierOffsets(
  calendar: Calendar,
  earlierOffsets: readonly EarlierOffset[],
): Calendar {
  return {
    toLocalTime: at => {
      const earlier = earlierOffsets.find(({untilAt}) => at < untilAt);
      return earlier ? at + earlier.offsetMs : calendar.toLocalTime(at);
    },
  };
}
