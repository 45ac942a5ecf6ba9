import type {ForegroundEvent} from '../../entities/Foreground';
import type {DeviceServices, UsageEvent} from '../../shared/device';
import {DAY_MS, SECOND_MS, type Interval} from '../../shared/lib/time';

/** An event can become readable this long after it happened. */
export const MAX_EVENT_DELAY_MS = 3 * SECOND_MS;
/** Longer than Android keeps events. */
export const MAX_EVENT_AGE_MS = 14 * DAY_MS;

const QUERY_TIMEOUT_MS = 2 * SECOND_MS;

function queryWithTimeout(
  {usageSource, scheduler}: DeviceServices,
  sinceMs: number,
  untilMs: number,
): Promise<UsageEvent[]> {
  return new Promise((resolve, reject) => {
    const timerId = scheduler.scheduleTimer(QUERY_TIMEOUT_MS, () =>
      reject(
        new Error(
          `getForegroundEvents took longer than ${QUERY_TIMEOUT_MS} ms`,
        ),
      ),
    );
    usageSource
      .getForegroundEvents(sinceMs, untilMs)
      .then(resolve, reject)
      .then(() => scheduler.cancelTimer(timerId))
      // The promise has settled, so a timer that could not be cancelled does no harm.
      .catch(reject);
  });
}

/** Reads the events in `range` of elapsed time, one day per call so that no call times out. */
export async function queryEvents(
  device: DeviceServices,
  range: Interval,
  wallOffsetMs: number,
): Promise<ForegroundEvent[]> {
  const events: ForegroundEvent[] = [];
  for (let start = range.start; start < range.end; start += DAY_MS) {
    const end = Math.min(start + DAY_MS, range.end);
    const dayEvents = await queryWithTimeout(
      device,
      start + wallOffsetMs,
      end + wallOffsetMs,
    );
    for (const {type, timestampMs, packageName, className} of dayEvents) {
      events.push({
        type,
        at: timestampMs - wallOffsetMs,
        packageName,
        className,
      });
    }
  }
  return events;
}
