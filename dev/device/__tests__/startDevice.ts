import type {DeviceServices} from '../../../src/shared/device';
import {SimulatedDevice, type SimulatedDeviceOptions} from '..';

export const VIDEO = 'com.example.video';
export const CHAT = 'com.example.chat';
export const COVER_TEXT = {
  title: 'Halt',
  homeLabel: 'Home',
  openLabel: 'Open',
  openHint: 'Hint',
};

/** Starts an app that does nothing. `services` belongs to its first process. */
export async function startDevice(
  options: Partial<SimulatedDeviceOptions> = {},
) {
  const device = new SimulatedDevice({
    timeZone: 'Europe/Berlin',
    startTime: '2027-01-11T09:00:00',
    ...options,
  });
  const servicesByProcess: DeviceServices[] = [];
  device.installApplication(services => servicesByProcess.push(services));
  await device.restartProcess();
  const services = servicesByProcess[0]!;

  const signalTimesMs: number[] = [];
  services.usageSource.subscribe(() =>
    signalTimesMs.push(device.getElapsedMs()),
  );
  return {device, services, servicesByProcess, signalTimesMs};
}

/** Returns the events that `action` records, as "type package" without the package's prefix. */
export async function captureEvents(
  device: SimulatedDevice,
  action: () => Promise<unknown>,
) {
  const earlierRecords = [...device.getRecordedEvents()];
  await action();
  return device
    .getRecordedEvents()
    .filter(record => !earlierRecords.includes(record))
    .map(({event}) => `${event.type} ${event.packageName.split('.').pop()}`);
}
