import {EVERY_DAY, TestPhone} from './TestPhone';

async function startLocked(lockDuration) {
  const phone = await TestPhone.startWithRule({sittingLimitMin: 1});
  await phone.openAppFor(60);
  await phone.lockAfterQuest(lockDuration);
  await phone.device.navigateHome();
  return phone;
}

async function startWithPendingChange() {
  const phone = await TestPhone.startWithRule({dailyCapMin: 30});
  await phone.saveRule({dailyCapMin: 60});
  return phone;
}

describe('a lock', () => {
  it('keeps its remaining time when the clock moves back', async () => {
    const phone = await startLocked(30);
    await phone.device.setClock('2027-01-10T09:00:00');
    expect(phone.video.lock.remainingSec).toBe(1800);
  });

  it('keeps its remaining time in another time zone', async () => {
    const phone = await startLocked(30);
    await phone.device.setTimeZone('Asia/Tokyo');
    expect(phone.video.lock.remainingSec).toBe(1800);
  });

  it('runs while the phone is off with automatic time on', async () => {
    const phone = await startLocked(30);
    await phone.performAction('reboot', {offDurationSec: 600});
    expect(phone.video.lock.remainingSec).toBe(1200);
  });

  it('pauses while the phone is off with automatic time off', async () => {
    const phone = await startLocked(30);
    await phone.performAction('reboot', {
      offDurationSec: 600,
      time: '2027-01-11T18:00:00',
    });
    expect(phone.video.lock.remainingSec).toBe(1800);
  });

  it('lasts until the local midnight', async () => {
    const phone = await startLocked('midnight');
    expect(phone.video.lock.remainingSec).toBe(53_940);
  });
});

describe('a pending change', () => {
  it('keeps waiting when the clock moves a month forward', async () => {
    const phone = await startWithPendingChange();
    await phone.device.setClock('2027-02-11T09:00:00');
    expect(phone.snapshot.pendingChanges[0].remainingSec).toBe(86_400);
  });

  it('keeps its progress when the clock moves back without a reboot', async () => {
    const phone = await startWithPendingChange();
    await phone.advanceSeconds(3600);
    await phone.device.setClock('2027-01-01T09:00:00');
    expect(phone.snapshot.pendingChanges[0].remainingSec).toBe(82_800);
  });

  it('gains nothing from a reboot after the clock was moved forward', async () => {
    const phone = await startWithPendingChange();
    await phone.device.setClock('2027-02-11T09:00:00');
    await phone.performAction('reboot', {offDurationSec: 60});
    expect(phone.snapshot.pendingChanges[0].remainingSec).toBe(86_400);
  });

  it('keeps its progress when the clock is 2 minutes behind after a reboot', async () => {
    const phone = await startWithPendingChange();
    await phone.advanceSeconds(3600);
    await phone.performAction('reboot', {
      offDurationSec: 0,
      time: '2027-01-11T09:58:00',
    });
    expect(phone.snapshot.pendingChanges[0].remainingSec).toBe(82_800);
  });

  it('restarts when the clock is more than 2 minutes behind after a reboot', async () => {
    const phone = await startWithPendingChange();
    await phone.advanceSeconds(3600);
    await phone.performAction('reboot', {
      offDurationSec: 0,
      time: '2027-01-11T09:57:59',
    });
    expect(phone.snapshot.pendingChanges[0].remainingSec).toBe(86_400);
  });
});

describe('calendar time', () => {
  it('starts a curfew when travel makes it night', async () => {
    const phone = await TestPhone.startWithRule({
      curfews: [{start: '22:00', end: '06:00', days: EVERY_DAY}],
    });
    await phone.openAppFor(10);
    await phone.device.setTimeZone('America/New_York');
    expect(phone.snapshot.overlay).toMatchObject({reason: 'curfew'});
  });

  it('starts another total on another date', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.openAppFor(102);
    await phone.device.setClock('2027-01-12T09:00:00');
    expect(phone.video.dailyUsedSec).toBe(0);
  });

  it('resumes the total of a date that the clock returns to', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.openAppFor(102);
    await phone.device.setClock('2027-01-12T09:00:00');
    await phone.advanceSeconds(50);
    await phone.device.setClock('2027-01-11T12:00:00');
    expect(phone.video.dailyUsedSec).toBe(102);
  });
});
