import {TestPhone} from './TestPhone';

describe('a raised limit', () => {
  it.each([
    [168, 604_800],
    [720, 2_592_000],
  ])('under a delay of %i hours waits %i s', async (delayHours, waitSec) => {
    const phone = await TestPhone.startWithRule({dailyCapMin: 30});
    await phone.performAction('setCommitmentDelay', {delayHours});
    await phone.saveRule({dailyCapMin: 60});
    expect(phone.snapshot.pendingChanges[0].remainingSec).toBe(waitSec);
  });

  it('keeps its wait when a shorter delay takes effect', async () => {
    const phone = await TestPhone.startWithRule({dailyCapMin: 30});
    await phone.performAction('setCommitmentDelay', {delayHours: 168});
    await phone.performAction('setCommitmentDelay', {delayHours: 24});
    await phone.turnScreenOffFor(604_000);
    await phone.saveRule({dailyCapMin: 60});
    await phone.turnScreenOffFor(800);
    expect(phone.snapshot).toMatchObject({
      commitmentDelayHours: 24,
      pendingChanges: [{remainingSec: 604_000}],
    });
  });

  it('applies when Blocker Quests is opened after the process was dead', async () => {
    const phone = await TestPhone.startWithRule({dailyCapMin: 30});
    await phone.saveRule({dailyCapMin: 60});
    await phone.device.killProcess();
    await phone.turnScreenOffFor(86_400);
    expect(phone.video.dailyCapMin).toBe(60);
  });
});
