import {screen} from '@testing-library/react-native';
import {EVERY_DAY, VIDEO} from '../support/constants';
import {
  renderBlock,
  renderQuest,
  solveArithmetic,
} from '../support/overlayActions';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';

it('check 2: 65 s of use under a 1-minute sitting limit shows the overlay with its reason', async () => {
  const phone = await renderApp({watchedApps: {[VIDEO]: {sittingLimitMin: 1}}});

  await phone.spendTimeInApp(VIDEO, 65_000);

  expect(
    screen.getByText('You have reached your 1 min sitting limit.'),
  ).toBeOnTheScreen();
});

it('check 3: the overlay returns after five more minutes, without the extension button', async () => {
  const phone = await renderBlock({sittingLimitMin: 1});

  await pressButton(phone, 'Five more minutes');
  await phone.advanceTime(299_000);
  expect(screen.queryByRole('button', {name: 'Refuse'})).toBeNull();
  await phone.advanceTime(2000);

  expect(screen.getByRole('button', {name: 'Refuse'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Five more minutes'})).toBeNull();
});

it('check 4: solving arithmetic and choosing 30 min keeps the app locked, with a countdown', async () => {
  const phone = await renderQuest('arithmetic');

  await solveArithmetic(phone);
  await phone.press(screen.getByRole('radio', {name: '30 min'}));
  await pressButton(phone, 'Lock until 09:31');
  await phone.navigateHome();
  await phone.spendTimeInApp(VIDEO, 5000);

  expect(screen.getByRole('timer', {name: '29:55'})).toBeOnTheScreen();
});

it('check 5: refusing creates a lock of 1 to 3 hours, chosen by the knight', async () => {
  const phone = await renderBlock({sittingLimitMin: 1});

  await pressButton(phone, 'Refuse');

  const lock = phone.getState().locks[0]!;
  expect(lock.chosenBy).toBe('knight');
  expect(lock.endsAt - lock.startsAt).toBeGreaterThanOrEqual(3_600_000);
  expect(lock.endsAt - lock.startsAt).toBeLessThanOrEqual(10_800_000);
  expect(
    screen.getByRole('timer', {name: /^[123]:(00|15|30|45):00$/}),
  ).toBeOnTheScreen();
});

it('check 6: opening the app at 23:00 in a 22:00–06:00 curfew shows the overlay with no extension', async () => {
  const phone = await renderApp({
    startTime: '2027-01-11T23:00:00',
    watchedApps: {
      [VIDEO]: {curfews: [{start: '22:00', end: '06:00', days: EVERY_DAY}]},
    },
  });

  await phone.spendTimeInApp(VIDEO, 1000);

  expect(
    screen.getByText('Your curfew runs until 06:00 tomorrow.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Five more minutes'})).toBeNull();
});
