import {selectRule} from '../../../src/entities/Rule';
import {setDifficulty} from '../../../src/features/Preferences/model';
import {TestPhone, VIDEO} from './TestPhone';

function getOpenQuest(phone) {
  return phone.getState().sittings[VIDEO].block.quest;
}

async function startBlockedWithMemoryQuests() {
  const phone = await TestPhone.startWithRule({
    sittingLimitMin: 1,
    questTypes: ['memory'],
  });
  await phone.openAppFor(61);
  return phone;
}

describe('a newly added app', () => {
  it('has no limits and all three quest types', async () => {
    const phone = await TestPhone.startWithRule({});
    expect(selectRule(phone.getState(), VIDEO)).toEqual({
      sittingLimitMin: null,
      dailyCapMin: null,
      curfews: [],
      questTypes: ['riddle', 'memory', 'arithmetic'],
    });
  });
});

describe('a change of quest types', () => {
  it('applies to the next quest', async () => {
    const phone = await startBlockedWithMemoryQuests();
    await phone.saveRule({questTypes: ['arithmetic']});
    await phone.performAction('acceptQuest');
    expect(getOpenQuest(phone).type).toBe('arithmetic');
  });

  it('leaves an open quest as it is', async () => {
    const phone = await startBlockedWithMemoryQuests();
    await phone.performAction('acceptQuest');
    await phone.saveRule({questTypes: ['arithmetic']});
    expect(getOpenQuest(phone).type).toBe('memory');
  });
});

describe('a change of difficulty', () => {
  it('applies to the next quest', async () => {
    const phone = await startBlockedWithMemoryQuests();
    await phone.dispatchThunk(setDifficulty('easy'));
    await phone.performAction('acceptQuest');
    expect(getOpenQuest(phone).sequence).toHaveLength(4);
  });

  it('leaves an open quest as it is', async () => {
    const phone = await startBlockedWithMemoryQuests();
    await phone.performAction('acceptQuest');
    await phone.dispatchThunk(setDifficulty('easy'));
    expect(getOpenQuest(phone).sequence.length).toBeGreaterThan(4);
  });
});
