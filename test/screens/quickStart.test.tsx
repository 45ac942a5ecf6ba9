import {screen} from '@testing-library/react-native';
import {saveRule} from '../../src/features/RuleEditing';
import {VIDEO} from '../support/constants';
import {pressButton} from '../support/pressButton';
import {renderApp, type TestPhone} from '../support/renderApp';
import {getPendingChanges, getRule} from '../support/ruleEditor';

const CHAT = 'com.example.chat';

/** Adds Video and Chat on Monday at 09:00. */
async function renderQuickStart() {
  const phone = await renderApp();
  await pressButton(phone, 'Add apps');
  await phone.press(screen.getByRole('checkbox', {name: /Video/}));
  await phone.press(screen.getByRole('checkbox', {name: /Chat/}));
  await pressButton(phone, 'Add 2 apps');
  return phone;
}

function choosePreset(phone: TestPhone, name: string) {
  return phone.press(screen.getByRole('radio', {name: new RegExp(name)}));
}

describe('Quick start', () => {
  it('starts with no preset chosen', async () => {
    await renderQuickStart();

    expect(
      screen.getByRole('button', {name: 'Choose a preset'}),
    ).toBeDisabled();
  });

  it('shows the figures of a preset and how long undoing it takes', async () => {
    await renderQuickStart();

    expect(screen.getByRole('radio', {name: /Bedtime/})).toHaveTextContent(
      /20 min.*90 min.*22:00 – 07:00.*To undo.*24 hours/,
    );
  });

  it.each([
    ['Study', 10, 45, {start: '09:00', end: '17:00', days: [1, 2, 3, 4, 5]}],
    [
      'Bedtime',
      20,
      90,
      {start: '22:00', end: '07:00', days: [0, 1, 2, 3, 4, 5, 6]},
    ],
    [
      'Detox',
      5,
      15,
      {start: '20:00', end: '09:00', days: [0, 1, 2, 3, 4, 5, 6]},
    ],
  ])(
    'applies %s to every added app in two taps',
    async (name, sittingLimitMin, dailyCapMin, curfew) => {
      const phone = await renderQuickStart();

      await choosePreset(phone, name);
      await pressButton(phone, `Use ${name}`);

      const expectedRule = {sittingLimitMin, dailyCapMin, curfews: [curfew]};
      expect(getRule(phone, VIDEO)).toMatchObject(expectedRule);
      expect(getRule(phone, CHAT)).toMatchObject(expectedRule);
    },
  );

  it('warns when a preset blocks the apps at once', async () => {
    const phone = await renderQuickStart();

    await choosePreset(phone, 'Study');

    expect(screen.getByText('Blocks Chat and Video at once')).toBeOnTheScreen();
  });

  it('names the preset and the apps that it applies to', async () => {
    const phone = await renderQuickStart();

    await choosePreset(phone, 'Bedtime');

    expect(screen.getByText('Bedtime for Chat and Video')).toBeOnTheScreen();
  });

  it('gives no warning for a curfew that starts later', async () => {
    const phone = await renderQuickStart();

    await choosePreset(phone, 'Bedtime');

    expect(screen.queryByText(/^Blocks/)).toBeNull();
  });

  it('delays a figure that is looser than the rule in force', async () => {
    const phone = await renderQuickStart();
    await phone.dispatch(saveRule(VIDEO, {dailyCapMin: 30}));

    await choosePreset(phone, 'Bedtime');
    await pressButton(phone, 'Use Bedtime');

    expect(getRule(phone).dailyCapMin).toBe(30);
    expect(getPendingChanges(phone)).toMatchObject([
      {appId: VIDEO, payload: {field: 'dailyCapMin', value: 90}},
    ]);
  });

  it('keeps the choice and sets no limit when the write fails', async () => {
    const phone = await renderQuickStart();
    await choosePreset(phone, 'Bedtime');
    await phone.runAction(({device}) =>
      device.setFaults({failingWriteCount: Infinity}),
    );

    await pressButton(phone, 'Use Bedtime');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: /Bedtime/})).toBeChecked();
    expect(getRule(phone).dailyCapMin).toBeNull();
  });

  it('sets no limit after "Set limits myself"', async () => {
    const phone = await renderQuickStart();
    await choosePreset(phone, 'Detox');

    await pressButton(phone, 'Set limits myself');

    expect(screen.queryByText('Quick start')).toBeNull();
    expect(getRule(phone).dailyCapMin).toBeNull();
  });
});
