import {captureEvents, CHAT, startDevice, VIDEO} from './startDevice';

const START_MS = Date.parse('2027-01-11T08:00:00Z');

describe('events of a switch', () => {
  it.each([
    ['in order', {}, ['paused video', 'resumed chat', 'stopped video']],
    ['on API 26', {apiLevel: 26}, ['paused video', 'resumed chat']],
    [
      'swapped',
      {faults: {swapEventProbability: 1}},
      ['resumed chat', 'paused video', 'stopped video'],
    ],
    [
      'with no pause',
      {faults: {missingPauseProbability: 1}},
      ['resumed chat', 'stopped video'],
    ],
    [
      'with no closing event',
      {faults: {missingCloseProbability: 1}},
      ['resumed chat'],
    ],
    [
      'duplicated',
      {apiLevel: 26, faults: {duplicateEventProbability: 1}},
      ['paused video', 'paused video', 'resumed chat', 'resumed chat'],
    ],
  ])('records them %s', async (_title, options, expected) => {
    const {device} = await startDevice(options);
    await device.openApp(VIDEO);
    const events = await captureEvents(device, () => device.openApp(CHAT));
    expect(events).toEqual(expected);
  });

  it('stops the old instance late, after a new one of its class resumes', async () => {
    const {device} = await startDevice();
    await device.openApp(VIDEO);
    device.setFaults({reusesActivityClass: true, stopDelayMs: 800});
    await device.switchActivity(VIDEO);
    await device.advanceTime(1000);
    const className = 'com.example.video.MainActivity';
    expect(device.getRecordedEvents().slice(-3)).toMatchObject([
      {occurredAtMs: 0, event: {type: 'paused', className}},
      {occurredAtMs: 0, event: {type: 'resumed', className}},
      {occurredAtMs: 800, event: {type: 'stopped', className}},
    ]);
  });

  it('never pauses an app that is a live tile in Recents', async () => {
    const {device} = await startDevice({faults: {hasLiveTile: true}});
    await device.openApp(VIDEO);
    const events = await captureEvents(device, async () => {
      await device.openRecents();
      await device.closeRecents();
    });
    expect(events).toEqual([
      'resumed launcher',
      'paused launcher',
      'stopped launcher',
    ]);
  });

  it('pauses an app in picture-in-picture without stopping it', async () => {
    const {device} = await startDevice();
    await device.openApp(VIDEO);
    const events = await captureEvents(device, () =>
      device.enterPictureInPicture(VIDEO),
    );
    expect(events).toEqual(['paused video', 'resumed launcher']);
  });

  it('resumes the screen saver while the screen is off', async () => {
    const {device} = await startDevice();
    const events = await captureEvents(device, () => device.startScreenSaver());
    expect(events).toEqual([
      'screenOff android',
      'paused launcher',
      'resumed android',
      'stopped launcher',
    ]);
  });

  it('records no closing event at a power cut', async () => {
    const {device} = await startDevice();
    await device.openApp(VIDEO);
    expect(await captureEvents(device, () => device.reboot())).toEqual([
      'startup android',
      'screenOn android',
      'resumed launcher',
    ]);
  });

  it('gives the same faulty history for the same seed', async () => {
    const recordHistory = async (seed: number) => {
      const faults = {maxEventLatenessMs: 3000};
      const {device} = await startDevice({seed, faults});
      await device.openApp(VIDEO);
      return device.getRecordedEvents();
    };
    expect(await recordHistory(7)).toEqual(await recordHistory(7));
    expect(await recordHistory(7)).not.toEqual(await recordHistory(8));
  });
});

describe('event queries', () => {
  it('includes sinceMs and excludes untilMs', async () => {
    const {device, services} = await startDevice();
    device.seedAppSessions([
      {packageName: VIDEO, startMs: 1000, durationMs: 500},
    ]);
    expect(
      await services.usageSource.getForegroundEvents(1000, 1500),
    ).toMatchObject([{type: 'resumed', timestampMs: 1000}]);
  });

  it('rejects a range over one day', async () => {
    const {services} = await startDevice();
    await expect(
      services.usageSource.getForegroundEvents(0, 86_400_001),
    ).rejects.toThrow('exceeds one day');
  });

  it('rejects between a boot and the first unlock', async () => {
    const {device, services, servicesByProcess} = await startDevice({
      faults: {hasKeyguard: true},
    });
    services.scheduler.startMonitoring();
    await device.reboot();
    await expect(
      servicesByProcess[1]!.usageSource.getForegroundEvents(0, 1),
    ).rejects.toThrow('before the first unlock');
  });

  it('omits expired events', async () => {
    const {device, services} = await startDevice({
      faults: {eventRetentionMs: 1000},
    });
    await device.advanceTime(1001);
    expect(
      await services.usageSource.getForegroundEvents(START_MS, START_MS + 1),
    ).toEqual([]);
  });

  it('answers a delayed query late, with the events as of the call', async () => {
    const {device, services} = await startDevice();
    const onAnswer = jest.fn();
    await device.delayUsageCalls(1, 4000);
    services.usageSource
      .getForegroundEvents(START_MS, START_MS + 9000)
      .then(events => onAnswer(device.getElapsedMs(), events.length));
    await device.openApp(VIDEO);
    await device.advanceTime(9000);
    expect(onAnswer.mock.calls).toEqual([[4000, 1]]);
  });

  it.each([
    ['shifts the history with the clock', false, '2027-01-11T09:00:00Z'],
    ['can leave the history unshifted', true, '2027-01-11T08:00:00Z'],
  ])('%s', async (_title, keepsHistoryUnshifted, expectedTime) => {
    const {device} = await startDevice({faults: {keepsHistoryUnshifted}});
    await device.setClock('2027-01-11T10:00:00');
    expect(device.getRecordedEvents()).toMatchObject([
      {event: {timestampMs: Date.parse(expectedTime)}},
    ]);
  });
});

describe('ground truth', () => {
  it.each([
    [36, [VIDEO, CHAT]],
    [28, [VIDEO]],
  ])('resumes a split screen on API %i as %j', async (apiLevel, expected) => {
    const {device} = await startDevice({apiLevel});
    await device.openSplitScreen([VIDEO, CHAT]);
    expect(device.listPackagesInUse()).toEqual(expected);
  });

  it('does not count an app that is resumed behind the keyguard', async () => {
    const {device} = await startDevice({
      faults: {hasKeyguard: true, resumesBehindKeyguard: true},
    });
    await device.openApp(VIDEO);
    await device.turnScreenOff();
    await device.turnScreenOn();
    await device.advanceTime(5000);
    await device.unlockScreen();
    await device.advanceTime(2000);
    expect(device.getUsedMs(VIDEO)).toBe(2000);
  });
});
