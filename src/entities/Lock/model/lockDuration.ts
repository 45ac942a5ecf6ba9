import type {Random} from '../../../shared/device';
import {pickInteger} from '../../../shared/lib/random';
import {
  findNextMidnight,
  MINUTE_MS,
  type Calendar,
  type ElapsedTime,
} from '../../../shared/lib/time';

export const MIN_LOCK_DURATION_MS = 15 * MINUTE_MS;

/** Minutes, or until the next local midnight. */
export type LockDuration = number | 'midnight';

export function getLockEndAt(
  duration: LockDuration,
  startsAt: ElapsedTime,
  calendar: Calendar,
): ElapsedTime {
  return duration === 'midnight'
    ? Math.max(
        findNextMidnight(calendar, startsAt),
        startsAt + MIN_LOCK_DURATION_MS,
      )
    : startsAt + duration * MINUTE_MS;
}

/** Returns 60, 75, … or 180 minutes, in milliseconds. */
export function generateRandomLockDurationMs(random: Random): number {
  return pickInteger(random, 4, 12) * 15 * MINUTE_MS;
}
