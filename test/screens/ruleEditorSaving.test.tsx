import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/pressButton';
import {getRule, renderEditor, typeDailyCap} from '../support/ruleEditor';

/** The cap in force is 30, and the form holds 20. */
async function renderEditedForm() {
  const phone = await renderEditor({dailyCapMin: 30});
  await typeDailyCap(phone, '20');
  return phone;
}

describe('rule editor: saving', () => {
  it('closes after a save', async () => {
    const phone = await renderEditedForm();

    await pressButton(phone, 'Save');

    expect(screen.getByText('Watched apps')).toBeOnTheScreen();
  });

  it('keeps the old value and the edit when the write fails', async () => {
    const phone = await renderEditedForm();
    await phone.runAction(({device}) =>
      device.setFaults({failingWriteCount: Infinity}),
    );

    await pressButton(phone, 'Save');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(getRule(phone).dailyCapMin).toBe(30);
    expect(screen.getByLabelText('Daily cap in minutes')).toHaveDisplayValue(
      '20',
    );
  });

  it('saves on another try after a failed write', async () => {
    const phone = await renderEditedForm();
    await phone.runAction(({device}) =>
      device.setFaults({failingWriteCount: Infinity}),
    );
    await pressButton(phone, 'Save');

    await phone.runAction(({device}) =>
      device.setFaults({failingWriteCount: 0}),
    );
    await pressButton(phone, 'Save');

    expect(getRule(phone).dailyCapMin).toBe(20);
  });

  it('ignores a second tap during a slow write', async () => {
    const phone = await renderEditedForm();
    // Both attempts of the first tap fail, so only a second save could store the edit.
    await phone.runAction(({device}) =>
      device.setFaults({writeDelayMs: 200, failingWriteCount: 2}),
    );

    await pressButton(phone, 'Save');
    await pressButton(phone, 'Save');
    await phone.advanceTime(2000);

    expect(getRule(phone).dailyCapMin).toBe(30);
  });
});

describe('rule editor: closing', () => {
  it('closes an unchanged form without a prompt', async () => {
    const phone = await renderEditor({dailyCapMin: 30});

    await pressButton(phone, 'Close');

    expect(screen.getByText('Watched apps')).toBeOnTheScreen();
  });

  it('asks before Android Back discards an edit', async () => {
    const phone = await renderEditedForm();

    await phone.pressBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the edit after "Keep editing"', async () => {
    const phone = await renderEditedForm();

    await pressButton(phone, 'Close');
    await pressButton(phone, 'Keep editing');

    expect(screen.getByLabelText('Daily cap in minutes')).toHaveDisplayValue(
      '20',
    );
  });

  it('closes without saving after "Discard"', async () => {
    const phone = await renderEditedForm();

    await pressButton(phone, 'Close');
    await pressButton(phone, 'Discard');

    expect(screen.getByText('Watched apps')).toBeOnTheScreen();
    expect(getRule(phone).dailyCapMin).toBe(30);
  });
});
