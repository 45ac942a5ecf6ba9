import {
  ALL_DAY_CURFEW,
  LATE_EVENTS,
  NOTES,
  trackPhones,
  VIDEO,
} from './FaultyPhone';

const startPhone = trackPhones();

describe('query ranges', () => {
  it('count an event on the boundary of two queries once', async () => {
    const phone = await startPhone({});
    await phone.device.killProcess();
    await phone.openAppFor(40);
    await phone.goHomeFor(0);
    await phone.device.restartProcess();
    await phone.advanceSeconds(3);
    await phone.device.openMainActivity();
    expect(phone.video.dailyUsedSec).toBe(40);
  });

  it('count time with expired events as away', async () => {
    const phone = await startPhone({}, {eventRetentionMs: 3_600_000});
    await phone.device.killProcess();
    await phone.openAppFor(600);
    await phone.goHomeFor(6600);
    await phone.device.restartProcess();
    expect(phone.snapshot.gold).toBe(12);
  });

  it('block once the phone is unlocked after a boot', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {hasKeyguard: true});
    await phone.device.reboot();
    await phone.advanceSeconds(60);
    await phone.openAppFor(0.1);
    expect(phone.shownOverlay).not.toBeNull();
  });

  it('report no lost permission before the first unlock', async () => {
    const phone = await startPhone({}, {hasKeyguard: true});
    await phone.device.reboot();
    await phone.advanceSeconds(60);
    expect(phone.snapshot.noticeCount).toBe(0);
  });
});

describe('usage', () => {
  it.each([
    ['are 3 s late', LATE_EVENTS],
    ['are late by different amounts', {maxEventLatenessMs: 3000}],
    ['are duplicated', {duplicateEventProbability: 1}],
    ['are swapped', {swapEventProbability: 1}],
    ['share their timestamps', {timestampResolutionMs: 1000}],
    ['stop late', {stopDelayMs: 4000}],
    ['share a class', {reusesActivityClass: true, stopDelayMs: 4000}],
    ['have no pause', {missingPauseProbability: 1}],
    [
      'share a class and have no pause',
      {reusesActivityClass: true, missingPauseProbability: 1},
    ],
  ])('is exact when events %s', async (_name, faults) => {
    const phone = await startPhone({}, faults);
    await phone.openAppFor(21);
    await phone.device.switchActivity(VIDEO);
    await phone.advanceSeconds(21);
    await phone.openAppFor(2, 'chat');
    await phone.openAppFor(18);
    await phone.goHomeFor(20);
    expect(phone.video.dailyUsedSec).toBe(60);
  });

  it('with no closing event ends at the home screen', async () => {
    const phone = await startPhone({}, {missingCloseProbability: 1});
    await phone.openAppFor(30);
    await phone.goHomeFor(30);
    await phone.openAppFor(30, 'notes');
    expect(phone.video.dailyUsedSec).toBe(30);
  });

  it('with no closing event stays ended when its split-screen partner is opened', async () => {
    const phone = await startPhone({});
    await phone.device.openSplitScreen([VIDEO, NOTES]);
    await phone.advanceSeconds(30);
    phone.device.setFaults({missingCloseProbability: 1});
    await phone.goHomeFor(30);
    phone.device.setFaults({missingCloseProbability: 0});
    await phone.openAppFor(30, 'notes');
    expect(phone.video.dailyUsedSec).toBe(30);
  });

  it('with no closing event ends when the screen turns off', async () => {
    const phone = await startPhone({}, {missingCloseProbability: 1});
    await phone.openAppFor(30);
    await phone.turnScreenOffFor(3600);
    expect(phone.video.dailyUsedSec).toBe(30);
  });

  it('with no closing event does not resume at night on Android 8', async () => {
    const phone = await startPhone({}, {}, {apiLevel: 26});
    await phone.openAppFor(30);
    phone.device.setFaults({missingCloseProbability: 1});
    await phone.goHomeFor(30);
    phone.device.setFaults({missingCloseProbability: 0});
    await phone.turnScreenOffFor(3600);
    expect(phone.video.dailyUsedSec).toBe(30);
  });

  it('excludes picture-in-picture', async () => {
    const phone = await startPhone({});
    await phone.openAppFor(30);
    await phone.device.enterPictureInPicture(VIDEO);
    await phone.advanceSeconds(60);
    expect(phone.video.dailyUsedSec).toBe(30);
  });

  it('excludes the screen saver', async () => {
    const phone = await startPhone({});
    await phone.openAppFor(30);
    await phone.device.startScreenSaver();
    await phone.advanceSeconds(1800);
    expect(phone.video.dailyUsedSec).toBe(30);
  });

  it('excludes time behind the keyguard', async () => {
    const faults = {hasKeyguard: true, resumesBehindKeyguard: true};
    const phone = await startPhone({}, faults);
    await phone.openAppFor(30);
    await phone.device.turnScreenOff();
    await phone.device.turnScreenOn();
    await phone.advanceSeconds(60);
    await phone.device.unlockScreen();
    await phone.advanceSeconds(10);
    expect(phone.video.dailyUsedSec).toBe(40);
  });

  it('continues after a visit to Recents that never paused the app', async () => {
    const phone = await startPhone({}, {hasLiveTile: true});
    await phone.openAppFor(30);
    await phone.device.openRecents();
    await phone.advanceSeconds(10);
    await phone.device.closeRecents();
    await phone.advanceSeconds(30);
    expect(phone.video.dailyUsedSec).toBe(60);
  });

  it('adds up visits shorter than the poll interval', async () => {
    const phone = await startPhone({}, {hasLiveTile: true, stopDelayMs: 700});
    for (let index = 0; index < 20; index += 1) {
      await phone.openAppFor(0.5);
      await phone.device.openRecents();
      await phone.advanceSeconds(0.2);
      await phone.openAppFor(0.3, 'chat');
    }
    await phone.goHomeFor(5);
    expect(phone.video.dailyUsedSec).toBe(10);
  });

  it.each([26, 28, 36])(
    'excludes the time with the power off on API %i',
    async apiLevel => {
      const phone = await startPhone({}, {}, {apiLevel});
      await phone.openAppFor(55);
      await phone.device.switchActivity(VIDEO);
      await phone.device.reboot({offDurationMs: 3_600_000});
      await phone.advanceSeconds(60);
      expect(phone.video.dailyUsedSec).toBe(55);
    },
  );

  it('excludes the time with the power off before two quick boots on Android 9', async () => {
    const phone = await startPhone({}, {}, {apiLevel: 28});
    await phone.device.openApp(VIDEO);
    await phone.device.reboot({offDurationMs: 3_600_000});
    await phone.device.reboot({offDurationMs: 30_000});
    expect(phone.video.dailyUsedSec).toBe(0);
  });

  it('ends when the screen turns off on Android 8', async () => {
    const phone = await startPhone({}, {}, {apiLevel: 26});
    await phone.openAppFor(30);
    await phone.turnScreenOffFor(3600);
    expect(phone.video.dailyUsedSec).toBe(30);
  });
});
