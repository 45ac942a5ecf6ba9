import type {Clock, ClockReading} from '../../../shared/device';
import {createRecordSlice} from '../../../shared/lib/recordSlice';
import {
  createCalendar,
  getDate,
  type ElapsedTime,
  type LocalTime,
} from '../../../shared/lib/time';
import {getElapsedTime, type Checkpoint} from './checkpoint';

/** The two clocks are not read in one instant, so their difference jitters. */
export const CLOCK_JITTER_MS = 100;

/** The time of an engine run. */
export interface CurrentTime {
  nowAt: ElapsedTime;
  localTime: LocalTime;
  date: string;
  /** Wall-clock time minus elapsed time. It changes only when the wall clock is moved. */
  wallOffsetMs: number;
  is24HourFormat: boolean;
}

export interface TimeState {
  time: CurrentTime;
  checkpoint: Checkpoint;
}

export const timeSlice = createRecordSlice<CurrentTime, 'time'>('time', {
  nowAt: 0,
  localTime: 0,
  date: getDate(0),
  wallOffsetMs: 0,
  is24HourFormat: true,
});

export function getCurrentTime(
  state: TimeState,
  reading: ClockReading,
  clock: Clock,
): CurrentTime {
  const nowAt = getElapsedTime(state.checkpoint, reading);
  const measuredOffsetMs = reading.wallMs - nowAt;
  const isClockMoved =
    Math.abs(measuredOffsetMs - state.time.wallOffsetMs) > CLOCK_JITTER_MS;
  const wallOffsetMs = isClockMoved
    ? measuredOffsetMs
    : state.time.wallOffsetMs;
  const localTime = createCalendar(wallOffsetMs, clock).toLocalTime(nowAt);
  return {
    nowAt,
    localTime,
    date: getDate(localTime),
    wallOffsetMs,
    is24HourFormat: reading.is24HourFormat,
  };
}
