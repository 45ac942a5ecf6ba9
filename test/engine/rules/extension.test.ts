import {TestPhone} from './TestPhone';

async function startExtended(rule, options) {
  const phone = await TestPhone.startWithRule(rule, options);
  await phone.openAppFor(61);
  await phone.performAction('startExtension');
  return phone;
}

describe('the extension', () => {
  it('counts only use, not time away', async () => {
    const phone = await startExtended({sittingLimitMin: 1});
    await phone.advanceSeconds(100);
    await phone.goHomeFor(500);
    await phone.openAppFor(199);
    expect(phone.snapshot.overlay).toBeNull();
  });

  it('lasts exactly 300 s', async () => {
    const phone = await startExtended({sittingLimitMin: 1});
    await phone.advanceSeconds(400);
    expect(phone.video.sittingUsedSec).toBe(360);
  });

  it('is not interrupted by the daily cap', async () => {
    const phone = await startExtended({sittingLimitMin: 1, dailyCapMin: 2});
    await phone.advanceSeconds(299);
    expect(phone.video.status).toBe('free');
  });

  it('ends in a block even when midnight has reset the cap', async () => {
    const phone = await TestPhone.startWithRule(
      {dailyCapMin: 10},
      {startTime: '2027-01-11T23:49:00'},
    );
    await phone.openAppFor(601);
    await phone.performAction('startExtension');
    await phone.advanceSeconds(310);
    expect(phone.snapshot.overlay).toMatchObject({
      reason: 'daily',
      canExtend: false,
    });
  });

  it('is refused a second time in one sitting', async () => {
    const phone = await startExtended({sittingLimitMin: 1});
    await phone.advanceSeconds(301);
    await phone.performAction('startExtension');
    expect(phone.snapshot.overlay).toMatchObject({step: 'limitReached'});
  });

  it('is given up by accepting the quest', async () => {
    const phone = await TestPhone.startWithRule({sittingLimitMin: 1});
    await phone.openAppFor(61);
    await phone.performAction('acceptQuest');
    await phone.performAction('startExtension');
    expect(phone.snapshot.overlay).toMatchObject({step: 'quest'});
  });

  it('is offered again in the next sitting', async () => {
    const phone = await startExtended({sittingLimitMin: 1});
    await phone.goHomeFor(900);
    await phone.openAppFor(61);
    expect(phone.snapshot.overlay).toMatchObject({canExtend: true});
  });

  it('is offered past the cap after one that began below the cap', async () => {
    const phone = await startExtended({sittingLimitMin: 1, dailyCapMin: 2});
    await phone.advanceSeconds(100);
    await phone.goHomeFor(900);
    await phone.openAppFor(1);
    expect(phone.snapshot.overlay).toMatchObject({
      reason: 'daily',
      canExtend: true,
    });
  });

  it('is offered past the cap again on the next date', async () => {
    const phone = await startExtended({dailyCapMin: 1});
    await phone.turnScreenOffFor(86_400);
    await phone.openAppFor(61);
    expect(phone.snapshot.overlay).toMatchObject({
      reason: 'daily',
      canExtend: true,
    });
  });
});
