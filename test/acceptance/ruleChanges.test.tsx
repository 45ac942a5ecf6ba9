import {screen} from '@testing-library/react-native';
import {VIDEO} from '../support/constants';
import {pressButton} from '../support/pressButton';
import {renderEditor, typeDailyCap} from '../support/ruleEditor';

/** Saves the edit on Monday 11 January at 09:00, under a delay of 24 hours. */
async function changeDailyCap(currentMin: number, editedMin: number) {
  const phone = await renderEditor({dailyCapMin: currentMin});
  await typeDailyCap(phone, String(editedMin));
  await pressButton(phone, 'Save');
  return phone;
}

describe('changing a daily cap', () => {
  it('check 7: lists a raised cap as pending, effective 24 hours later', async () => {
    const phone = await changeDailyCap(30, 60);
    // The toast has the same text as the listed change.
    await phone.advanceTime(10_000);

    await phone.press(screen.getByRole('tab', {name: /Oath/}));

    expect(screen.getByLabelText('From 30 min to 60 min')).toBeOnTheScreen();
    expect(
      screen.getByText('Takes effect Tue 12 Jan, 09:00'),
    ).toBeOnTheScreen();
  });

  it('check 7: blocks at the old cap while the raised cap is pending', async () => {
    const phone = await changeDailyCap(30, 60);

    await phone.spendTimeInApp(VIDEO, 30 * 60_000);

    expect(
      screen.getByRole('button', {name: /Accept the quest/}),
    ).toBeOnTheScreen();
  });

  it('check 8: blocks at a lowered cap at once', async () => {
    const phone = await changeDailyCap(60, 30);

    await phone.spendTimeInApp(VIDEO, 30 * 60_000);

    expect(
      screen.getByRole('button', {name: /Accept the quest/}),
    ).toBeOnTheScreen();
  });

  it('check 8: lists no pending change for a lowered cap', async () => {
    const phone = await changeDailyCap(60, 30);

    await phone.press(screen.getByRole('tab', {name: /Oath/}));

    expect(screen.getByText('No pending changes')).toBeOnTheScreen();
  });
});
