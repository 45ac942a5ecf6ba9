import {acknowledgeUnreadableData} from '../../../src/features/Preferences/model';
import {CHAT, FaultyPhone, VIDEO} from './FaultyPhone';

const USAGE_KEY = 'dailyUsage/2027-01-11';
const GROUP_KEYS = [
  'askedRiddleIds',
  'checkpoint',
  'closedSittings',
  'inventory',
  'locks',
  'notice',
  'pendingChanges',
  'questAttempts',
  'rules',
  'settings',
  'sittings',
  'unreadableKeys',
  'wallet',
  'watchedApps',
  USAGE_KEY,
];
const TRUNCATED = '{"version":1,"data":{"com.exa';
const NEWER = '{"version":2,"records":[]}';

/** Video is locked for an hour, and chat has used up its cap and has a change waiting. */
async function startWithRecords() {
  const phone = await FaultyPhone.startWithFaults({dailyCapMin: 30});
  await phone.watchApp('chat', {dailyCapMin: 1});
  await phone.saveRule({dailyCapMin: 60}, 'chat');
  await phone.openAppFor(61, 'chat');
  await phone.goHomeFor(5);
  await phone.performAction('lockNow', {apps: ['video'], lockDuration: 60});
  return phone;
}

function serializeGroup(data) {
  return JSON.stringify({version: 1, data});
}

function listCopies(phone) {
  return Object.entries(phone.device.getStorageItems())
    .filter(([key]) => key.startsWith('unreadable/'))
    .map(([, text]) => text);
}

describe('an unreadable group', () => {
  it.each([
    ['truncated', TRUNCATED],
    ['empty', ''],
    ['not an object', 'null'],
    ['without a version', '{"data":{}}'],
    ['wrongly typed', serializeGroup('rules')],
    ['out of range', serializeGroup({[VIDEO]: {dailyCapMin: -1}})],
  ])('that is %s is copied aside and reported', async (_name, text) => {
    const phone = await startWithRecords();
    await phone.restartWith({rules: text});
    expect(listCopies(phone)).toEqual([text]);
    expect(phone.getState().unreadableKeys).toEqual(['rules']);
  });

  it.each(GROUP_KEYS)('%s leaves an app blocked', async key => {
    const phone = await startWithRecords();
    await phone.restartWith({[key]: TRUNCATED});
    await phone.openAppFor(1, key === 'locks' ? 'chat' : 'video');
    expect(phone.shownOverlay).not.toBeNull();
    await phone.expectUsable();
  });

  it.each(GROUP_KEYS)('%s is reported only once', async key => {
    const phone = await startWithRecords();
    await phone.restartWith({[key]: TRUNCATED});
    await phone.dispatchThunk(acknowledgeUnreadableData());
    await phone.restartWith();
    expect(phone.getState().unreadableKeys).toEqual([]);
    expect(listCopies(phone)).toEqual([TRUNCATED]);
  });

  it.each(['rules', USAGE_KEY])('%s stays while writes fail', async key => {
    const phone = await startWithRecords();
    await phone.device.failWrites(Infinity);
    await phone.restartWith({[key]: TRUNCATED});
    await phone.openAppFor(120, 'chat');
    expect(phone.device.getStorageItems()[key]).toBe(TRUNCATED);
  });

  it.each(['beforeCommit', 'afterCommit'])(
    'is copied once when the process dies at the first write, %s',
    async timing => {
      const phone = await startWithRecords();
      phone.device.killProcessAtWrite(1, timing);
      await phone.restartWith({rules: TRUNCATED});
      await phone.device.restartProcess();
      expect(listCopies(phone)).toEqual([TRUNCATED]);
    },
  );

  it('does not overwrite the copy of an earlier one', async () => {
    const phone = await startWithRecords();
    await phone.restartWith({rules: 'first'});
    await phone.restartWith({rules: 'second'});
    expect(listCopies(phone)).toEqual(['first', 'second']);
  });
});

describe('what is recovered', () => {
  it('includes the rules of the other apps', async () => {
    const phone = await startWithRecords();
    const rules = {...phone.readStoredData('rules'), [VIDEO]: 'invalid'};
    await phone.restartWith({rules: serializeGroup(rules)});
    expect(phone.snapshot.apps.chat.dailyCapMin).toBe(1);
  });

  it('includes the valid locks beside an invalid one', async () => {
    const phone = await startWithRecords();
    const locks = [{appId: CHAT}, ...phone.readStoredData('locks')];
    await phone.restartWith({locks: serializeGroup(locks)});
    expect(phone.video.lock).toMatchObject({remainingSec: 3600});
  });

  it('includes the delay beside an invalid setting', async () => {
    const phone = await startWithRecords();
    const settings = {commitmentDelayHours: 720, difficulty: 7};
    await phone.restartWith({settings: serializeGroup(settings)});
    expect(phone.snapshot.commitmentDelayHours).toBe(720);
  });

  it('includes the end of onboarding', async () => {
    const phone = await startWithRecords();
    await phone.restartWith({settings: TRUNCATED});
    expect(phone.snapshot.onboardingDone).toBe(true);
  });

  it('includes the watch of each app that has a rule', async () => {
    const phone = await startWithRecords();
    await phone.restartWith({watchedApps: TRUNCATED});
    expect(phone.snapshot.apps.chat).toMatchObject({
      isWatched: true,
      status: 'limitReached',
    });
  });

  it("includes today's usage, from the event history", async () => {
    const phone = await startWithRecords();
    await phone.restartWith({[USAGE_KEY]: TRUNCATED});
    expect(phone.snapshot.apps.chat.dailyUsedSec).toBe(60);
  });

  it('includes the full wait of a change, without the checkpoint', async () => {
    const phone = await startWithRecords();
    await phone.restartWith({checkpoint: TRUNCATED});
    expect(phone.snapshot.pendingChanges).toMatchObject([
      {remainingSec: 24 * 3600 - 66},
    ]);
  });
});

describe('data from a newer version', () => {
  it('is left untouched, with every other key', async () => {
    const phone = await startWithRecords();
    await phone.device.killProcess();
    phone.device.editStorageItems({wallet: NEWER, rules: TRUNCATED});
    const items = phone.device.getStorageItems();
    await phone.device.restartProcess();
    await phone.saveRule({dailyCapMin: 1});
    await phone.openAppFor(3600);
    expect(phone.device.getStorageItems()).toEqual(items);
  });

  it('is reported', async () => {
    const phone = await startWithRecords();
    await phone.restartWith({wallet: NEWER});
    expect(phone.getState().loadStatus).toBe('newerVersion');
  });
});

describe('a failing read', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

  it('overwrites nothing', async () => {
    const phone = await startWithRecords();
    const items = phone.device.getStorageItems();
    phone.device.setFaults({failingReadCount: Infinity});
    await phone.restartWith();
    await phone.performAction('watchApp', {app: 'game'});
    await phone.advanceSeconds(3600);
    expect(phone.getState().loadStatus).toBe('readFailed');
    expect(phone.device.getStorageItems()).toEqual(items);
  });

  it('is retried after 5 s', async () => {
    const phone = await startWithRecords();
    phone.device.setFaults({failingReadCount: 1});
    await phone.restartWith();
    await phone.openAppFor(5);
    expect(phone.shownOverlay).not.toBeNull();
  });
});

describe('a failing removal', () => {
  async function startWithFailedErase() {
    const phone = await startWithRecords();
    await phone.performAction('requestErase');
    phone.device.setFaults({failingRemovalCount: Infinity});
    await phone.turnScreenOffFor(24 * 3600);
    return phone;
  }

  it('keeps the erase pending and the rules in force', async () => {
    const phone = await startWithFailedErase();
    expect(phone.snapshot.pendingChanges).toMatchObject([{kind: 'erase'}]);
    expect(phone.video.dailyCapMin).toBe(30);
  });

  it('is retried at the next run', async () => {
    const phone = await startWithFailedErase();
    phone.device.setFaults({failingRemovalCount: 0});
    await phone.device.openMainActivity();
    expect(phone.device.getStorageItems()).toEqual({});
  });
});
