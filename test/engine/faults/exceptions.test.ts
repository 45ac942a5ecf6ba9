import {ENGINE_CALL_NAMES} from '../../../dev/soak/arbitraries/actions';
import {ALL_DAY_CURFEW, trackPhones} from './FaultyPhone';

const startPhone = trackPhones();

let logError;
beforeEach(() => {
  logError = jest.spyOn(console, 'error').mockImplementation(() => {});
});

function throwError() {
  throw new Error('Expected failure');
}

async function expectBlocking(phone) {
  phone.device.setFaults({failingCallCount: 0});
  await phone.openAppFor(6);
  expect(phone.shownOverlay).not.toBeNull();
}

describe.each(ENGINE_CALL_NAMES)('blocking goes on after %s', name => {
  const faults = {failingCallName: name, failingCallCount: Infinity};

  it('throws during a block', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    phone.device.setFaults(faults);
    await phone.openAppFor(10);
    await phone.goHomeFor(10);
    await expectBlocking(phone);
  });

  it('throws, at no more than ten queries a second', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    phone.device.setFaults(faults);
    const initialCount = phone.device.measurements.appQueryCount;
    await phone.openAppFor(3);
    const queryCount = phone.device.measurements.appQueryCount - initialCount;
    phone.device.setFaults({failingCallCount: 0});
    expect(queryCount).toBeLessThanOrEqual(30);
  });

  it('throws with the screen off', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    phone.device.setFaults(faults);
    await phone.device.turnScreenOff();
    await phone.advanceSeconds(3600);
    await phone.device.turnScreenOn();
    await expectBlocking(phone);
  });

  it('throws at start-up', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    phone.device.setFaults(faults);
    await phone.restartWith();
    await expectBlocking(phone);
  });
});

it.each(['subscribe', 'subscribeToMaintenanceTask'])(
  'blocks after %s throws at start-up',
  async failingCallName => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    phone.device.setFaults({failingCallName, failingCallCount: 3});
    await phone.restartWith();
    await phone.advanceSeconds(20);
    await expectBlocking(phone);
  },
);

it.each(['isMonitoring', 'cancelTimer', 'triggerFeedback'])(
  'blocks at the limit while %s keeps throwing',
  async failingCallName => {
    const phone = await startPhone({sittingLimitMin: 1});
    phone.device.setFaults({failingCallName, failingCallCount: Infinity});
    await phone.openAppFor(60);
    expect(phone.shownOverlay).not.toBeNull();
  },
);

it.each(['isMonitoring', 'hideBlockOverlay', 'showBlockOverlay'])(
  'reports a stored edit as saved although %s throws',
  async failingCallName => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    await phone.openAppFor(5);
    await phone.device.setPermission('overlay', false);
    phone.device.setFaults({failingCallName, failingCallCount: 1});
    await phone.saveRule({dailyCapMin: 30});
    expect(phone.snapshot.saveErrorCount).toBe(0);
    expect(phone.video.dailyCapMin).toBe(30);
  },
);

describe('a listener that throws', () => {
  it('stops no block, even if it listens to every event', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    phone.core.engine.events.on('*', throwError);
    await phone.openAppFor(5);
    await phone.goHomeFor(5);
    await expectBlocking(phone);
  });

  it('does not keep a lock from being stored', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    await phone.openAppFor(5);
    phone.core.store.subscribe(throwError);
    await phone.performAction('refuseQuest');
    await phone.restartWith();
    expect(phone.video.status).toBe('locked');
  });

  it('is logged', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    phone.core.engine.events.on('appBlocked', throwError);
    await phone.openAppFor(5);
    expect(logError).toHaveBeenCalledWith(new Error('Expected failure'));
  });
});

it('blocks after a command throws', async () => {
  const phone = await startPhone(ALL_DAY_CURFEW);
  await expect(phone.core.engine.runEdit(throwError)).resolves.toBe('failed');
  await expectBlocking(phone);
});
