import {EVERY_DAY, TestPhone} from './TestPhone';

/** The daily cap is used up at 09:01, and a curfew runs from 09:05. */
async function startWithCapAndCurfew() {
  const phone = await TestPhone.startWithRule({
    dailyCapMin: 1,
    curfews: [{start: '09:05', end: '12:00', days: EVERY_DAY}],
  });
  await phone.openAppFor(61);
  await phone.goHomeFor(300);
  return phone;
}

describe('the status of an app', () => {
  it('is curfew when a curfew and a reached limit both apply', async () => {
    const phone = await startWithCapAndCurfew();
    expect(phone.video.status).toBe('curfew');
  });

  it('is locked when a lock, a curfew and a reached limit all apply', async () => {
    const phone = await startWithCapAndCurfew();
    await phone.performAction('lockNow', {apps: ['video'], lockDuration: 25});
    expect(phone.video.status).toBe('locked');
  });
});
