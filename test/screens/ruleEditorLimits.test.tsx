import {screen} from '@testing-library/react-native';
import {VIDEO} from '../support/constants';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';
import {
  getPendingChanges,
  getRule,
  openVideoEditor,
  renderEditor,
  typeDailyCap,
} from '../support/ruleEditor';

describe('rule editor: limits', () => {
  it('starts from the rule in force', async () => {
    await renderEditor({dailyCapMin: 30});

    expect(screen.getByLabelText('Daily cap in minutes')).toHaveDisplayValue(
      '30',
    );
    expect(
      screen.getByRole('switch', {name: 'Sitting limit'}),
    ).not.toBeChecked();
  });

  it('disables Save while nothing has changed', async () => {
    await renderEditor({dailyCapMin: 30});

    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  it('saves a limit that is switched on and set with a preset', async () => {
    const phone = await renderEditor({});

    await phone.press(screen.getByRole('switch', {name: 'Sitting limit'}));
    await phone.press(screen.getByRole('radio', {name: 'Sitting limit 5 min'}));
    await pressButton(phone, 'Save');

    expect(getRule(phone).sittingLimitMin).toBe(5);
  });

  it('saves a number typed with spaces and a leading zero', async () => {
    const phone = await renderEditor({dailyCapMin: 30});

    await typeDailyCap(phone, ' 020 ');
    await pressButton(phone, 'Save');

    expect(getRule(phone).dailyCapMin).toBe(20);
  });

  it('names the range of a number that is too long, and keeps its digits', async () => {
    const phone = await renderEditor({dailyCapMin: 30});

    await typeDailyCap(phone, '14400');

    expect(
      screen.getByText('Enter whole minutes from 1 to 1440'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Daily cap in minutes')).toHaveDisplayValue(
      '14400',
    );
  });

  it('saves no field while another is invalid', async () => {
    const phone = await renderEditor({sittingLimitMin: 15, dailyCapMin: 30});

    await phone.press(screen.getByRole('radio', {name: 'Sitting limit 5 min'}));
    await typeDailyCap(phone, '1.5');
    await pressButton(phone, 'Save');

    expect(getRule(phone)).toMatchObject({
      sittingLimitMin: 15,
      dailyCapMin: 30,
    });
  });

  it('previews a tighter limit with the time that undoing it takes', async () => {
    const phone = await renderEditor({dailyCapMin: 30});

    await typeDailyCap(phone, '20');

    expect(screen.getByText('Applies now')).toBeOnTheScreen();
    expect(screen.getByText('Daily cap from 30 to 20 min')).toBeOnTheScreen();
    expect(
      screen.getByText('Undoing a tighter rule takes 24 hours'),
    ).toBeOnTheScreen();
  });

  it('previews a removed limit as waiting', async () => {
    const phone = await renderEditor({dailyCapMin: 30});

    await phone.press(screen.getByRole('switch', {name: 'Daily cap'}));

    expect(screen.getByText('Waits until Tue 12 Jan, 09:00')).toBeOnTheScreen();
    expect(
      screen.getByText('Daily cap from 30 min to no limit'),
    ).toBeOnTheScreen();
  });

  it('keeps the previewed time current while the editor stays open', async () => {
    const phone = await renderEditor({dailyCapMin: 30});
    await typeDailyCap(phone, '60');

    await phone.advanceTime(3 * 60_000);

    expect(screen.getByText('Waits until Tue 12 Jan, 09:03')).toBeOnTheScreen();
  });

  it('splits a mixed edit into a part that applies and a part that waits', async () => {
    const phone = await renderEditor({sittingLimitMin: 15, dailyCapMin: 30});

    await phone.press(
      screen.getByRole('radio', {name: 'Sitting limit 10 min'}),
    );
    await typeDailyCap(phone, '60');
    await pressButton(phone, 'Save');

    expect(getRule(phone)).toMatchObject({
      sittingLimitMin: 10,
      dailyCapMin: 30,
    });
    expect(getPendingChanges(phone)).toMatchObject([
      {payload: {field: 'dailyCapMin', value: 60}},
    ]);
  });

  it('says in a toast when a looser limit takes effect', async () => {
    const phone = await renderEditor({dailyCapMin: 30});

    await typeDailyCap(phone, '60');
    await pressButton(phone, 'Save');

    expect(
      screen.getByText('Takes effect Tue 12 Jan, 09:00'),
    ).toBeOnTheScreen();
  });

  it('warns when a cap is below the use so far today', async () => {
    const phone = await renderApp({watchedApps: {[VIDEO]: {dailyCapMin: 30}}});
    await phone.spendTimeInApp(VIDEO, 12 * 60_000);
    await phone.openMainActivity();
    await openVideoEditor(phone);

    await typeDailyCap(phone, '10');

    expect(screen.getByText('Blocks Video at once')).toBeOnTheScreen();
  });
});

describe('rule editor: quest types', () => {
  it('applies a removed quest type at once', async () => {
    const phone = await renderEditor({});

    await phone.press(screen.getByRole('checkbox', {name: 'Riddle'}));
    await pressButton(phone, 'Save');

    expect(getRule(phone).questTypes).toEqual(['memory', 'arithmetic']);
  });

  it('requires one quest type', async () => {
    const phone = await renderEditor({questTypes: ['riddle']});

    await phone.press(screen.getByRole('checkbox', {name: 'Riddle'}));

    expect(
      screen.getByText('Choose at least one kind of quest'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });
});
