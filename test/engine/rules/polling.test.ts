import {TestPhone} from './TestPhone';

function getPollIntervalMs(phone) {
  return phone.device.getState().pollIntervalMs;
}

async function startLocked() {
  const phone = await TestPhone.startWithRule({});
  await phone.performAction('lockNow', {apps: ['video'], lockDuration: 25});
  return phone;
}

describe('the poll interval', () => {
  it('is 5 s while nothing is blocked', async () => {
    expect(
      getPollIntervalMs(await TestPhone.startWithRule({sittingLimitMin: 1})),
    ).toBe(5000);
  });

  it('is 100 ms on the home screen while an app is blocked', async () => {
    expect(getPollIntervalMs(await startLocked())).toBe(100);
  });

  it("is 100 ms on the home screen once one app's curfew starts", async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.watchApp('chat', {
      curfews: [{start: '09:01', end: '10:00', days: [1]}],
    });
    await phone.advanceSeconds(60);
    expect(getPollIntervalMs(phone)).toBe(100);
  });

  it('is 500 ms in another app while an app is blocked', async () => {
    const phone = await startLocked();
    await phone.openAppFor(1, 'notes');
    expect(getPollIntervalMs(phone)).toBe(500);
  });

  it('is 100 ms on the home screen while an app has under 10 s left', async () => {
    const phone = await TestPhone.startWithRule({sittingLimitMin: 1});
    await phone.openAppFor(51);
    await phone.goHomeFor(5);
    expect(getPollIntervalMs(phone)).toBe(100);
  });

  it('returns to 5 s when the lock ends', async () => {
    const phone = await startLocked();
    await phone.advanceSeconds(1500);
    expect(getPollIntervalMs(phone)).toBe(5000);
  });

  it('is unset while the screen is off', async () => {
    const phone = await startLocked();
    await phone.device.turnScreenOff();
    expect(getPollIntervalMs(phone)).toBeNull();
  });
});

describe('an app that is resumed with 0.1 s left, while its time does not count', () => {
  async function startNearLimit() {
    const phone = await TestPhone.startWithRule({dailyCapMin: 1});
    await phone.openAppFor(59.9);
    await phone.device.openMainActivity();
    return phone;
  }

  async function countQueriesInOneMinute(phone) {
    const initialCount = phone.device.measurements.appQueryCount;
    await phone.advanceSeconds(60);
    return phone.device.measurements.appQueryCount - initialCount;
  }

  it('is queried every 5 s during a lock that cannot be shown', async () => {
    const phone = await startNearLimit();
    await phone.performAction('lockNow', {apps: ['video'], lockDuration: 25});
    await phone.device.setPermission('overlay', false);
    await phone.openAppFor(5);
    expect(await countQueriesInOneMinute(phone)).toBe(12);
  });

  it("is queried every second under another app's cover window", async () => {
    const phone = await startNearLimit();
    await phone.watchApp('chat', {});
    await phone.performAction('lockNow', {apps: ['chat'], lockDuration: 25});
    phone.device.setFaults({refusesActivityStarts: true});
    await phone.device.openApp('com.example.chat');
    await phone.advanceSeconds(1);
    await phone.performAction('openSplitScreen', {apps: ['chat', 'video']});
    await phone.advanceSeconds(5);
    expect(await countQueriesInOneMinute(phone)).toBe(60);
  });
});
