import {TestPhone} from './TestPhone';

async function setPermissions(phone, ...changes) {
  for (const [permission, isGranted] of changes) {
    await phone.device.setPermission(permission, isGranted);
    await phone.advanceSeconds(5);
  }
}

describe('the permission notice', () => {
  it('is not repeated when the second permission is lost', async () => {
    const phone = await TestPhone.startWithRule({});
    await setPermissions(
      phone,
      ['usage', false],
      ['overlay', false],
      ['usage', true],
      ['usage', false],
    );
    expect(phone.snapshot.noticeCount).toBe(1);
  });

  it('is not repeated after a restart', async () => {
    const phone = await TestPhone.startWithRule({});
    await setPermissions(phone, ['usage', false]);
    await phone.performAction('reboot', {offDurationSec: 60});
    expect(phone.snapshot.noticeCount).toBe(1);
  });

  it('is posted again after both permissions were granted in between', async () => {
    const phone = await TestPhone.startWithRule({});
    await setPermissions(
      phone,
      ['usage', false],
      ['usage', true],
      ['overlay', false],
    );
    expect(phone.snapshot.noticeCount).toBe(2);
  });

  it('is withdrawn when the permission returns', async () => {
    const phone = await TestPhone.startWithRule({});
    await setPermissions(phone, ['overlay', false], ['overlay', true]);
    expect(phone.device.getState().notice).toBeNull();
  });
});
