import {TestPhone} from './TestPhone';

async function startLockedFor2Hours() {
  const phone = await TestPhone.startWithRule({});
  await phone.performAction('lockNow', {apps: ['video'], lockDuration: 120});
  return phone;
}

describe('after a reboot, a lock', () => {
  it('keeps its progress when the clock is a day behind', async () => {
    const phone = await startLockedFor2Hours();
    await phone.turnScreenOffFor(3600);
    await phone.performAction('reboot', {
      offDurationSec: 0,
      time: '2027-01-10T10:00:00',
    });
    expect(phone.video.lock.remainingSec).toBe(3600);
  });

  it('counts the uptime before the process starts, with automatic time off', async () => {
    const phone = await startLockedFor2Hours();
    await phone.device.reboot({time: '2027-01-11T18:00:00'});
    await phone.advanceSeconds(600);
    await phone.device.restartProcess();
    expect(phone.video.lock.remainingSec).toBe(6600);
  });

  it('keeps the progress that the 15-minute task stored, with automatic time off', async () => {
    const phone = await startLockedFor2Hours();
    await phone.device.turnScreenOff();
    await phone.advanceSeconds(1000);
    await phone.device.reboot({time: '2027-01-11T18:00:00', isOrderly: false});
    await phone.device.restartProcess();
    expect(phone.video.lock.remainingSec).toBe(6300);
  });

  it('keeps the progress that a clock change stored', async () => {
    const phone = await startLockedFor2Hours();
    await phone.device.turnScreenOff();
    await phone.advanceSeconds(300);
    await phone.device.setClock('2027-01-11T18:00:00');
    await phone.device.reboot({isOrderly: false});
    await phone.device.restartProcess();
    expect(phone.video.lock.remainingSec).toBe(6900);
  });
});
