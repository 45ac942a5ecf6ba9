import {z} from 'zod/v3';
import type {ClockReading} from '../../../shared/device';
import {createRecordSlice} from '../../../shared/lib/recordSlice';
import {MINUTE_MS, type ElapsedTime} from '../../../shared/lib/time';

const MAX_BOOT_COUNT = 50;
const CLOCK_ROLLBACK_TOLERANCE_MS = 2 * MINUTE_MS;

/** Ties Android's event history, which is in wall time, to the elapsed timeline. */
const historyAnchorSchema = z.object({
  /** Wall time minus elapsed time at the last successful query. */
  wallOffsetMs: z.number(),
  /** After a clock change, its position tells whether Android moved the history too. */
  lastEvent: z.object({at: z.number(), className: z.string()}).nullable(),
  /** Events that were recorded under an earlier clock can lie anywhere up to this time. */
  staleUntilAt: z.number().nullable(),
});

/** Ties the elapsed timeline to one reading of the device's clocks. */
export const checkpointSchema = z.object({
  takenAt: z.number(),
  wallMs: z.number(),
  monotonicMs: z.number(),
  bootCount: z.number(),
  isAutomaticTime: z.boolean(),
  /** Usage and gold are accounted for up to here. */
  settledAt: z.number(),
  historyAnchor: historyAnchorSchema.nullable(),
  /** The boots since `settledAt`, which Android 9 and earlier do not record. */
  unsettledBoots: z.array(z.number()),
});

export type HistoryAnchor = z.infer<typeof historyAnchorSchema>;
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** Starts the elapsed timeline at `startAt`. */
export function createCheckpoint(
  reading: ClockReading,
  startAt: ElapsedTime,
): Checkpoint {
  const {wallMs, monotonicMs, bootCount, isAutomaticTime} = reading;
  return {
    takenAt: startAt,
    wallMs,
    monotonicMs,
    bootCount,
    isAutomaticTime,
    settledAt: startAt,
    unsettledBoots: [],
    historyAnchor: null,
  };
}

export const checkpointSlice = createRecordSlice<Checkpoint, 'checkpoint'>(
  'checkpoint',
  {
    takenAt: 0,
    wallMs: 0,
    monotonicMs: 0,
    bootCount: 0,
    isAutomaticTime: false,
    settledAt: 0,
    unsettledBoots: [],
    historyAnchor: null,
  },
);

function hasRebooted(checkpoint: Checkpoint, reading: ClockReading): boolean {
  return (
    reading.bootCount !== checkpoint.bootCount ||
    reading.monotonicMs < checkpoint.monotonicMs
  );
}

export function getElapsedTime(
  checkpoint: Checkpoint,
  reading: ClockReading,
): ElapsedTime {
  if (!hasRebooted(checkpoint, reading)) {
    return checkpoint.takenAt + reading.monotonicMs - checkpoint.monotonicMs;
  }
  // Only the wall clock spans a reboot, and only automatic time keeps the user from setting it.
  const isWallClockTrusted =
    checkpoint.isAutomaticTime && reading.isAutomaticTime;
  const wallGapMs = isWallClockTrusted ? reading.wallMs - checkpoint.wallMs : 0;
  return checkpoint.takenAt + Math.max(wallGapMs, reading.monotonicMs);
}

export function advanceCheckpoint(
  checkpoint: Checkpoint,
  reading: ClockReading,
): Checkpoint {
  const nowAt = getElapsedTime(checkpoint, reading);
  const boots = hasRebooted(checkpoint, reading)
    ? [...checkpoint.unsettledBoots, nowAt - reading.monotonicMs]
    : checkpoint.unsettledBoots;
  return {
    ...createCheckpoint(reading, nowAt),
    unsettledBoots: boots
      .filter(at => at > checkpoint.settledAt)
      .slice(-MAX_BOOT_COUNT),
    settledAt: checkpoint.settledAt,
    historyAnchor: checkpoint.historyAnchor,
  };
}

export function isClockBehindAfterReboot(
  checkpoint: Checkpoint,
  reading: ClockReading,
): boolean {
  return (
    hasRebooted(checkpoint, reading) &&
    checkpoint.wallMs - reading.wallMs > CLOCK_ROLLBACK_TOLERANCE_MS
  );
}
