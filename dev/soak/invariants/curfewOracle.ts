import type {CurfewWindow} from '../../../src/entities/Rule';
import {DAY_MS, MINUTE_MS} from '../../../src/shared/lib/time';

const WEEK_MS = 7 * DAY_MS;
/** Random curfews start and end on multiples of this. */
export const CURFEW_STEP_MS = 15 * MINUTE_MS;

/** Compares "HH:mm" strings, so that it shares no code with the app's curfew intervals. */
export function isCurfewMinute(
  curfews: readonly CurfewWindow[],
  localMs: number,
): boolean {
  const date = new Date(localMs);
  const time = date.toISOString().slice(11, 16);
  const today = date.getUTCDay();
  const yesterday = (today + 6) % 7;
  return curfews.some(({start, end, days}) =>
    start < end
      ? days.includes(today) && time >= start && time < end
      : (days.includes(today) && time >= start) ||
        (days.includes(yesterday) && time < end),
  );
}

export function hasFreedMinute(
  previous: readonly CurfewWindow[],
  next: readonly CurfewWindow[],
): boolean {
  for (let localMs = 0; localMs < WEEK_MS; localMs += CURFEW_STEP_MS) {
    if (isCurfewMinute(previous, localMs) && !isCurfewMinute(next, localMs)) {
      return true;
    }
  }
  return false;
}
