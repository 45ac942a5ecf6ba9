import {Mutex} from 'async-mutex';
import {startDevice} from './startDevice';

describe('timers and the 15-minute job', () => {
  it('stalls a timer while the screen is off', async () => {
    const {device, services} = await startDevice();
    const fireTimesMs: number[] = [];
    services.scheduler.scheduleTimer(2000, () =>
      fireTimesMs.push(device.getElapsedMs()),
    );
    await device.turnScreenOff();
    await device.advanceTime(60_000);
    await device.turnScreenOn();
    await device.advanceTime(5000);
    expect(fireTimesMs).toEqual([62_000]);
  });

  it('fires a timer with the screen off while the job runs', async () => {
    const {device, services} = await startDevice();
    const finishTimesMs: number[] = [];
    services.scheduler.subscribeToMaintenanceTask(async () => {
      await new Promise<void>(resolve =>
        services.scheduler.scheduleTimer(2000, resolve),
      );
      finishTimesMs.push(device.getElapsedMs());
    });
    services.scheduler.scheduleMaintenanceTask();
    await device.turnScreenOff();
    await device.advanceTime(2_000_000);
    expect(finishTimesMs).toEqual([902_000, 1_802_000]);
  });

  it('runs an overdue job once after a boot, when its handler is set', async () => {
    const {device, services, servicesByProcess} = await startDevice();
    const handler = jest.fn(async () => {});
    services.scheduler.scheduleMaintenanceTask();
    await device.reboot({offDurationMs: 3_600_000});
    servicesByProcess[1]!.scheduler.subscribeToMaintenanceTask(handler);
    await device.waitUntilIdle();
    expect(handler).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['leaves a killed process dead by default', false, null],
    ['can restart a killed process for the job', true, 2],
  ])('%s', async (_title, restartsProcessForJob, expectedProcessId) => {
    const {device, services} = await startDevice({
      faults: {restartsProcessForJob},
    });
    services.scheduler.scheduleMaintenanceTask();
    await device.killProcess();
    await device.advanceTime(900_000);
    expect(device.getState().processId).toBe(expectedProcessId);
  });
});

describe('process', () => {
  it('does not start at boot with neither the service nor the job', async () => {
    const {device} = await startDevice();
    await device.reboot();
    expect(device.getState().processId).toBeNull();
  });

  it('ignores the calls of a dead process and never answers them', async () => {
    const {device, services} = await startDevice();
    const onSettle = jest.fn();
    await device.killProcess();
    await device.restartProcess();
    services.storage.writeItems({key: 'value'}).then(onSettle, onSettle);
    await device.advanceTime(1000);
    expect(device.getStorageItems()).toEqual({});
    expect(onSettle).not.toHaveBeenCalled();
  });

  it('retries a refused service start when the main activity resumes', async () => {
    const {device, services} = await startDevice({
      faults: {refusesServiceStarts: true},
    });
    services.scheduler.startMonitoring();
    expect(services.scheduler.isMonitoring()).toBe(false);
    device.setFaults({refusesServiceStarts: false});
    await device.openMainActivity();
    expect(services.scheduler.isMonitoring()).toBe(true);
  });
});

describe('storage', () => {
  it.each([
    ['beforeCommit', {key: 'first'}],
    ['afterCommit', {key: 'second'}],
  ] as const)('kills the process at a write, %s', async (timing, expected) => {
    const {device, services} = await startDevice();
    device.killProcessAtWrite(2, timing);
    for (const value of ['first', 'second', 'third']) {
      services.storage.writeItems({key: value});
    }
    await device.waitUntilIdle();
    expect(device.getStorageItems()).toEqual(expected);
  });

  it('queues a read behind a slow write', async () => {
    const {device, services} = await startDevice({faults: {writeDelayMs: 300}});
    services.storage.writeItems({key: 'value'});
    const items = services.storage.readItems(['key']);
    await device.advanceTime(300);
    expect(await items).toEqual({key: 'value'});
  });

  it('measures a write in UTF-8 bytes', async () => {
    const {device, services} = await startDevice();
    await services.storage.writeItems({k: 'é城🐉'});
    expect(device.measurements.writes).toMatchObject([{byteCount: 10}]);
  });
});

describe('actions', () => {
  afterEach(() => jest.useRealTimers());

  it('waits for a long mutex queue under fake timers', async () => {
    jest.useFakeTimers();
    const {device, services} = await startDevice();
    const mutex = new Mutex();
    for (let index = 0; index < 500; index += 1) {
      mutex.runExclusive(() => services.storage.writeItems({key: `${index}`}));
    }
    await device.waitUntilIdle();
    expect(device.getStorageItems()).toEqual({key: '499'});
  });

  it('runs overlapping actions in call order', async () => {
    const {device, signalTimesMs} = await startDevice();
    await Promise.all([device.advanceTime(1000), device.turnScreenOff()]);
    expect(signalTimesMs).toEqual([1000]);
  });

  it('rejects with the error that a timer callback throws', async () => {
    const {device, services} = await startDevice();
    services.scheduler.scheduleTimer(10, () => {
      throw new Error('Callback failed');
    });
    await expect(device.advanceTime(10)).rejects.toThrow('Callback failed');
  });

  it('rejects when a zero-delay timer reschedules itself', async () => {
    const {device, services} = await startDevice();
    const scheduleAgain = () => {
      services.scheduler.scheduleTimer(0, scheduleAgain);
    };
    scheduleAgain();
    await expect(device.waitUntilIdle()).rejects.toThrow('Timers loop');
  });
});
