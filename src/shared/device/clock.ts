export interface ClockReading {
  /** Wall-clock epoch time. The user can move it. */
  wallMs: number;
  /** Time since boot, deep sleep included. */
  monotonicMs: number;
  bootCount: number;
  isAutomaticTime: boolean;
  is24HourFormat: boolean;
}

export interface Clock {
  readClock(): ClockReading;
  /** Minutes east of UTC at `epochMs`, in the current time zone. Hermes's `Date` caches the zone. */
  getUtcOffsetMin(epochMs: number): number;
}
