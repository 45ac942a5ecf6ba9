import {EVERY_DAY, TestPhone, VIDEO} from './TestPhone';

async function startBlocked(rule = {}) {
  const phone = await TestPhone.startWithRule({sittingLimitMin: 1, ...rule});
  await phone.openAppFor(61);
  return phone;
}

describe('the steps of a block', () => {
  it('keep the quest when it is accepted a second time', async () => {
    const phone = await startBlocked();
    await phone.performAction('acceptQuest');
    const {quest} = phone.getState().sittings[VIDEO].block;
    await phone.performAction('acceptQuest');
    expect(phone.getState().sittings[VIDEO].block.quest).toEqual(quest);
  });

  it('allow no duration before the quest is solved', async () => {
    const phone = await startBlocked();
    await phone.performAction('acceptQuest');
    await phone.performAction('chooseLockDuration', {lockDuration: 15});
    expect(phone.snapshot.overlay).toMatchObject({step: 'quest'});
  });

  it('allow no refusal after the quest is solved', async () => {
    const phone = await startBlocked();
    await phone.solveQuest();
    await phone.performAction('refuseQuest');
    expect(phone.snapshot.overlay).toMatchObject({step: 'durationPicker'});
  });

  it('allow no duration that is not offered', async () => {
    const phone = await startBlocked();
    await phone.lockAfterQuest(1);
    expect(phone.snapshot.overlay).toMatchObject({step: 'durationPicker'});
  });

  it('show a longer reason that starts while the block is on screen', async () => {
    const phone = await startBlocked({
      curfews: [{start: '09:05', end: '12:00', days: EVERY_DAY}],
    });
    await phone.advanceSeconds(240);
    expect(phone.snapshot.overlay).toMatchObject({reason: 'curfew'});
  });
});
