import {screen} from '@testing-library/react-native';
import {setCommitmentDelay} from '../../src/features/Commitment/model';
import {DAY_MS} from '../../src/shared/lib/time';
import {renderTab} from '../support/renderTab';

/** Sets each delay in turn, so a shorter last one is left pending. */
async function renderWithDelays(...delaysHours: (24 | 168 | 720)[]) {
  const phone = await renderTab('Oath');
  for (const delayHours of delaysHours) {
    await phone.dispatch(setCommitmentDelay(delayHours));
  }
  return phone;
}

function getOption(name: string) {
  return screen.getByRole('radio', {name});
}

it('starts at 24 hours', async () => {
  await renderWithDelays();

  expect(getOption('24 hours')).toBeChecked();
});

it('names the delay in the empty state', async () => {
  await renderWithDelays(168);

  expect(screen.getByText(/it waits here for 7 days/)).toBeOnTheScreen();
});

describe('a longer delay', () => {
  it('applies once it is confirmed', async () => {
    const phone = await renderWithDelays();
    await phone.press(getOption('30 days'));

    await phone.press(screen.getByRole('button', {name: 'Lengthen'}));

    expect(getOption('30 days')).toBeChecked();
  });

  it('does not apply when the prompt is declined', async () => {
    const phone = await renderWithDelays();
    await phone.press(getOption('30 days'));

    await phone.press(screen.getByRole('button', {name: 'Keep 24 hours'}));

    expect(getOption('24 hours')).toBeChecked();
  });

  it('warns that it cancels a pending shorter delay', async () => {
    const phone = await renderWithDelays(168, 24);

    await phone.press(getOption('30 days'));

    expect(
      screen.getByText('Your change to 24 hours is cancelled'),
    ).toBeOnTheScreen();
  });

  it('keeps the prompt open when it cannot be saved', async () => {
    const phone = await renderWithDelays();
    await phone.press(getOption('7 days'));
    await phone.runAction(({device}) => device.failWrites(Infinity));

    await phone.press(screen.getByRole('button', {name: 'Lengthen'}));

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByText('Lengthen to 7 days?')).toBeOnTheScreen();
  });
});

describe('a shorter delay', () => {
  it('says beforehand when it would take effect', async () => {
    const phone = await renderWithDelays(168);

    await phone.press(getOption('24 hours'));

    expect(
      screen.getByText('Takes effect Mon 18 Jan, 09:00'),
    ).toBeOnTheScreen();
  });

  it('leaves the delay in force selected while it waits', async () => {
    const phone = await renderWithDelays(168);
    await phone.press(getOption('24 hours'));

    await phone.press(screen.getByRole('button', {name: 'Shorten'}));

    expect(getOption('7 days')).toBeChecked();
    expect(
      screen.getByText(
        'It stays 7 days until your change to 24 hours takes effect.',
      ),
    ).toBeOnTheScreen();
  });

  it('is selected after the old delay has passed', async () => {
    const phone = await renderWithDelays(168, 24);

    await phone.returnAfterScreenOff(7 * DAY_MS);

    expect(getOption('24 hours')).toBeChecked();
  });

  it('warns that it replaces another pending delay', async () => {
    const phone = await renderWithDelays(720, 168);

    await phone.press(getOption('24 hours'));

    expect(
      screen.getByText(
        'This replaces your change to 7 days and starts the wait again',
      ),
    ).toBeOnTheScreen();
  });

  it('is not asked for twice', async () => {
    const phone = await renderWithDelays(168, 24);

    await phone.press(getOption('24 hours'));

    expect(
      screen.getByText('That change is already waiting'),
    ).toBeOnTheScreen();
  });
});
