import {EVERY_DAY, TestPhone} from './TestPhone';

const SHORT_LOCK_AFTER_10_MINUTES = {chosenBy: 'user', remainingSec: 300};

async function startBlockedFor(visibleSec, rule) {
  const phone = await TestPhone.startWithRule(rule);
  await phone.openAppFor(60 + visibleSec);
  return phone;
}

describe('leaving a block', () => {
  it('locks nothing before the sitting closes', async () => {
    const phone = await startBlockedFor(5, {sittingLimitMin: 1});
    await phone.goHomeFor(599);
    expect(phone.video).toMatchObject({status: 'limitReached', lock: null});
  });

  it('locks for 15 minutes after a solved quest with no duration', async () => {
    const phone = await startBlockedFor(5, {dailyCapMin: 1});
    await phone.solveQuest();
    await phone.goHomeFor(600);
    expect(phone.video.lock).toEqual(SHORT_LOCK_AFTER_10_MINUTES);
  });

  it('locks nothing after an unanswered daily cap block', async () => {
    const phone = await startBlockedFor(5, {dailyCapMin: 1});
    await phone.performAction('acceptQuest');
    await phone.goHomeFor(600);
    expect(phone.video.lock).toBeNull();
  });

  it('counts as a refusal after the extension past the daily cap', async () => {
    const phone = await startBlockedFor(5, {dailyCapMin: 1});
    await phone.performAction('startExtension');
    await phone.advanceSeconds(305);
    await phone.goHomeFor(600);
    expect(phone.video.lock).toMatchObject({chosenBy: 'knight'});
  });

  it('locks for 15 minutes after just under 3 s on screen', async () => {
    const phone = await startBlockedFor(2.999, {sittingLimitMin: 1});
    await phone.goHomeFor(600);
    expect(phone.video.lock).toEqual(SHORT_LOCK_AFTER_10_MINUTES);
  });

  it('locks for 15 minutes when only the cover window was on screen', async () => {
    const phone = await TestPhone.startWithRule({sittingLimitMin: 1});
    phone.device.setFaults({refusesActivityStarts: true});
    await phone.openAppFor(90);
    await phone.device.tapCoverWindowButton('home');
    await phone.advanceSeconds(600);
    expect(phone.video.lock).toEqual(SHORT_LOCK_AFTER_10_MINUTES);
  });

  it('counts as a refusal after two visits that add up to 3 s', async () => {
    const phone = await startBlockedFor(2, {sittingLimitMin: 1});
    await phone.goHomeFor(10);
    await phone.openAppFor(1.1);
    await phone.goHomeFor(600);
    expect(phone.video.lock).toMatchObject({chosenBy: 'knight'});
  });

  it('counts as a refusal when the process dies after the block was seen', async () => {
    const phone = await startBlockedFor(4, {sittingLimitMin: 1});
    await phone.device.killProcess();
    await phone.goHomeFor(700);
    await phone.device.restartProcess();
    expect(phone.video.lock).toMatchObject({chosenBy: 'knight'});
  });

  it('locks nothing when the curfew of a solved quest ends before the sitting closes', async () => {
    const phone = await startBlockedFor(0, {
      curfews: [{start: '08:00', end: '09:05', days: EVERY_DAY}],
    });
    await phone.solveQuest();
    await phone.turnScreenOffFor(700);
    expect(phone.video.lock).toBeNull();
  });
});
