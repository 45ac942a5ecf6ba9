import {z} from 'zod/v3';
import type {ClockReading} from '../../../shared/device';
import {createRecordSlice} from '../../../shared/lib/recordSlice';
import {MINUTE_MS, type ElapsedTime} from '../../../shared/lib/time';

const CLOCK_ROLLBACK_TOLERANCE_MS = 2 * MINUTE_MS;

/** Ties the elapsed timeline to one reading of the device's clocks. */
export const checkpointSchema = z.object({
  takenAt: z.number(),
  wallMs: z.number(),
  monotonicMs: z.number(),
  bootCount: z.number(),
  isAutomaticTime: z.boolean(),
  /** Usage and gold are accounted for up to here. */
  settledAt: z.number(),
});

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
  return {
    ...createCheckpoint(reading, getElapsedTime(checkpoint, reading)),
    settledAt: checkpoint.settledAt,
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
