import {nativeScheduler} from './fakeNativeModules';
import {createAndroidScheduler} from '../../../src/shared/native/androidScheduler';

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

function startMaintenanceTask() {
  nativeScheduler.claimMaintenanceTask.mockReturnValueOnce(true);
  nativeScheduler.onMaintenanceTaskStarted.emitEvent();
}

describe('timers', () => {
  it('runs only the callback of the timer that fired', () => {
    const scheduler = createAndroidScheduler();
    const firedNames: string[] = [];
    scheduler.scheduleTimer(200, () => firedNames.push('slow'));
    const timerId = scheduler.scheduleTimer(100, () => firedNames.push('fast'));

    nativeScheduler.onTimerFired.emitEvent(timerId);

    expect(firedNames).toEqual(['fast']);
  });

  it('rounds a fractional delay up', () => {
    createAndroidScheduler().scheduleTimer(99.2, jest.fn());

    expect(nativeScheduler.scheduleTimer).toHaveBeenCalledWith(1, 100);
  });

  it('cancels the native timer', () => {
    const scheduler = createAndroidScheduler();

    scheduler.cancelTimer(scheduler.scheduleTimer(100, jest.fn()));

    expect(nativeScheduler.cancelTimer).toHaveBeenCalledWith(1);
  });

  it('ignores the queued event of a cancelled timer', () => {
    const scheduler = createAndroidScheduler();
    const callback = jest.fn();
    const timerId = scheduler.scheduleTimer(100, callback);

    scheduler.cancelTimer(timerId);
    nativeScheduler.onTimerFired.emitEvent(timerId);

    expect(callback).not.toHaveBeenCalled();
  });
});

describe('the maintenance task', () => {
  it('runs at subscription when it started the process', () => {
    const handler = jest.fn();
    startMaintenanceTask();

    createAndroidScheduler().subscribeToMaintenanceTask(handler);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('does not run before Android starts it', () => {
    const handler = jest.fn();

    createAndroidScheduler().subscribeToMaintenanceTask(handler);

    expect(handler).not.toHaveBeenCalled();
  });

  it('stays unfinished while the handler is pending', async () => {
    createAndroidScheduler().subscribeToMaintenanceTask(
      () => new Promise(() => {}),
    );

    startMaintenanceTask();
    await flushPromises();

    expect(nativeScheduler.finishMaintenanceTask).not.toHaveBeenCalled();
  });

  it('finishes when the handler resolves', async () => {
    createAndroidScheduler().subscribeToMaintenanceTask(async () => {});

    startMaintenanceTask();
    await flushPromises();

    expect(nativeScheduler.finishMaintenanceTask).toHaveBeenCalledTimes(1);
  });

  it('finishes when the handler rejects', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    createAndroidScheduler().subscribeToMaintenanceTask(() =>
      Promise.reject(new Error('The write failed.')),
    );

    startMaintenanceTask();
    await flushPromises();

    expect(nativeScheduler.finishMaintenanceTask).toHaveBeenCalledTimes(1);
  });
});
