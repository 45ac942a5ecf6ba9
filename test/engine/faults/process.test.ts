import {loadInstalledApps} from '../../../src/features/AppSelection/model';
import {
  acceptQuest,
  answerQuest,
  refuseQuest,
  startExtension,
} from '../../../src/features/Quest/model';
import {ALL_DAY_CURFEW, EVERY_DAY, trackPhones, VIDEO} from './FaultyPhone';

const startPhone = trackPhones();

afterEach(() => jest.useRealTimers());

describe('timers', () => {
  it('block at the limit while JavaScript timers are frozen', async () => {
    jest.useFakeTimers();
    const phone = await startPhone({sittingLimitMin: 1});
    await phone.openAppFor(60);
    expect(phone.shownOverlay).not.toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('block at wake-up for a curfew that began during sleep', async () => {
    const curfews = [{start: '09:05', end: '12:00', days: EVERY_DAY}];
    const phone = await startPhone({curfews});
    await phone.openAppFor(10);
    await phone.device.turnScreenOff();
    await phone.advanceSeconds(400);
    await phone.device.turnScreenOn();
    expect(phone.shownOverlay).not.toBeNull();
  });
});

describe('a new process', () => {
  it('returns to the quest and the attempts of the killed one', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    await phone.openAppFor(5);
    await phone.performAction('acceptQuest');
    await phone.performAction('answerQuest', {isCorrect: false});
    const {quest} = phone.getState().sittings[VIDEO].block;
    await phone.restartWith();
    expect(phone.shownOverlay).not.toBeNull();
    expect(phone.getState().sittings[VIDEO].block).toMatchObject({
      quest,
      failedAttemptCount: 1,
    });
  });

  it('covers an app whose opening it was not there to see', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    await phone.device.killProcess();
    await phone.openAppFor(2 * 24 * 3600);
    await phone.device.restartProcess();
    expect(phone.shownOverlay).not.toBeNull();
  });

  it('is started by a late job, and applies the due change', async () => {
    const faults = {jobDelayMs: 3_600_000, restartsProcessForJob: true};
    const phone = await startPhone({dailyCapMin: 30}, faults);
    await phone.saveRule({dailyCapMin: 60});
    await phone.device.turnScreenOff();
    await phone.device.killProcess();
    await phone.advanceSeconds(26 * 3600);
    expect(phone.video.dailyCapMin).toBe(60);
  });
});

describe('a refused service', () => {
  it('does not prevent a block', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {
      refusesServiceStarts: true,
    });
    await phone.openAppFor(0.1);
    expect(phone.shownOverlay).not.toBeNull();
  });

  it('is started at the next run that Android allows', async () => {
    const phone = await startPhone({}, {refusesServiceStarts: true});
    phone.device.setFaults({refusesServiceStarts: false});
    await phone.openAppFor(5);
    expect(phone.device.getState().isServiceRunning).toBe(true);
  });
});

describe('permissions', () => {
  it.each(['usage', 'overlay'])(
    'block again once %s is granted again',
    async permission => {
      const phone = await startPhone(ALL_DAY_CURFEW);
      await phone.openAppFor(5);
      await phone.device.setPermission(permission, false);
      await phone.advanceSeconds(30);
      expect(phone.shownOverlay).toBeNull();
      await phone.device.setPermission(permission, true);
      await phone.advanceSeconds(5);
      expect(phone.shownOverlay).not.toBeNull();
    },
  );

  it('show the banner when the notice is denied', async () => {
    const phone = await startPhone({}, {}, {noticePermission: 'denied'});
    await phone.device.setPermission('usage', false);
    await phone.advanceSeconds(5);
    expect(phone.snapshot.isBannerVisible).toBe(true);
  });

  it('go on blocking after a settings screen failed to open', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {
      lacksSettingsScreens: true,
    });
    const {usageSource} = phone.core.engine.device;
    await expect(usageSource.openUsageSettings()).rejects.toThrow();
    await phone.openAppFor(0.1);
    expect(phone.shownOverlay).not.toBeNull();
  });

  it('show the banner when Android refuses the window', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {refusesCoverWindow: true});
    await phone.openAppFor(1);
    expect(phone.snapshot.isBannerVisible).toBe(true);
  });

  it('clear that banner once the permission is granted anew', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {refusesCoverWindow: true});
    await phone.openAppFor(1);
    await phone.device.setPermission('overlay', false);
    await phone.goHomeFor(5);
    await phone.device.setPermission('overlay', true);
    await phone.device.openMainActivity();
    expect(phone.snapshot.isBannerVisible).toBe(false);
  });
});

describe('slow and failed calls', () => {
  it('retry a query 5 s after its 2 s timeout', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    await phone.device.delayUsageCalls(1, 60_000);
    await phone.openAppFor(7.1);
    expect(phone.shownOverlay).not.toBeNull();
  });

  it('lose no use while queries fail', async () => {
    const phone = await startPhone({});
    phone.device.setFaults({failingQueryCount: 6});
    await phone.openAppFor(20);
    await phone.goHomeFor(60);
    expect(phone.video.dailyUsedSec).toBe(20);
  });

  it('store a lock with the next write that succeeds', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    await phone.openAppFor(5);
    await phone.device.failWrites(8);
    await phone.performAction('refuseQuest');
    await phone.goHomeFor(5);
    await phone.openAppFor(5, 'notes');
    await phone.restartWith();
    expect(phone.video.status).toBe('locked');
  });

  it('block on time while a background write hangs', async () => {
    const phone = await startPhone({sittingLimitMin: 2});
    phone.device.setFaults({writeDelayMs: 600_000});
    await phone.openAppFor(120);
    expect(phone.shownOverlay).not.toBeNull();
  });

  it('draw evicted icons again at the next listing', async () => {
    const phone = await startPhone({});
    await phone.device.evictIcons();
    await phone.dispatchThunk(loadInstalledApps());
    expect(phone.device.getState().hasCachedIcons).toBe(true);
  });
});

describe('a double tap', () => {
  async function startAtBlock() {
    const phone = await startPhone({sittingLimitMin: 1});
    await phone.openAppFor(65);
    return phone;
  }

  function tapTwice(phone, createThunk) {
    phone.core.store.dispatch(createThunk());
    return phone.dispatchThunk(createThunk());
  }

  it('gives one extension', async () => {
    const phone = await startAtBlock();
    await tapTwice(phone, startExtension);
    await phone.advanceSeconds(300);
    expect(phone.snapshot.overlay).toMatchObject({canExtend: false});
  });

  it('creates one lock', async () => {
    const phone = await startAtBlock();
    await tapTwice(phone, refuseQuest);
    expect(phone.getState().locks).toHaveLength(1);
  });

  it('draws one riddle', async () => {
    const phone = await startAtBlock();
    await phone.saveRule({questTypes: ['riddle']});
    await tapTwice(phone, acceptQuest);
    expect(phone.getState().askedRiddleIds).toHaveLength(1);
  });

  it('uses one attempt', async () => {
    const phone = await startAtBlock();
    await phone.performAction('acceptQuest');
    await tapTwice(phone, () => answerQuest('-1'));
    expect(phone.snapshot.overlay.remainingAttemptCount).toBe(2);
  });
});
