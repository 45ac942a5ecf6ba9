import {
  EMPTY_FOREGROUND,
  normalizeEvents,
  replayEvents,
} from '../../entities/Foreground';
import type {DeviceServices} from '../../shared/device';
import {sumIntervals} from '../../shared/lib/time';
import {queryEvents} from './queryEvents';

/** Reads how long each package was in use during the last `durationMs`, watched or not. */
export async function readUsageTotals(
  device: DeviceServices,
  durationMs: number,
): Promise<Map<string, number>> {
  const {wallMs} = device.clock.readClock();
  const range = {start: wallMs - durationMs, end: wallMs, finalUntilAt: wallMs};
  const events = normalizeEvents(await queryEvents(device, range, 0));
  const {homePackageName} = device.usageSource.readDeviceStatus();
  const {useIntervals} = replayEvents(
    EMPTY_FOREGROUND,
    events,
    range,
    homePackageName,
  );
  return new Map(
    [...useIntervals].map(([packageName, intervals]) => [
      packageName,
      sumIntervals(intervals),
    ]),
  );
}
