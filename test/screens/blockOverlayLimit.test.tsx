import {fireEvent, render, screen} from '@testing-library/react-native';
import {createHarness} from '../../dev/harness';
import {openBlock} from '../../src/features/Quest';
import {buyItem} from '../../src/features/Rewards';
import {PhoneDisplayProvider} from '../../src/shared/ui/display';
import {EVERY_DAY, VIDEO} from '../support/constants';
import {renderBlock} from '../support/overlayActions';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';

const MORNING_CURFEW = {start: '08:00', end: '10:00', days: EVERY_DAY};

it.each([
  [{sittingLimitMin: 1}, 'Solve it and choose how long the lock lasts'],
  [{dailyCapMin: 1}, 'You choose a lock; the cap still holds'],
  [{curfews: [MORNING_CURFEW]}, 'You choose a lock; the curfew still holds'],
])('under %j, captions the quest "%s"', async (rule, expectedCaption) => {
  await renderBlock(rule);

  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

describe('the reason', () => {
  it('names the daily cap with its figure', async () => {
    await renderBlock({dailyCapMin: 1});

    expect(
      screen.getByText('You have reached your 1 min daily cap.'),
    ).toBeOnTheScreen();
  });

  it('shows the use against the limit beside the app', async () => {
    await renderBlock({sittingLimitMin: 1});

    expect(screen.getByText('Video')).toBeOnTheScreen();
    expect(screen.getByText('1 of 1 min')).toBeOnTheScreen();
  });

  it('follows a 12-hour clock', async () => {
    await renderBlock({curfews: [MORNING_CURFEW]}, {is24HourFormat: false});

    expect(
      screen.getByText('Your curfew runs until 10:00 AM.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('8:00 AM – 10:00 AM')).toBeOnTheScreen();
  });

  it('gives the end of the last of two joined curfews', async () => {
    await renderBlock({
      curfews: [
        MORNING_CURFEW,
        {start: '10:00', end: '12:30', days: EVERY_DAY},
      ],
    });

    expect(screen.getByText('Your curfew runs until 12:30.')).toBeOnTheScreen();
    expect(screen.queryByText('08:00 – 10:00')).toBeNull();
  });

  it('gives the date of a curfew that ends over a day later', async () => {
    await renderBlock({
      curfews: [{start: '08:00', end: '08:00', days: [1, 2]}],
    });

    expect(
      screen.getByText('Your curfew runs until Wed 13 Jan, 08:00.'),
    ).toBeOnTheScreen();
  });

  it('gives no end for a curfew that fills the week', async () => {
    await renderBlock({
      curfews: [{start: '08:00', end: '08:00', days: EVERY_DAY}],
    });

    expect(
      screen.getByText('Your curfew runs all day, every day.'),
    ).toBeOnTheScreen();
  });

  it('does not claim that the cap is reached when midnight reset it during the extension', async () => {
    const phone = await renderBlock(
      {dailyCapMin: 1},
      {startTime: '2027-01-11T23:54:30'},
    );

    await pressButton(phone, 'Five more minutes');
    await phone.advanceTime(301_000);

    expect(
      screen.getByText('You are within your 1 min daily cap again.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('The extra minutes still end in a lock.'),
    ).toBeOnTheScreen();
  });
});

describe('a block with no extension', () => {
  it('says that the extra minutes are over', async () => {
    const phone = await renderBlock({sittingLimitMin: 1});

    await pressButton(phone, 'Five more minutes');
    await phone.advanceTime(301_000);

    expect(
      screen.getByText('Your five extra minutes are over.'),
    ).toBeOnTheScreen();
  });

  it('names the curfew that runs under a longer daily cap', async () => {
    const phone = await renderBlock({
      dailyCapMin: 1,
      curfews: [{start: '09:02', end: '10:00', days: EVERY_DAY}],
    });

    await phone.advanceTime(60_000);

    expect(
      screen.getByText('Your curfew allows no extra minutes.'),
    ).toBeOnTheScreen();
  });

  it('says that the extension past the cap was used in an earlier sitting', async () => {
    const phone = await renderBlock({dailyCapMin: 1});
    await pressButton(phone, 'Five more minutes');
    await phone.navigateHome();
    await phone.advanceTime(3_600_000);

    await phone.spendTimeInApp(VIDEO, 1000);

    expect(
      screen.getByText('You have had today’s extra minutes.'),
    ).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('is described as refusing before the block has been on screen for 3 s', async () => {
    const phone = await renderApp({
      watchedApps: {[VIDEO]: {sittingLimitMin: 1}},
    });

    await phone.spendTimeInApp(VIDEO, 60_500);

    expect(screen.getByText('Leaving counts as refusing.')).toBeOnTheScreen();
  });

  it('has no Home button where it leads to a lock', async () => {
    await renderBlock({sittingLimitMin: 1});

    expect(screen.queryByRole('button', {name: 'Home'})).toBeNull();
  });

  it('is described as adding no lock at the daily cap', async () => {
    await renderBlock({dailyCapMin: 1});

    expect(screen.getByText('Leaving adds no lock.')).toBeOnTheScreen();
  });

  it('has a Home button where it leads to no lock', async () => {
    const phone = await renderBlock({dailyCapMin: 1});

    await pressButton(phone, 'Home');

    expect(phone.device.getState().foreground).toEqual({kind: 'home'});
  });

  it('goes to the home screen on Android Back', async () => {
    const phone = await renderBlock({sittingLimitMin: 1});

    await phone.pressBack();

    expect(phone.device.getState().foreground).toEqual({kind: 'home'});
  });
});

it('ignores a tap in the first 500 ms', async () => {
  const phone = await renderApp({watchedApps: {[VIDEO]: {sittingLimitMin: 1}}});
  await phone.spendTimeInApp(VIDEO, 59_000);
  await phone.advanceTime(1400);

  await pressButton(phone, 'Refuse');

  expect(phone.getState().locks).toEqual([]);
});

it('keeps a double tap on Refuse from pressing Home on the next step', async () => {
  const phone = await renderBlock({sittingLimitMin: 1});
  fireEvent.press(screen.getByRole('button', {name: 'Refuse'}));
  await phone.advanceTime(200);

  await pressButton(phone, 'Home');

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

it('shows the equipped weapon on the knight who guards a curfew', async () => {
  const phone = await renderApp({
    watchedApps: {[VIDEO]: {curfews: [MORNING_CURFEW]}},
    gold: 200,
  });
  await phone.dispatch(buyItem('halberd'));
  // The reboot leaves no main activity, whose Apps tab has a knight too.
  await phone.runAction(({device}) => device.reboot());

  await phone.spendTimeInApp(VIDEO, 1000);

  expect(
    screen.getByTestId('arm-halberd', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

it('does not open from our own screen while a permission is missing', async () => {
  const phone = await renderBlock({sittingLimitMin: 1});
  await phone.runAction(({device}) => device.setPermission('usage', false));
  await phone.openMainActivity();
  const {overlayHost} = phone.harness.app.engine.device;
  const openOverlay = jest.spyOn(overlayHost, 'openStandaloneOverlay');

  await phone.dispatch(openBlock(VIDEO));

  expect(openOverlay).not.toHaveBeenCalled();
});

it('shows nothing while no app is blocked', async () => {
  const {OverlayRoot} = (await createHarness({})).app;

  render(
    <PhoneDisplayProvider>
      <OverlayRoot />
    </PhoneDisplayProvider>,
  );

  expect(screen.queryByText(/./)).toBeNull();
});
