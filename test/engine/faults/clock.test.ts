import {
  ALL_DAY_CURFEW,
  EVERY_DAY,
  LATE_EVENTS,
  trackPhones,
  VIDEO,
} from './FaultyPhone';

const startPhone = trackPhones();

function getUsedSecByDate(phone) {
  return Object.fromEntries(
    Object.entries(phone.getState().dailyUsage).map(([date, day]) => [
      date,
      day.usedMsByApp[VIDEO] / 1000,
    ]),
  );
}

describe.each([
  ['shifted', false],
  ['unshifted', true],
])('with %s history', (_name, keepsHistoryUnshifted) => {
  const faults = {keepsHistoryUnshifted};

  it.each(['08:00', '09:00', '09:02', '15:00'])(
    'setting the clock to %s adds no use',
    async time => {
      const phone = await startPhone({}, faults);
      await phone.openAppFor(60);
      await phone.device.setClock(`2027-01-11T${time}`);
      await phone.advanceSeconds(30);
      await phone.goHomeFor(2 * 3600);
      expect(phone.video.dailyUsedSec).toBe(90);
    },
  );

  it('a restart after the clock was set back counts nothing twice', async () => {
    const phone = await startPhone({}, faults);
    await phone.openAppFor(60);
    await phone.goHomeFor(60);
    await phone.device.setClock('2027-01-11T08:50');
    await phone.device.killProcess();
    await phone.advanceSeconds(3600);
    await phone.device.restartProcess();
    expect(phone.video.dailyUsedSec).toBe(60);
  });

  it('setting the clock back while the process is dead counts nothing twice', async () => {
    const phone = await startPhone({}, faults);
    await phone.openAppFor(60);
    await phone.goHomeFor(60);
    await phone.device.openMainActivity();
    await phone.device.killProcess();
    await phone.device.setClock('2027-01-11T08:50');
    await phone.advanceSeconds(3600);
    await phone.device.restartProcess();
    expect(phone.video.dailyUsedSec).toBe(60);
  });

  it('setting the clock back a year and then an hour counts nothing twice', async () => {
    const phone = await startPhone({}, faults);
    await phone.device.setClock('2026-01-11T09:00');
    await phone.advanceSeconds(5);
    await phone.openAppFor(60);
    await phone.goHomeFor(10);
    await phone.device.setClock('2026-01-11T08:00');
    await phone.turnScreenOffFor(7200);
    expect(phone.video.dailyUsedSec).toBe(60);
  });

  it('a blocked app is covered after the clock was set back', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, faults);
    await phone.device.setClock('2027-01-10T09:00');
    await phone.advanceSeconds(1);
    await phone.openAppFor(0.1);
    expect(phone.shownOverlay).not.toBeNull();
  });

  it('a correction of 2 s loses no event', async () => {
    const phone = await startPhone({}, faults);
    await phone.advanceSeconds(5);
    await phone.openAppFor(1);
    await phone.device.setClock('2027-01-11T09:00:13');
    await phone.advanceSeconds(59);
    await phone.goHomeFor(5);
    expect(phone.video.dailyUsedSec).toBe(60);
  });
});

it('catches up on use from before a clock change that it was dead for', async () => {
  const phone = await startPhone({});
  await phone.device.killProcess();
  await phone.openAppFor(60);
  await phone.goHomeFor(60);
  await phone.device.setClock('2027-01-11T08:00');
  await phone.device.restartProcess();
  expect(phone.video.dailyUsedSec).toBe(60);
});

it('counts nothing twice after a boot with an earlier clock', async () => {
  const phone = await startPhone({}, {hasKeyguard: true});
  await phone.openAppFor(60);
  await phone.goHomeFor(60);
  await phone.device.openMainActivity();
  await phone.device.reboot({time: '2027-01-11T08:55'});
  await phone.advanceSeconds(3600);
  await phone.device.openMainActivity();
  expect(phone.video.dailyUsedSec).toBe(60);
});

it('does not replay an unwritten opening after a boot with an earlier clock', async () => {
  const phone = await startPhone({});
  await phone.openAppFor(1);
  await phone.device.reboot({offDurationMs: 30_000, time: '2027-01-11T08:55'});
  await phone.device.killProcess();
  await phone.advanceSeconds(3600);
  await phone.device.restartProcess();
  expect(phone.video.dailyUsedSec).toBe(0);
});

it('does not take a similar event for proof that the history was shifted', async () => {
  const phone = await startPhone(
    {},
    {keepsHistoryUnshifted: true},
    {apiLevel: 26},
  );
  await phone.openAppFor(20);
  await phone.goHomeFor(10);
  // The home app paused exactly 20 s before its last event.
  await phone.device.setClock('2027-01-11T09:00:15');
  await phone.advanceSeconds(60);
  expect(phone.video.dailyUsedSec).toBe(20);
});

describe('daylight saving', () => {
  it('starts a curfew whose start time is skipped', async () => {
    const curfews = [{start: '02:30', end: '06:00', days: EVERY_DAY}];
    const startTime = '2027-03-28T01:58:55';
    const phone = await startPhone({curfews}, {}, {startTime});
    await phone.openAppFor(59.9);
    expect(phone.shownOverlay).toBeNull();
    await phone.advanceSeconds(0.1);
    expect(phone.shownOverlay).not.toBeNull();
  });

  it('applies a curfew again in the repeated hour', async () => {
    const curfews = [{start: '02:00', end: '02:30', days: EVERY_DAY}];
    const startTime = '2027-10-31T02:58:55';
    const phone = await startPhone({curfews}, {}, {startTime});
    await phone.openAppFor(60);
    expect(phone.snapshot.overlay).toMatchObject({reason: 'curfew'});
  });

  it('adds no use when the clock moves forward', async () => {
    const phone = await startPhone({}, {}, {startTime: '2027-03-28T01:58:55'});
    await phone.openAppFor(120);
    expect(phone.video.dailyUsedSec).toBe(120);
  });

  it('splits use at a midnight that is skipped', async () => {
    const options = {
      timeZone: 'America/Santiago',
      startTime: '2027-09-04T23:58:55',
    };
    const phone = await startPhone({}, {}, options);
    await phone.openAppFor(90);
    expect(getUsedSecByDate(phone)).toEqual({
      '2027-09-04': 60,
      '2027-09-05': 30,
    });
  });
});

it('does not count the hours with the power off on Android 8 after a missed, unshifted jump', async () => {
  const phone = await startPhone(
    {},
    {keepsHistoryUnshifted: true},
    {apiLevel: 26},
  );
  await phone.openAppFor(65);
  phone.device.setFaults({failingQueryCount: Infinity});
  await phone.device.reboot({offDurationMs: 1_200_000});
  await phone.device.killProcess();
  await phone.openAppFor(60, 'notes');
  await phone.device.setClock('2027-01-11T09:30:00');
  phone.device.setFaults({failingQueryCount: 0});
  await phone.device.restartProcess();
  expect(phone.video.dailyUsedSec).toBe(65);
});

it('blocks an app that opens just as usage access returns, after an unshifted jump back', async () => {
  const phone = await startPhone(ALL_DAY_CURFEW, {keepsHistoryUnshifted: true});
  await phone.device.setClock('2027-01-10T09:00:00');
  await phone.device.setPermission('usage', false);
  await phone.advanceSeconds(10);
  await phone.device.turnScreenOff();
  await phone.device.setPermission('usage', true);
  await phone.advanceSeconds(10);
  await phone.openAppFor(1);
  expect(phone.shownOverlay).toBe('activity');
});

describe('travel', () => {
  it('splits use between the dates of the two zones', async () => {
    const phone = await startPhone({}, {}, {startTime: '2027-01-11T07:00:00'});
    await phone.openAppFor(62);
    await phone.device.setTimeZone('America/Los_Angeles');
    await phone.advanceSeconds(30);
    expect(getUsedSecByDate(phone)).toEqual({
      '2027-01-11': 62,
      '2027-01-10': 30,
    });
  });

  it.each([
    ['07:00', 'America/Los_Angeles'],
    ['20:00', 'Asia/Tokyo'],
  ])(
    'corrects the credited date when a late pause follows a change at %s to %s',
    async (time, timeZone) => {
      const phone = await startPhone({}, LATE_EVENTS, {
        startTime: `2027-01-11T${time}:00`,
      });
      await phone.openAppFor(20);
      await phone.goHomeFor(1);
      await phone.device.setTimeZone(timeZone);
      await phone.advanceSeconds(10);
      expect(getUsedSecByDate(phone)['2027-01-11']).toBe(20);
    },
  );

  it('removes the overlay when the curfew does not apply in the new zone', async () => {
    const curfews = [{start: '08:00', end: '10:00', days: EVERY_DAY}];
    const phone = await startPhone({curfews});
    await phone.openAppFor(5);
    await phone.device.setTimeZone('Asia/Tokyo');
    expect(phone.shownOverlay).toBeNull();
  });
});
