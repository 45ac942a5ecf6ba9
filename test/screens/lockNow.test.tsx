import {screen} from '@testing-library/react-native';
import type {PhoneSetup} from '../../dev/harness';
import {lockApps} from '../../src/features/LockNow';
import {MINUTE_MS, SECOND_MS} from '../../src/shared/lib/time';
import {VIDEO} from '../support/constants';
import {createWatchedAppsSetup} from '../support/createApps';
import {pressButton} from '../support/pressButton';
import {renderApp, type TestPhone} from '../support/renderApp';

const CHAT = 'com.example.chat';

function renderAppAtTwoPm(setup: PhoneSetup = {}) {
  return renderApp({
    startTime: '2027-01-11T14:00:00',
    watchedApps: {[VIDEO]: {sittingLimitMin: 10}, [CHAT]: {dailyCapMin: 60}},
    ...setup,
  });
}

async function openSheet(setup: PhoneSetup = {}) {
  const phone = await renderAppAtTwoPm(setup);
  await pressButton(phone, 'Lock now');
  return phone;
}

async function lockAllApps(phone: TestPhone, duration: string) {
  await pressButton(phone, 'Lock now');
  await phone.press(screen.getByRole('radio', {name: duration}));
  await pressButton(phone, /^Lock 2 apps/);
}

function getCard(label: string) {
  return screen.getByRole('button', {name: label});
}

/** Video's block is seen for a minute and left unanswered at 14:11. */
async function leaveBlockOpen(phone: TestPhone) {
  await phone.spendTimeInApp(VIDEO, 11 * MINUTE_MS);
  await phone.openMainActivity();
}

describe('the Lock now sheet', () => {
  it('starts with every app and the shortest duration', async () => {
    await openSheet();

    expect(screen.getByText('Lock 2 apps until 14:25')).toBeOnTheScreen();
  });

  it('says that the lock cannot be undone', async () => {
    await openSheet();

    expect(screen.getByText('This cannot be undone.')).toBeOnTheScreen();
  });

  it.each([
    ['50 min', 'Lock 2 apps until 14:50'],
    ['2 h', 'Lock 2 apps until 16:00'],
    ['Until midnight', 'Lock 2 apps until midnight'],
  ])('names the end of "%s" on its button', async (duration, label) => {
    const phone = await openSheet();

    await phone.press(screen.getByRole('radio', {name: duration}));

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('names the day of an end after midnight', async () => {
    await openSheet({startTime: '2027-01-11T23:50:00'});

    expect(
      screen.getByText('Lock 2 apps until 00:15 tomorrow'),
    ).toBeOnTheScreen();
  });

  it('updates the end time while it stays open', async () => {
    const phone = await openSheet();

    await phone.advanceTime(3 * MINUTE_MS);

    expect(screen.getByText('Lock 2 apps until 14:28')).toBeOnTheScreen();
  });

  it('disables its button when no app is chosen', async () => {
    const phone = await openSheet();

    await phone.press(screen.getByRole('checkbox', {name: /^All apps/}));

    expect(
      screen.getByRole('button', {name: 'Choose apps to lock'}),
    ).toBeDisabled();
  });

  it('warns when blocking has stopped', async () => {
    await openSheet({permissions: {overlay: false}});

    expect(screen.getByText(/A lock holds only once/)).toBeOnTheScreen();
  });

  it('says when a chosen app is already locked for longer', async () => {
    const phone = await renderAppAtTwoPm();
    await phone.dispatch(lockApps([VIDEO], 120));

    await pressButton(phone, 'Lock now');

    expect(
      screen.getByText(/1 app is already locked for longer/),
    ).toBeOnTheScreen();
  });

  it('includes the apps that a long list hides', async () => {
    const phone = await openSheet(createWatchedAppsSetup(50));

    await pressButton(phone, 'Lock 50 apps until 14:25');

    expect(screen.getByText('50 apps locked')).toBeOnTheScreen();
  });

  it('shows the rest of a long list on request', async () => {
    const phone = await openSheet(createWatchedAppsSetup(9));

    await pressButton(phone, 'Show all');

    expect(screen.getByRole('checkbox', {name: 'App 0009'})).toBeChecked();
  });
});

describe('a manual lock', () => {
  it('is an ordinary lock on the chosen apps alone', async () => {
    const phone = await openSheet();
    await phone.press(screen.getByRole('checkbox', {name: 'Chat'}));

    await pressButton(phone, 'Lock 1 app until 14:25');

    expect(phone.getState().locks).toMatchObject([
      {appId: VIDEO, reason: 'manual', chosenBy: 'user'},
    ]);
  });

  it('covers the app when it is opened', async () => {
    const phone = await renderAppAtTwoPm();
    await lockAllApps(phone, '25 min');

    await phone.spendTimeInApp(CHAT, SECOND_MS);

    expect(phone.device.getState().overlay.isActivityVisible).toBe(true);
  });

  it('names the day of an end after midnight on the overlay', async () => {
    const phone = await renderAppAtTwoPm({startTime: '2027-01-11T23:15:00'});
    await lockAllApps(phone, '2 h');

    await phone.spendTimeInApp(CHAT, SECOND_MS);

    expect(
      screen.getByRole('heading', {name: 'Locked until 01:15 tomorrow'}),
    ).toBeOnTheScreen();
  });

  it('never shortens a running lock', async () => {
    const phone = await renderAppAtTwoPm();
    await lockAllApps(phone, '2 h');

    await lockAllApps(phone, '25 min');
    await phone.advanceTime(30 * MINUTE_MS);

    expect(getCard('Video')).toHaveTextContent(/Locked until 16:00/);
  });

  it('lengthens a running lock', async () => {
    const phone = await renderAppAtTwoPm();
    await lockAllApps(phone, '25 min');

    await lockAllApps(phone, '2 h');

    expect(getCard('Video')).toHaveTextContent(/Locked until 16:00/);
  });

  it('does not answer an open block, whose later lock wins', async () => {
    const phone = await renderAppAtTwoPm();
    await leaveBlockOpen(phone);

    await lockAllApps(phone, '25 min');
    await phone.advanceTime(59 * MINUTE_MS);

    expect(phone.getState().locks).toContainEqual(
      expect.objectContaining({appId: VIDEO, chosenBy: 'knight'}),
    );
    expect(getCard('Video')).toHaveTextContent(/Locked until/);
  });

  it('wins over the earlier lock of an open block', async () => {
    const phone = await renderAppAtTwoPm();
    await leaveBlockOpen(phone);

    await lockAllApps(phone, 'Until midnight');
    await phone.advanceTime(15 * MINUTE_MS);

    expect(getCard('Video')).toHaveTextContent(/Locked until midnight/);
  });
});

describe('the header’s countdown', () => {
  it('counts down a running manual lock', async () => {
    const phone = await renderAppAtTwoPm();
    await lockAllApps(phone, '25 min');

    await phone.advanceTime(18 * SECOND_MS);

    expect(await screen.findByLabelText('24:42')).toBeOnTheScreen();
  });

  it('moves on to the next lock when the first ends', async () => {
    const phone = await renderAppAtTwoPm();
    await phone.dispatch(lockApps([VIDEO], 25));
    await phone.dispatch(lockApps([CHAT], 50));

    await phone.advanceTime(30 * MINUTE_MS);

    expect(screen.getByRole('timer', {name: '20:00'})).toBeOnTheScreen();
  });

  it('disappears when the lock ends', async () => {
    const phone = await renderAppAtTwoPm();
    await lockAllApps(phone, '25 min');

    await phone.advanceTime(25 * MINUTE_MS);

    expect(screen.queryByRole('timer')).toBeNull();
  });
});
