import {screen} from '@testing-library/react-native';
import {VIDEO} from '../support/constants';
import {renderBlock, renderQuest} from '../support/overlayActions';
import {pressButton} from '../support/pressButton';
import type {TestPhone} from '../support/renderApp';

/** Ends 5.5 s after the app opens. The cover window is up from 3 s, until the app's pause is read at about 6 s. */
async function reopenWithLateEvents(phone: TestPhone) {
  await phone.navigateHome();
  await phone.advanceTime(5000);
  await phone.runAction(({device}) =>
    device.setFaults({minEventLatenessMs: 3000, maxEventLatenessMs: 3000}),
  );
  await phone.spendTimeInApp(VIDEO, 5500);
}

async function waitUntilUncovered(phone: TestPhone) {
  while (phone.device.getState().coverWindow !== null) {
    await phone.advanceTime(100);
  }
}

it('shows no step behind the cover window', async () => {
  const phone = await renderBlock({sittingLimitMin: 1});

  await reopenWithLateEvents(phone);

  expect(phone.device.getState().overlay.isActivityVisible).toBe(true);
  expect(screen.queryByText('Halt, friend.')).toBeNull();
});

it('ignores a tap just after the cover window is removed', async () => {
  const phone = await renderBlock({sittingLimitMin: 1});
  await reopenWithLateEvents(phone);
  await waitUntilUncovered(phone);

  await pressButton(phone, 'Refuse');

  expect(phone.getState().locks).toEqual([]);
});

it('flashes no memory cell before the cover window is removed', async () => {
  const phone = await renderQuest('memory');
  await reopenWithLateEvents(phone);

  await waitUntilUncovered(phone);

  expect(screen.getByText(/^0 of [56]$/)).toBeOnTheScreen();
});
