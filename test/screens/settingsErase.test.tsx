import {fireEvent, screen} from '@testing-library/react-native';
import {requestErase} from '../../src/features/Commitment/model';
import {DAY_MS, HOUR_MS} from '../../src/shared/lib/time';
import {renderTab} from '../support/renderTab';

const setup = {watchedApps: {'com.example.video': {dailyCapMin: 30}}, gold: 50};

function getField() {
  return screen.getByLabelText('Type ERASE to confirm');
}

async function typeConfirmation(text: string) {
  const phone = await renderTab('Settings', setup);
  await phone.press(screen.getByRole('button', {name: 'Erase all data'}));
  await phone.typeText(getField(), text);
  return phone;
}

async function renderWithPendingErase() {
  const phone = await renderTab('Settings', setup);
  await phone.dispatch(requestErase());
  return phone;
}

describe('the confirmation', () => {
  it.each(['ERASE', 'erase', ' Erase ', 'e rase'])(
    'accepts "%s"',
    async text => {
      await typeConfirmation(text);

      expect(screen.getByRole('button', {name: 'Erase'})).toBeEnabled();
    },
  );

  it.each(['', 'eras', 'erased'])('does not accept "%s"', async text => {
    await typeConfirmation(text);

    expect(screen.getByRole('button', {name: 'Erase'})).toBeDisabled();
  });

  it('names the word when other text is submitted from the keyboard', async () => {
    const phone = await typeConfirmation('yes');

    await phone.runAction(() => fireEvent(getField(), 'submitEditing'));

    expect(screen.getByText('Type the word ERASE to go on.')).toBeOnTheScreen();
  });

  it('queues the erase under the delay', async () => {
    const phone = await typeConfirmation('erase');

    await phone.press(screen.getByRole('button', {name: 'Erase'}));

    expect(
      screen.getByText('Takes effect Tue 12 Jan, 09:00'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Cancel'})).toBeOnTheScreen();
  });

  it('queues nothing on "Keep my data"', async () => {
    const phone = await typeConfirmation('erase');

    await phone.press(screen.getByRole('button', {name: 'Keep my data'}));

    expect(phone.getState().pendingChanges).toEqual([]);
  });

  it('keeps the typed text when it cannot be saved', async () => {
    const phone = await typeConfirmation('erase');
    await phone.runAction(({device}) => device.failWrites(Infinity));

    await phone.press(screen.getByRole('button', {name: 'Erase'}));

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(getField()).toHaveDisplayValue('erase');
  });
});

describe('a pending erase', () => {
  it('erases nothing once it is cancelled', async () => {
    const phone = await renderWithPendingErase();

    await phone.press(screen.getByRole('button', {name: 'Cancel'}));
    await phone.returnAfterScreenOff(DAY_MS);

    expect(screen.getByText('Watching 1 app')).toBeOnTheScreen();
  });

  it('leaves no key behind when it applies', async () => {
    const phone = await renderWithPendingErase();

    await phone.returnAfterScreenOff(DAY_MS - HOUR_MS);
    await phone.advanceTime(2 * HOUR_MS);

    expect(phone.device.getStorageItems()).toEqual({});
  });

  it('returns to the first onboarding step when it applies', async () => {
    const phone = await renderWithPendingErase();

    await phone.returnAfterScreenOff(DAY_MS);

    expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
  });

  it('closes an open dialog when it applies', async () => {
    const phone = await renderWithPendingErase();
    await phone.press(screen.getByRole('button', {name: 'Battery guidance'}));

    await phone.returnAfterScreenOff(DAY_MS);

    expect(screen.getByRole('button', {name: 'Begin'})).toBeOnTheScreen();
  });
});
