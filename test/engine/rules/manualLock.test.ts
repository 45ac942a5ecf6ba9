import {TestPhone} from './TestPhone';

function lockNow(phone, lockDuration) {
  return phone.performAction('lockNow', {apps: ['video'], lockDuration});
}

describe('a manual lock', () => {
  it('does not shorten a running lock', async () => {
    const phone = await TestPhone.startWithRule({});
    await lockNow(phone, 120);
    await phone.advanceSeconds(60);
    await lockNow(phone, 25);
    expect(phone.video.lock.remainingSec).toBe(7140);
  });

  it('leaves a running extension to lead to its own lock', async () => {
    const phone = await TestPhone.startWithRule({sittingLimitMin: 1});
    await phone.openAppFor(61);
    await phone.performAction('startExtension');
    await phone.device.openMainActivity();
    await lockNow(phone, 25);
    await phone.advanceSeconds(600);
    expect(phone.getState().locks.map(lock => lock.reason)).toEqual([
      'manual',
      'sitting',
    ]);
  });
});
