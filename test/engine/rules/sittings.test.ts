import {TestPhone} from './TestPhone';

describe('a sitting', () => {
  it('counts its use from before a sitting limit was set', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.openAppFor(120);
    await phone.goHomeFor(10);
    await phone.saveRule({sittingLimitMin: 2});
    expect(phone.video.status).toBe('limitReached');
  });

  it('is closed by a lock', async () => {
    const phone = await TestPhone.startWithRule({sittingLimitMin: 1});
    await phone.openAppFor(61);
    await phone.lockAfterQuest(15);
    expect(phone.video.sittingUsedSec).toBe(0);
  });

  it('is closed by an applied unwatch', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.performAction('unwatchApp', {app: 'video'});
    await phone.turnScreenOffFor(86_300);
    await phone.openAppFor(101);
    expect(phone.getState().sittings).toEqual({});
  });

  it('with a running extension leads to its lock although the process was dead', async () => {
    const phone = await TestPhone.startWithRule({sittingLimitMin: 1});
    await phone.openAppFor(61);
    await phone.performAction('startExtension');
    await phone.device.killProcess();
    await phone.goHomeFor(700);
    await phone.device.restartProcess();
    expect(phone.video.lock).toEqual({chosenBy: 'user', remainingSec: 200});
  });
});
