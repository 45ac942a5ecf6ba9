import {TestPhone} from './TestPhone';

describe('usage', () => {
  it('counts both apps of a split screen', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.watchApp('chat', {});
    await phone.performAction('openSplitScreen', {apps: ['video', 'chat']});
    await phone.advanceSeconds(100);
    await phone.device.openMainActivity();
    expect(phone.snapshot.apps).toMatchObject({
      video: {dailyUsedSec: 100},
      chat: {dailyUsedSec: 100},
    });
  });

  it('starts the first sitting when an app in use is added', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.openAppFor(300, 'chat');
    await phone.watchApp('chat', {});
    await phone.advanceSeconds(20);
    expect(phone.snapshot.apps.chat).toMatchObject({
      dailyUsedSec: 320,
      sittingUsedSec: 20,
    });
  });

  it('keeps the first date of an app that is added while it is watched', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.turnScreenOffFor(86_400);
    await phone.watchApp('video', {});
    expect(phone.getState().watchedApps['com.example.video'].addedDate).toBe(
      '2027-01-11',
    );
  });

  it('gives a new app only its use since midnight', async () => {
    const phone = await TestPhone.startWithRule(
      {},
      {startTime: '2027-01-11T23:50:00'},
    );
    await phone.openAppFor(900, 'chat');
    await phone.device.navigateHome();
    await phone.watchApp('chat', {});
    expect(phone.snapshot.apps.chat.dailyUsedSec).toBe(300);
  });

  it('gives an app added without usage access its use once access is granted', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.openAppFor(300, 'chat');
    await phone.device.navigateHome();
    await phone.device.setPermission('usage', false);
    await phone.watchApp('chat', {});
    await phone.device.setPermission('usage', true);
    await phone.device.openMainActivity();
    expect(phone.snapshot.apps.chat.dailyUsedSec).toBe(300);
  });

  it('catches up on the use while usage access was missing', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.device.setPermission('usage', false);
    await phone.openAppFor(400);
    await phone.device.setPermission('usage', true);
    await phone.device.openMainActivity();
    expect(phone.video.dailyUsedSec).toBe(400);
  });

  it('ends use that a power cut left open at the last checkpoint', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.openAppFor(150);
    await phone.performAction('reboot', {offDurationSec: 3600});
    // The idle poll finds the app after 5 s, and a write follows each minute.
    expect(phone.video.dailyUsedSec).toBe(125);
  });

  it('does not count use during a lock', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.performAction('lockNow', {apps: ['video'], lockDuration: 25});
    await phone.device.killProcess();
    await phone.openAppFor(1600);
    await phone.device.openMainActivity();
    expect(phone.video.dailyUsedSec).toBe(100);
  });

  it('creates no lock for a limit passed while the process was dead', async () => {
    const phone = await TestPhone.startWithRule({sittingLimitMin: 1});
    await phone.device.killProcess();
    await phone.openAppFor(300);
    await phone.goHomeFor(700);
    await phone.device.openMainActivity();
    expect(phone.video).toMatchObject({status: 'free', lock: null});
  });
});

describe('a sitting', () => {
  it('is still open just short of 10 minutes away', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.openAppFor(30);
    await phone.goHomeFor(599);
    expect(phone.video.sittingUsedSec).toBe(30);
  });

  it('closes after exactly 10 minutes away', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.openAppFor(30);
    await phone.goHomeFor(600);
    expect(phone.video.sittingUsedSec).toBe(0);
  });

  it('is split by a 10-minute break during a catch-up', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.device.killProcess();
    await phone.openAppFor(100);
    await phone.goHomeFor(600);
    await phone.openAppFor(40);
    await phone.device.openMainActivity();
    expect(phone.video).toMatchObject({sittingUsedSec: 40, dailyUsedSec: 140});
  });
});
