import {selectRule} from '../../../src/entities/Rule';
import {EVERY_DAY, TestPhone, VIDEO} from './TestPhone';

const DAY_SEC = 86_400;
const NIGHT_CURFEW = {start: '22:00', end: '06:00', days: EVERY_DAY};

/** The cap is 30 minutes, and a change to 60 has waited for an hour. */
async function startWithRaisedCap() {
  const phone = await TestPhone.startWithRule({dailyCapMin: 30});
  await phone.saveRule({dailyCapMin: 60});
  await phone.advanceSeconds(3600);
  return phone;
}

function getRemainingSeconds(phone) {
  return phone.snapshot.pendingChanges.map(change => change.remainingSec);
}

function setDelay(phone, delayHours) {
  return phone.performAction('setCommitmentDelay', {delayHours});
}

describe('a pending loosening', () => {
  it('is left alone when its field is saved unchanged', async () => {
    const phone = await startWithRaisedCap();
    await phone.saveRule({dailyCapMin: 30});
    expect(getRemainingSeconds(phone)).toEqual([82_800]);
  });

  it('keeps its wait when its value is saved again', async () => {
    const phone = await startWithRaisedCap();
    await phone.saveRule({dailyCapMin: 60});
    expect(getRemainingSeconds(phone)).toEqual([82_800]);
  });

  it('is replaced by another looser value, with a new wait', async () => {
    const phone = await startWithRaisedCap();
    await phone.saveRule({dailyCapMin: 45});
    expect(getRemainingSeconds(phone)).toEqual([86_400]);
  });

  it('survives a tightening of another field', async () => {
    const phone = await startWithRaisedCap();
    await phone.saveRule({sittingLimitMin: 5});
    expect(getRemainingSeconds(phone)).toEqual([82_800]);
  });

  it('keeps its wait when the delay is lengthened', async () => {
    const phone = await startWithRaisedCap();
    await setDelay(phone, 720);
    expect(getRemainingSeconds(phone)).toEqual([82_800]);
  });

  it('applies at the second that its wait ends', async () => {
    const phone = await startWithRaisedCap();
    await phone.advanceSeconds(82_800);
    expect(phone.video.dailyCapMin).toBe(60);
  });

  it('applies while usage access is missing', async () => {
    const phone = await startWithRaisedCap();
    await phone.device.setPermission('usage', false);
    await phone.turnScreenOffFor(DAY_SEC);
    expect(phone.video.dailyCapMin).toBe(60);
  });

  it('does not end a running lock', async () => {
    const phone = await startWithRaisedCap();
    await phone.advanceSeconds(82_000);
    await phone.performAction('lockNow', {apps: ['video'], lockDuration: 50});
    await phone.advanceSeconds(900);
    expect(phone.video).toMatchObject({dailyCapMin: 60, status: 'locked'});
  });

  it('leaves only the edited curfew once it applies', async () => {
    const phone = await TestPhone.startWithRule({curfews: [NIGHT_CURFEW]});
    await phone.saveRule({
      curfews: [{start: '21:00', end: '05:00', days: EVERY_DAY}],
    });
    await phone.turnScreenOffFor(DAY_SEC);
    expect(selectRule(phone.getState(), VIDEO).curfews).toEqual([
      {start: '21:00', end: '05:00', days: EVERY_DAY},
    ]);
  });
});

describe('an invalid field', () => {
  it.each([
    ['a sitting limit of 0', {sittingLimitMin: 0}],
    ['a sitting limit of 241', {sittingLimitMin: 241}],
    ['a fraction of a minute', {sittingLimitMin: 1.5}],
    ['no quest type', {questTypes: []}],
    ['a curfew with no weekday', {curfews: [{...NIGHT_CURFEW, days: []}]}],
    [
      'a curfew that ends at 24:00',
      {curfews: [{...NIGHT_CURFEW, end: '24:00'}]},
    ],
    ['five curfews', {curfews: Array(5).fill(NIGHT_CURFEW)}],
  ])('rejects the whole save for %s', async (_title, invalidField) => {
    const phone = await TestPhone.startWithRule({});
    await phone.saveRule({dailyCapMin: 30, ...invalidField});
    expect(phone.video.dailyCapMin).toBeNull();
  });
});

describe('the commitment delay', () => {
  it('cancels a pending shortening when it is lengthened', async () => {
    const phone = await TestPhone.startWithRule({});
    await setDelay(phone, 168);
    await setDelay(phone, 24);
    await setDelay(phone, 720);
    expect(phone.snapshot).toMatchObject({
      commitmentDelayHours: 720,
      pendingChanges: [],
    });
  });

  it('keeps the wait when the same shorter delay is chosen again', async () => {
    const phone = await TestPhone.startWithRule({});
    await setDelay(phone, 168);
    await setDelay(phone, 24);
    await phone.advanceSeconds(3600);
    await setDelay(phone, 24);
    expect(getRemainingSeconds(phone)).toEqual([601_200]);
  });

  it('restarts the wait for another shorter delay', async () => {
    const phone = await TestPhone.startWithRule({});
    await setDelay(phone, 720);
    await setDelay(phone, 24);
    await phone.advanceSeconds(3600);
    await setDelay(phone, 168);
    expect(getRemainingSeconds(phone)).toEqual([2_592_000]);
  });

  it('becomes shorter after the old delay', async () => {
    const phone = await TestPhone.startWithRule({});
    await setDelay(phone, 168);
    await setDelay(phone, 24);
    await phone.turnScreenOffFor(7 * DAY_SEC);
    expect(phone.snapshot.commitmentDelayHours).toBe(24);
  });
});

describe('an unwatch', () => {
  it.each(['unwatchApp', 'requestErase'])(
    'keeps its wait when %s is repeated',
    async action => {
      const phone = await TestPhone.startWithRule({});
      await phone.performAction(action, {app: 'video'});
      await phone.advanceSeconds(3600);
      await phone.performAction(action, {app: 'video'});
      expect(getRemainingSeconds(phone)).toEqual([82_800]);
    },
  );

  it("ends the app's rule, lock and other pending changes", async () => {
    const phone = await TestPhone.startWithRule({dailyCapMin: 30});
    await phone.performAction('unwatchApp', {app: 'video'});
    await phone.advanceSeconds(DAY_SEC - 60);
    await phone.saveRule({dailyCapMin: 60});
    await phone.performAction('lockNow', {apps: ['video'], lockDuration: 120});
    await phone.advanceSeconds(60);
    expect(phone.snapshot).toMatchObject({
      apps: {video: {dailyCapMin: null, lock: null}},
      pendingChanges: [],
    });
  });

  it("keeps the day's usage, counted once, when the app is added again", async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.performAction('unwatchApp', {app: 'video'});
    await phone.advanceSeconds(DAY_SEC - 600);
    await phone.openAppFor(900);
    await phone.device.navigateHome();
    await phone.watchApp('video', {});
    expect(phone.video.dailyUsedSec).toBe(900);
  });
});

describe('an applied erase', () => {
  async function startErased() {
    const phone = await TestPhone.startWithRule({dailyCapMin: 30});
    await phone.openAppFor(60);
    await phone.performAction('requestErase');
    await phone.turnScreenOffFor(DAY_SEC + 3600);
    return phone;
  }

  it('leaves no key behind', async () => {
    const phone = await startErased();
    expect(phone.device.getStorageItems()).toEqual({});
  });

  it('stops all background work', async () => {
    const phone = await startErased();
    expect(phone.device.getState()).toMatchObject({
      isServiceRunning: false,
      isJobScheduled: false,
      pollIntervalMs: null,
    });
  });

  it('removes the cached icons', async () => {
    const phone = await startErased();
    expect(phone.device.getState().hasCachedIcons).toBe(false);
  });
});
