import {screen} from '@testing-library/react-native';
import type {PhoneSetup} from '../../dev/harness';
import type {RuleEdit} from '../../src/entities/Rule';
import {lockApps} from '../../src/features/LockNow';
import {answerQuest} from '../../src/features/Quest';
import {EVERY_DAY, VIDEO} from '../support/constants';
import {renderBlock, renderQuest} from '../support/overlayActions';
import {pressButton} from '../support/pressButton';
import {renderApp, type TestPhone} from '../support/renderApp';

/** The clock then reads 09:01:05. */
async function renderDurationSheet(rule?: RuleEdit, setup?: PhoneSetup) {
  const phone = await renderQuest('riddle', rule, setup);
  await phone.dispatch(answerQuest(phone.harness.getQuestSolution()));
  return phone;
}

function selectDuration(phone: TestPhone, name: string) {
  return phone.press(screen.getByRole('radio', {name}));
}

async function reopenAfter(phone: TestPhone, awayMs: number) {
  await phone.navigateHome();
  await phone.advanceTime(awayMs);
  await phone.spendTimeInApp(VIDEO, 1000);
}

describe('the duration sheet', () => {
  it('gives each duration its end time', async () => {
    await renderDurationSheet();

    const options = screen.getAllByRole('radio');

    expect(options).toHaveLength(5);
    expect(options[0]).toHaveTextContent('15 minuntil 09:16');
    expect(options[1]).toHaveTextContent('30 minuntil 09:31');
    expect(options[2]).toHaveTextContent('1 huntil 10:01');
    expect(options[3]).toHaveTextContent('2 huntil 11:01');
    expect(options[4]).toHaveTextContent('Until midnight14 h 59 min');
  });

  it('cannot be confirmed before a duration is selected', async () => {
    await renderDurationSheet();

    expect(
      screen.getByRole('button', {name: 'Choose how long'}),
    ).toBeDisabled();
  });

  it('creates no lock on selection alone', async () => {
    const phone = await renderDurationSheet();

    await selectDuration(phone, '2 h');

    expect(phone.getState().locks).toEqual([]);
  });

  it('moves the end time on as the clock runs', async () => {
    const phone = await renderDurationSheet();
    await selectDuration(phone, '15 min');

    await phone.advanceTime(120_000);

    expect(
      screen.getByRole('button', {name: 'Lock until 09:18'}),
    ).toBeOnTheScreen();
  });

  it('is still there after Android Back and a return', async () => {
    const phone = await renderDurationSheet();

    await phone.pressBack();
    expect(phone.device.getState().foreground).toEqual({kind: 'home'});
    await phone.spendTimeInApp(VIDEO, 1000);

    expect(screen.getByText('How long shall I lock Video?')).toBeOnTheScreen();
  });

  it('says that the daily cap outlasts the choice', async () => {
    const phone = await renderDurationSheet({dailyCapMin: 1});

    await selectDuration(phone, '2 h');

    expect(
      screen.getByText('Your daily cap lasts longer, until midnight.'),
    ).toBeOnTheScreen();
  });

  it('does not mention the cap for a lock until midnight', async () => {
    const phone = await renderDurationSheet({dailyCapMin: 1});

    await selectDuration(phone, 'Until midnight');

    expect(screen.queryByText(/lasts longer/)).toBeNull();
  });

  it('says that a curfew that starts during the lock outlasts it', async () => {
    const phone = await renderDurationSheet({
      sittingLimitMin: 1,
      curfews: [{start: '09:30', end: '12:00', days: EVERY_DAY}],
    });

    await selectDuration(phone, '1 h');

    expect(
      screen.getByText('Your curfew lasts longer, until 12:00.'),
    ).toBeOnTheScreen();
  });
});

describe('the locked screen', () => {
  async function renderChosenLock(rule?: RuleEdit) {
    const phone = await renderDurationSheet(rule);
    await selectDuration(phone, '30 min');
    await pressButton(phone, 'Lock until 09:31');
    await phone.finishAnimations();
    return phone;
  }

  it('states the end time and the duration that the user chose', async () => {
    await renderChosenLock();

    expect(screen.getByText('Locked until 09:31')).toBeOnTheScreen();
    expect(
      screen.getByText('You chose 30 min. I will mind the gate.'),
    ).toBeOnTheScreen();
  });

  it('counts down', async () => {
    const phone = await renderChosenLock();

    await phone.advanceTime(318_000);

    expect(screen.getByRole('timer', {name: '24:42'})).toBeOnTheScreen();
  });

  it('goes to the home screen on Home', async () => {
    const phone = await renderChosenLock();

    await pressButton(phone, 'Home');

    expect(phone.device.getState().foreground).toEqual({kind: 'home'});
  });

  it('says that the daily cap outlasts the lock', async () => {
    await renderChosenLock({dailyCapMin: 1});

    expect(
      screen.getByText('Your daily cap lasts longer, until midnight.'),
    ).toBeOnTheScreen();
  });

  it('replaces the failed screen once the user has left', async () => {
    const phone = await renderQuest('arithmetic');
    await phone.dispatch(answerQuest('1'));
    await phone.dispatch(answerQuest('1'));
    await phone.dispatch(answerQuest('1'));

    await reopenAfter(phone, 5000);

    expect(
      screen.getByText(/^The quest went unsolved, so I chose/),
    ).toBeOnTheScreen();
  });

  it("explains the knight's lock for a block that was left", async () => {
    const phone = await renderBlock({sittingLimitMin: 1});

    await reopenAfter(phone, 660_000);

    expect(
      screen.getByText(/^You left without an answer, so I chose/),
    ).toBeOnTheScreen();
  });

  it('explains the shortest lock for a duration sheet that was left', async () => {
    const phone = await renderDurationSheet();

    await reopenAfter(phone, 660_000);

    expect(
      screen.getByText(
        'You left before a lock was chosen, so it is the shortest: 15 min.',
      ),
    ).toBeOnTheScreen();
  });

  it('names Lock now', async () => {
    const phone = await renderApp({watchedApps: {[VIDEO]: {}}});
    await phone.dispatch(lockApps([VIDEO], 25));

    await phone.spendTimeInApp(VIDEO, 1000);

    expect(
      screen.getByText('You chose 25 min with Lock now. I will mind the gate.'),
    ).toBeOnTheScreen();
  });

  it('warns that a block left before Lock now can lengthen the lock', async () => {
    const phone = await renderBlock({sittingLimitMin: 1});
    await phone.openMainActivity();
    await phone.dispatch(lockApps([VIDEO], 25));

    await phone.spendTimeInApp(VIDEO, 1000);

    expect(
      screen.getByText(
        'The quest that you left may keep it locked for longer.',
      ),
    ).toBeOnTheScreen();
  });

  it('promises no gold at night', async () => {
    const phone = await renderBlock(
      {sittingLimitMin: 1},
      {startTime: '2027-01-11T23:30:00'},
    );

    await pressButton(phone, 'Refuse');

    expect(
      screen.getByText('From 07:00, time away earns gold'),
    ).toBeOnTheScreen();
  });
});
