import {openBlock} from '../../../src/features/Quest/model';
import {ALL_DAY_CURFEW, LATE_EVENTS, trackPhones, VIDEO} from './FaultyPhone';

const startPhone = trackPhones();

describe('the standalone overlay', () => {
  async function startWithRefusedActivity(faults = {}) {
    const phone = await startPhone(ALL_DAY_CURFEW, {
      ...faults,
      refusesActivityStarts: true,
    });
    await phone.openAppFor(5);
    return phone;
  }

  it.each([
    ['prompt events', {}],
    ['late events', LATE_EVENTS],
    ['a delayed start', {...LATE_EVENTS, activityStartDelayMs: 2000}],
    ['no closing event', {missingCloseProbability: 1}],
  ])("opens from the window's button, with %s", async (_name, faults) => {
    const phone = await startWithRefusedActivity(faults);
    phone.device.setFaults({refusesActivityStarts: false});
    await phone.device.tapCoverWindowButton('open');
    await phone.advanceSeconds(30);
    expect(phone.shownOverlay).toBe('activity');
    expect(phone.snapshot.overlay).toMatchObject({app: 'video'});
  });

  it('opens from our own screen and leads to a lock', async () => {
    const phone = await startWithRefusedActivity();
    await phone.device.openMainActivity();
    await phone.dispatchThunk(openBlock(VIDEO));
    await phone.advanceSeconds(30);
    await phone.lockAfterQuest(30);
    expect(phone.snapshot.overlay).toMatchObject({step: 'locked'});
  });

  it('opens from our own screen while the pause is late', async () => {
    const phone = await startWithRefusedActivity(LATE_EVENTS);
    await phone.device.openMainActivity();
    await phone.dispatchThunk(openBlock(VIDEO));
    await phone.advanceSeconds(30);
    expect(phone.shownOverlay).toBe('activity');
  });

  it('gives way to the window when the blocked app is opened again', async () => {
    const phone = await startWithRefusedActivity();
    await phone.device.openMainActivity();
    await phone.dispatchThunk(openBlock(VIDEO));
    await phone.openAppFor(0.5);
    expect(phone.shownOverlay).toBe('window');
  });

  it('does not open for an app that is not blocked', async () => {
    const phone = await startPhone({});
    await phone.device.openMainActivity();
    await phone.dispatchThunk(openBlock(VIDEO));
    expect(phone.shownOverlay).toBeNull();
  });
});
