import type {ClockReading} from '../../src/shared/device';
import {getTimeZone, type TimeZone} from './TimeZone';

/** The phone booted an hour before the simulation starts. */
const INITIAL_BOOT_TIME_MS = -3_600_000;

export class VirtualClock {
  /** True time since the simulation started. Clock changes and reboots do not affect it. */
  elapsedMs = 0;
  /** The part of `elapsedMs` outside deep sleep. Native timers run on it. */
  awakeMs = 0;
  timeZone: TimeZone;
  is24HourFormat: boolean;
  private isAutomaticTime = true;
  private wallOffsetMs: number;
  private bootTimeMs = INITIAL_BOOT_TIME_MS;
  private bootCount = 1;

  constructor(timeZone: string, startTime: string, is24HourFormat: boolean) {
    this.timeZone = getTimeZone(timeZone);
    this.wallOffsetMs = this.timeZone.parseLocalTime(startTime);
    this.is24HourFormat = is24HourFormat;
  }

  getWallMs(): number {
    return this.elapsedMs + this.wallOffsetMs;
  }

  readClock(): ClockReading {
    return {
      wallMs: this.getWallMs(),
      monotonicMs: this.elapsedMs - this.bootTimeMs,
      bootCount: this.bootCount,
      isAutomaticTime: this.isAutomaticTime,
      is24HourFormat: this.is24HourFormat,
    };
  }

  advanceTime(durationMs: number, isAwake: boolean): void {
    this.elapsedMs += durationMs;
    if (isAwake) {
      this.awakeMs += durationMs;
    }
  }

  /** Turns automatic time off, and returns how far the wall clock moved. */
  setLocalTime(localTime: string): number {
    const shiftMs = this.timeZone.parseLocalTime(localTime) - this.getWallMs();
    this.wallOffsetMs += shiftMs;
    this.isAutomaticTime = false;
    return shiftMs;
  }

  recordBoot(): void {
    this.bootTimeMs = this.elapsedMs;
    this.bootCount += 1;
  }
}
