import storageItems from '../../fixtures/storage-format-1.json';
import {FaultyPhone, VIDEO} from './FaultyPhone';

/** The fixture was written at 09:07:10. The simulated phone has been up for the hour since. */
async function openFixture() {
  const phone = new FaultyPhone({
    timeZone: 'Europe/Berlin',
    startTime: '2027-01-11T10:07:10',
    storageItems,
  });
  // Without usage access nothing is settled, so the records stay as they were stored.
  await phone.device.setPermission('usage', false);
  await phone.device.restartProcess();
  return phone;
}

describe('storage format 1', () => {
  it('has no group that this version cannot read', async () => {
    const phone = await openFixture();
    expect(phone.getState()).toMatchObject({
      loadStatus: 'ready',
      // This report is one of the fixture's records.
      unreadableKeys: ['askedRiddleIds'],
    });
  });

  it('keeps the rules and the usage', async () => {
    const {apps} = (await openFixture()).snapshot;
    expect(apps).toMatchObject({
      video: {sittingLimitMin: 1, dailyCapMin: 30, dailyUsedSec: 60},
      chat: {dailyCapMin: 1, status: 'limitReached'},
      game: {status: 'curfew'},
    });
  });

  it('keeps the running lock', async () => {
    const {apps} = (await openFixture()).snapshot;
    expect(apps.notes.lock).toEqual({chosenBy: 'user', remainingSec: 3600});
  });

  it('keeps the open quest', async () => {
    const {sittings} = (await openFixture()).getState();
    expect(sittings[VIDEO].block).toMatchObject({
      step: 'quest',
      quest: {answers: ['crab', 'crabs']},
      failedAttemptCount: 1,
    });
  });

  it('keeps every kind of pending change with its wait', async () => {
    const {pendingChanges, commitmentDelayHours} = (await openFixture())
      .snapshot;
    const remainingSec = 168 * 3600 - 3600 - 225;
    expect(commitmentDelayHours).toBe(168);
    expect(pendingChanges).toEqual([
      {kind: 'delayShorten', app: null, remainingSec},
      {kind: 'ruleLoosen', app: 'video', remainingSec},
      {kind: 'ruleLoosen', app: 'video', remainingSec},
      {kind: 'ruleLoosen', app: 'game', remainingSec},
      {kind: 'unwatch', app: 'chat', remainingSec},
      {kind: 'erase', app: null, remainingSec},
    ]);
  });

  it('keeps the gold and the items', async () => {
    expect((await openFixture()).snapshot).toMatchObject({
      gold: 262,
      ownedItemIds: ['hall-1', 'hound', 'iron-sword', 'oak-shield'],
    });
  });

  it('keeps the history', async () => {
    const {questAttempts, dailyUsage} = (await openFixture()).getState();
    expect(questAttempts.map(attempt => attempt.outcome)).toEqual([
      'refused',
      'failed',
      'solved',
      'solved',
    ]);
    expect(dailyUsage['2027-01-10'].usedMsByApp[VIDEO]).toBe(60_000);
  });
});
