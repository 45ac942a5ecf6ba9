import {startDevice, VIDEO} from './startDevice';

describe('native poll', () => {
  it('counts empty checks without signalling', async () => {
    const {device, services, signalTimesMs} = await startDevice();
    services.usageSource.setPollInterval(100);
    await device.advanceTime(3_600_000);
    expect(device.measurements.nativeQueryCount).toBe(36_000);
    expect(signalTimesMs).toEqual([]);
  });

  it('signals a new event once, at the next check', async () => {
    const {device, services, signalTimesMs} = await startDevice();
    services.usageSource.setPollInterval(500);
    await device.advanceTime(1200);
    await device.openApp(VIDEO);
    await device.advanceTime(5000);
    expect(signalTimesMs).toEqual([1500]);
  });

  it('signals a late event at the first check after it is readable', async () => {
    const {device, services, signalTimesMs} = await startDevice();
    device.setFaults({minEventLatenessMs: 2100, maxEventLatenessMs: 2100});
    services.usageSource.setPollInterval(500);
    await device.openApp(VIDEO);
    await device.advanceTime(5000);
    expect(signalTimesMs).toEqual([2500]);
  });

  it.each([
    ['keeps its phase for the same interval', 500, 500],
    ['restarts its phase for another interval', 400, 700],
  ])('%s', async (_title, intervalMs, expectedMs) => {
    const {device, services, signalTimesMs} = await startDevice();
    services.usageSource.setPollInterval(500);
    await device.advanceTime(300);
    services.usageSource.setPollInterval(intervalMs);
    await device.openApp(VIDEO);
    await device.advanceTime(1000);
    expect(signalTimesMs).toEqual([expectedMs]);
  });

  it('runs no check while the screen is off', async () => {
    const {device, services} = await startDevice();
    services.usageSource.setPollInterval(100);
    await device.turnScreenOff();
    await device.advanceTime(60_000);
    expect(device.measurements.nativeQueryCount).toBe(0);
  });

  it('finds a revoked permission at the next check', async () => {
    const {device, services, signalTimesMs} = await startDevice();
    services.usageSource.setPollInterval(5000);
    await device.setPermission('usage', false);
    await device.advanceTime(20_000);
    expect(signalTimesMs).toEqual([5000]);
  });

  it('signals screen, clock and zone changes with no interval set', async () => {
    const {device, signalTimesMs} = await startDevice();
    await device.turnScreenOff();
    await device.turnScreenOn();
    await device.setClock('2027-01-11T12:00:00');
    await device.setTimeZone('Asia/Tokyo');
    expect(signalTimesMs).toEqual([0, 0, 0, 0]);
  });
});
