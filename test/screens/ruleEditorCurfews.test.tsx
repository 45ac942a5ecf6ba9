import {screen} from '@testing-library/react-native';
import {EVERY_DAY} from '../support/constants';
import {pressButton} from '../support/pressButton';
import type {TestPhone} from '../support/renderApp';
import {
  createHourlyCurfews,
  getPendingChanges,
  getRule,
  renderEditor,
  renderEditorWithFiveCurfews,
} from '../support/ruleEditor';

const NIGHT = {start: '22:00', end: '06:00', days: EVERY_DAY};

async function pickTime(phone: TestPhone, name: RegExp, time: string | null) {
  phone.device.queueTimePickerAnswer(time);
  await pressButton(phone, name);
}

describe('rule editor: curfews', () => {
  it('saves a new curfew with the picked times and days', async () => {
    const phone = await renderEditor({});

    await pressButton(phone, 'Add curfew');
    await pickTime(phone, /^Starts/, '21:30');
    await pickTime(phone, /^Ends/, '07:15');
    await phone.press(screen.getByRole('checkbox', {name: 'Saturday'}));
    await pressButton(phone, 'Done');
    await pressButton(phone, 'Save');

    expect(getRule(phone).curfews).toEqual([
      {start: '21:30', end: '07:15', days: [0, 1, 2, 3, 4, 5]},
    ]);
  });

  it('keeps the time when the picker is dismissed', async () => {
    const phone = await renderEditor({});
    await pressButton(phone, 'Add curfew');

    await pickTime(phone, /^Starts/, null);

    expect(screen.getByRole('button', {name: /^Starts/})).toHaveTextContent(
      /22:00/,
    );
  });

  it('shows the times on a 12-hour clock', async () => {
    await renderEditor({curfews: [NIGHT]}, {is24HourFormat: false});

    expect(screen.getByText('10:00 PM – 6:00 AM')).toBeOnTheScreen();
  });

  it('requires one weekday', async () => {
    const phone = await renderEditor({curfews: [{...NIGHT, days: [5]}]});
    await pressButton(phone, /22:00 – 06:00/);

    await phone.press(screen.getByRole('checkbox', {name: 'Friday'}));

    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Done'})).toBeDisabled();
  });

  it('adds nothing when the sheet is dismissed', async () => {
    const phone = await renderEditor({});
    await pressButton(phone, 'Add curfew');

    await phone.pressBack();

    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  it('delays a deleted curfew', async () => {
    const phone = await renderEditor({curfews: [NIGHT]});

    await pressButton(phone, /22:00 – 06:00/);
    await pressButton(phone, 'Delete');
    await pressButton(phone, 'Save');

    expect(getRule(phone).curfews).toEqual([NIGHT]);
    expect(getPendingChanges(phone)).toMatchObject([
      {payload: {field: 'curfews', value: []}},
    ]);
  });

  it('previews both parts of a shifted curfew', async () => {
    const phone = await renderEditor({curfews: [NIGHT]});

    await pressButton(phone, /22:00 – 06:00/);
    await pickTime(phone, /^Starts/, '21:00');
    await pickTime(phone, /^Ends/, '05:00');
    await pressButton(phone, 'Done');

    expect(
      screen.getByText('Curfews: 21:00 – 06:00, every day'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Curfews: 21:00 – 05:00, every day'),
    ).toBeOnTheScreen();
  });

  it('says that a curfew inside another changes nothing', async () => {
    const phone = await renderEditor({curfews: [NIGHT]});

    await pressButton(phone, 'Add curfew');
    await pickTime(phone, /^Starts/, '23:00');
    await pressButton(phone, 'Done');

    expect(screen.getByText('Nothing would change')).toBeOnTheScreen();
  });

  it('warns once the clock enters an unsaved curfew', async () => {
    const phone = await renderEditor({}, {startTime: '2027-01-11T21:59:00'});
    await pressButton(phone, 'Add curfew');
    await pressButton(phone, 'Done');

    await phone.advanceTime(60_000);

    expect(screen.getByText('Blocks Video at once')).toBeOnTheScreen();
  });

  it('offers no fifth curfew', async () => {
    await renderEditor({curfews: createHourlyCurfews([10, 11, 12, 13])});

    expect(screen.getByRole('button', {name: 'Add curfew'})).toBeDisabled();
    expect(screen.getByText(/up to 4 curfews/)).toBeOnTheScreen();
  });

  it('rejects five edited windows once the rule in force is back to four', async () => {
    const phone = await renderEditorWithFiveCurfews();
    await pressButton(phone, /^14:00 – 14:30/);
    await pickTime(phone, /^Ends/, '15:00');
    await pressButton(phone, 'Done');

    await phone.returnAfterScreenOff(25 * 3_600_000);

    expect(screen.getByText('There are too many curfews')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  it('edits a rule that holds five windows after a shifted curfew', async () => {
    const phone = await renderEditorWithFiveCurfews();

    await pressButton(phone, /^14:00 – 14:30/);
    await pickTime(phone, /^Ends/, '15:00');
    await pressButton(phone, 'Done');
    await pressButton(phone, 'Save');

    expect(getRule(phone).curfews[4]).toEqual({
      start: '14:00',
      end: '15:00',
      days: [1],
    });
  });
});
