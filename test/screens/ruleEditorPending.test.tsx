import {screen} from '@testing-library/react-native';
import {saveRule, unwatchApp} from '../../src/features/RuleEditing';
import {VIDEO} from '../support/constants';
import {pressButton} from '../support/pressButton';
import {
  getPendingChanges,
  getRule,
  renderEditor,
  typeDailyCap,
} from '../support/ruleEditor';

const HOUR_MS = 3_600_000;

/** The cap is 30, and 60 takes effect on Tuesday at 09:00. It is Monday 10:00. */
async function renderEditorWithPendingCap() {
  const phone = await renderEditor({sittingLimitMin: 15, dailyCapMin: 30});
  await phone.dispatch(saveRule(VIDEO, {dailyCapMin: 60}));
  await phone.advanceTime(HOUR_MS);
  return phone;
}

describe('rule editor: a field with a pending change', () => {
  it('shows the pending value beside the value in force', async () => {
    await renderEditorWithPendingCap();

    expect(screen.getByLabelText('Daily cap in minutes')).toHaveDisplayValue(
      '30',
    );
    expect(screen.getByText('Changes to 60 min')).toBeOnTheScreen();
    expect(
      screen.getByText('Waiting until Tue 12 Jan, 09:00'),
    ).toBeOnTheScreen();
  });

  it('says that a tighter value cancels the pending change', async () => {
    const phone = await renderEditorWithPendingCap();

    await typeDailyCap(phone, '20');

    expect(screen.getByText('Cancels a pending change')).toBeOnTheScreen();
    expect(
      screen.getByText('Daily cap will not change to 60 min'),
    ).toBeOnTheScreen();
  });

  it('says that another looser value restarts the wait', async () => {
    const phone = await renderEditorWithPendingCap();

    await typeDailyCap(phone, '90');

    expect(screen.getByText('Waits until Tue 12 Jan, 10:00')).toBeOnTheScreen();
    expect(
      screen.getByText('Replaces the change to 60 min, and restarts the wait'),
    ).toBeOnTheScreen();
  });

  it('keeps the effective time when the pending value is saved again', async () => {
    const phone = await renderEditorWithPendingCap();

    await typeDailyCap(phone, '60');
    await pressButton(phone, 'Save');

    expect(
      screen.getByText('Takes effect Tue 12 Jan, 09:00'),
    ).toBeOnTheScreen();
  });

  it('does not undo a change that applies while the editor is open', async () => {
    const phone = await renderEditorWithPendingCap();
    await phone.press(screen.getByRole('radio', {name: 'Sitting limit 5 min'}));

    await phone.returnAfterScreenOff(22 * HOUR_MS);
    await phone.advanceTime(2 * HOUR_MS);
    await pressButton(phone, 'Save');

    expect(getRule(phone)).toMatchObject({sittingLimitMin: 5, dailyCapMin: 60});
  });

  it('treats a field that was typed back to its value as unchanged', async () => {
    const phone = await renderEditorWithPendingCap();
    await typeDailyCap(phone, '30');

    await phone.returnAfterScreenOff(24 * HOUR_MS);

    expect(screen.getByLabelText('Daily cap in minutes')).toHaveDisplayValue(
      '60',
    );
  });
});

describe('rule editor: stop watching', () => {
  it('asks before it queues anything', async () => {
    const phone = await renderEditor({});

    await pressButton(phone, 'Stop watching');

    expect(screen.getByText('Stop watching Video?')).toBeOnTheScreen();
    expect(getPendingChanges(phone)).toEqual([]);
  });

  it('says when a confirmed request takes effect', async () => {
    const phone = await renderEditor({});

    await pressButton(phone, 'Stop watching');
    await pressButton(phone, 'Stop watching');

    expect(
      screen.getByText('Takes effect Tue 12 Jan, 09:00'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Watching stops Tue 12 Jan, 09:00'),
    ).toBeOnTheScreen();
  });

  it('closes when the app stops being watched', async () => {
    const phone = await renderEditor({});
    await phone.dispatch(unwatchApp(VIDEO));

    await phone.returnAfterScreenOff(25 * HOUR_MS);

    expect(screen.getByText('No apps watched yet')).toBeOnTheScreen();
  });
});
