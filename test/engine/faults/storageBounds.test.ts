import {countBytes} from '../../../dev/device';
import {watchApps} from '../../../src/features/AppSelection/model';
import {EVERY_DAY, FaultyPhone, VIDEO} from './FaultyPhone';

const TIMEOUT_MS = 120_000;
const FULL_RULE = {
  sittingLimitMin: 240,
  dailyCapMin: 1440,
  curfews: ['01', '02', '03', '04'].map(hour => ({
    start: `${hour}:00`,
    end: `${hour}:30`,
    days: EVERY_DAY,
  })),
  questTypes: ['riddle', 'memory', 'arithmetic'],
};

function listUsageKeys(phone) {
  return Object.keys(phone.device.getStorageItems()).filter(key =>
    key.startsWith('dailyUsage/'),
  );
}

function editState(phone, getChanges) {
  return phone.dispatchThunk((_dispatch, _getState, engine) =>
    engine.runEdit(state => ({...state, ...getChanges(state)})),
  );
}

/** Each app has a long name, a full rule, and use on each of the 90 dates before today. */
async function startWithApps(appCount) {
  const apps = Array.from({length: appCount}, (_value, index) => ({
    packageName: `com.example.publisher.application${index}`,
    label: `Приложение с длинным названием ${index}`,
    iconUri: `file:///data/user/0/app.blockerquests/cache/icons/com.example.publisher.application${index}-1767225600000.png`,
  }));
  const appIds = apps.map(app => app.packageName);
  const mapApps = value => Object.fromEntries(appIds.map(id => [id, value]));
  const phone = new FaultyPhone({
    timeZone: 'Europe/Berlin',
    startTime: '2027-04-01T09:00:00',
    apps,
  });
  await phone.startOnboarded();
  await phone.dispatchThunk(watchApps(apps));
  const days = Array.from({length: 90}, (_value, index) => [
    new Date(Date.UTC(2027, 0, index + 1)).toISOString().slice(0, 10),
    {
      usedMsByApp: mapApps(12_345_678),
      extendedAppIds: appIds,
      updatedAt: index - 90,
    },
  ]);
  await editState(phone, () => ({
    rules: mapApps(FULL_RULE),
    dailyUsage: Object.fromEntries(days),
  }));
  return {phone, appIds};
}

async function useEachApp(phone, appIds) {
  for (const appId of appIds) {
    await phone.device.openApp(appId);
    await phone.advanceSeconds(1);
  }
}

it('keeps a routine write under 8 KB with 20 open sittings', async () => {
  const {phone, appIds} = await startWithApps(20);
  await useEachApp(phone, appIds);
  await phone.advanceSeconds(60);
  const {writes} = phone.device.measurements;
  const writeCount = writes.length;
  await phone.advanceSeconds(300);
  const byteCounts = writes.slice(writeCount).map(write => write.byteCount);
  expect(byteCounts).toHaveLength(5);
  expect(Math.max(...byteCounts)).toBeLessThan(8000);
});

it(
  'keeps every key under 1 MB with 200 apps and 90 days',
  async () => {
    const {phone, appIds} = await startWithApps(200);
    await useEachApp(phone, appIds);
    await editState(phone, () => ({
      questAttempts: Array(1000).fill({
        appId: appIds[0],
        type: 'arithmetic',
        outcome: 'solved',
        attemptCount: 1,
        date: '2027-01-01',
      }),
    }));
    const texts = Object.values(phone.device.getStorageItems());
    expect(Math.max(...texts.map(countBytes))).toBeLessThan(1_000_000);
    // AsyncStorage holds 6 MB in all.
    expect(countBytes(texts.join(''))).toBeLessThan(3_000_000);
  },
  TIMEOUT_MS,
);

describe('usage history', () => {
  it('drops the least recently written of 91 dates', async () => {
    const {phone, appIds} = await startWithApps(1);
    await useEachApp(phone, appIds);
    await phone.advanceSeconds(70);
    expect(listUsageKeys(phone)).toHaveLength(90);
    expect(listUsageKeys(phone)).not.toContain('dailyUsage/2027-01-01');
  });

  it('loses no date to a clock that is years ahead', async () => {
    const phone = await FaultyPhone.startWithFaults({});
    await phone.openAppFor(70);
    await phone.device.setClock('2037-01-11T09:00');
    await phone.advanceSeconds(70);
    expect(listUsageKeys(phone)).toEqual([
      'dailyUsage/2027-01-11',
      'dailyUsage/2037-01-11',
    ]);
  });

  it('returns to 90 dates after a failed removal', async () => {
    const {phone, appIds} = await startWithApps(1);
    phone.device.setFaults({failingRemovalCount: 2});
    await useEachApp(phone, appIds);
    await phone.advanceSeconds(70);
    await phone.restartWith();
    await phone.device.setClock('2027-04-02T09:00');
    await phone.advanceSeconds(70);
    expect(listUsageKeys(phone)).toHaveLength(90);
  });
});

describe('other history', () => {
  async function repeatTimes(count, action) {
    for (let index = 0; index < count; index += 1) {
      await action();
    }
  }

  it('keeps 50 closed sittings', async () => {
    const phone = await FaultyPhone.startWithFaults({});
    await phone.device.killProcess();
    await repeatTimes(55, async () => {
      await phone.openAppFor(1);
      await phone.goHomeFor(600);
    });
    await phone.device.restartProcess();
    expect(phone.readStoredData('closedSittings')).toHaveLength(50);
  });

  it('keeps 50 expired locks beside the running one', async () => {
    const phone = await FaultyPhone.startWithFaults({});
    await repeatTimes(55, async () => {
      await phone.advanceSeconds(900);
      await phone.performAction('lockNow', {apps: ['video'], lockDuration: 15});
    });
    expect(phone.readStoredData('locks')).toHaveLength(51);
  });

  it('keeps 50 finished changes beside the waiting one', async () => {
    const phone = await FaultyPhone.startWithFaults({dailyCapMin: 1});
    await phone.performAction('unwatchApp', {app: 'video'});
    await repeatTimes(55, async () => {
      await phone.saveRule({dailyCapMin: 60});
      await phone.performAction('cancelPendingChange', {index: 1});
    });
    expect(phone.readStoredData('pendingChanges')).toHaveLength(51);
    expect(phone.snapshot.pendingChanges).toMatchObject([{kind: 'unwatch'}]);
  });

  it('keeps the last 1,000 quest attempts', async () => {
    const phone = await FaultyPhone.startWithFaults({sittingLimitMin: 1});
    const attempt = {appId: VIDEO, type: null, attemptCount: 0, date: ''};
    await editState(phone, () => ({
      questAttempts: Array(1000).fill({...attempt, outcome: 'solved'}),
    }));
    await phone.openAppFor(60);
    await phone.performAction('refuseQuest');
    const attempts = phone.readStoredData('questAttempts');
    expect(attempts).toHaveLength(1000);
    expect(attempts[999].outcome).toBe('refused');
  });
});
