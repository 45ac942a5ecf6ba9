import {PHONE_PACKAGE_NAME} from '../../../dev/device';
import {watchApps} from '../../../src/features/AppSelection/model';
import {lockApps} from '../../../src/features/LockNow/model';
import {EVERY_DAY, TestPhone} from './TestPhone';

function createCurfews(...hours) {
  return hours.map(([start, end]) => ({start, end, days: EVERY_DAY}));
}

describe('a block', () => {
  it('appears at the second that a curfew starts', async () => {
    const phone = await TestPhone.startWithRule({
      curfews: createCurfews(['09:01', '10:00']),
    });
    await phone.advanceSeconds(2);
    await phone.openAppFor(58);
    expect(phone.device.measurements.showBlockOverlayTimesMs).toEqual([60_000]);
  });

  it('covers a split screen with one blocked app', async () => {
    const phone = await TestPhone.startWithRule({sittingLimitMin: 1});
    await phone.performAction('openSplitScreen', {apps: ['chat', 'video']});
    await phone.advanceSeconds(61);
    expect(phone.snapshot.overlay).toMatchObject({app: 'video'});
  });

  it('is not created while the overlay permission is missing', async () => {
    const phone = await TestPhone.startWithRule({sittingLimitMin: 1});
    await phone.device.setPermission('overlay', false);
    await phone.openAppFor(120);
    await phone.goHomeFor(700);
    expect(phone.video).toMatchObject({status: 'free', lock: null});
  });

  it('leaves the screen when usage access is revoked', async () => {
    const phone = await TestPhone.startWithRule({sittingLimitMin: 1});
    await phone.openAppFor(61);
    await phone.device.setPermission('usage', false);
    await phone.advanceSeconds(1);
    expect(phone.snapshot.overlay).toBeNull();
  });

  it('returns with the same quest after a reboot', async () => {
    const phone = await TestPhone.startWithRule({sittingLimitMin: 1});
    await phone.openAppFor(61);
    await phone.performAction('acceptQuest');
    const {quest} = phone.getState().sittings['com.example.video'].block;
    await phone.performAction('reboot', {offDurationSec: 60});
    await phone.openAppFor(1);
    expect(phone.getState().sittings['com.example.video'].block).toMatchObject({
      step: 'quest',
      quest,
    });
  });

  it('is dropped when its curfew ends', async () => {
    const phone = await TestPhone.startWithRule({
      curfews: createCurfews(['08:00', '09:05']),
    });
    await phone.openAppFor(300);
    expect(phone.snapshot.overlay).toBeNull();
  });

  it('stays open for as long as it is on screen', async () => {
    const phone = await TestPhone.startWithRule({sittingLimitMin: 1});
    await phone.openAppFor(3600);
    expect(phone.snapshot.overlay).toMatchObject({step: 'limitReached'});
  });

  it('follows a lock that the daily cap outlasts', async () => {
    const phone = await TestPhone.startWithRule({dailyCapMin: 1});
    await phone.openAppFor(60);
    await phone.lockAfterQuest(15);
    await phone.goHomeFor(900);
    await phone.openAppFor(1);
    expect(phone.snapshot.overlay).toMatchObject({
      step: 'limitReached',
      reason: 'daily',
    });
  });

  it('takes effect when every write fails', async () => {
    const phone = await TestPhone.startWithRule({sittingLimitMin: 1});
    await phone.device.failWrites(Infinity);
    await phone.openAppFor(61);
    await phone.performAction('refuseQuest');
    expect(phone.snapshot).toMatchObject({
      overlay: {step: 'locked'},
      saveErrorCount: 0,
    });
  });

  it('never covers the phone app during a call', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.dispatchThunk(
      watchApps([
        {
          packageName: PHONE_PACKAGE_NAME,
          label: 'Phone',
          iconUri: null,
          role: 'phone',
        },
      ]),
    );
    await phone.dispatchThunk(lockApps([PHONE_PACKAGE_NAME], 25));
    await phone.device.setCallActive(true);
    await phone.device.openApp(PHONE_PACKAGE_NAME);
    await phone.advanceSeconds(10);
    expect(phone.snapshot.overlay).toBeNull();
  });
});

describe('the reason shown', () => {
  it.each([
    [
      'the daily cap over a curfew that ends before midnight',
      [['09:01', '23:00']],
      'daily',
    ],
    [
      'a curfew over the daily cap when both end at midnight',
      [['09:01', '00:00']],
      'curfew',
    ],
    [
      'touching curfews that together pass midnight',
      [
        ['09:01', '20:00'],
        ['20:00', '02:00'],
      ],
      'curfew',
    ],
  ])('is %s', async (_title, hours, reason) => {
    const phone = await TestPhone.startWithRule({
      dailyCapMin: 1,
      curfews: createCurfews(...hours),
    });
    await phone.openAppFor(61);
    expect(phone.snapshot.overlay).toMatchObject({reason});
  });

  it('is the sitting limit when the daily cap has under 10 minutes to run', async () => {
    const phone = await TestPhone.startWithRule(
      {sittingLimitMin: 1, dailyCapMin: 1},
      {startTime: '2027-01-11T23:55:00'},
    );
    await phone.openAppFor(61);
    expect(phone.snapshot.overlay).toMatchObject({reason: 'sitting'});
  });

  it('allows no extension while a shorter curfew applies', async () => {
    const phone = await TestPhone.startWithRule({
      dailyCapMin: 1,
      curfews: createCurfews(['09:01', '10:00']),
    });
    await phone.openAppFor(61);
    expect(phone.snapshot.overlay).toMatchObject({
      reason: 'daily',
      canExtend: false,
    });
  });
});
