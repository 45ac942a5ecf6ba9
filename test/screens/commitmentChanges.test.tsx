import {fireEvent, screen} from '@testing-library/react-native';
import {
  requestErase,
  setCommitmentDelay,
} from '../../src/features/Commitment/model';
import {saveRule, unwatchApp} from '../../src/features/RuleEditing/model';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/shared/lib/time';
import {EVERY_DAY, VIDEO} from '../support/constants';
import {renderTab} from '../support/renderTab';

const CHAT = 'com.example.chat';

const watchedApps = {
  [VIDEO]: {dailyCapMin: 30},
  [CHAT]: {
    sittingLimitMin: 10,
    curfews: [{start: '22:00', end: '06:00', days: EVERY_DAY}],
  },
};

async function renderWithRaisedCap(is24HourFormat = true) {
  const phone = await renderTab('Oath', {watchedApps, is24HourFormat});
  await phone.dispatch(saveRule(VIDEO, {dailyCapMin: 60}));
  return phone;
}

function getCancelLabels() {
  return screen
    .getAllByRole('button', {name: 'Cancel'})
    .map(button => button.props.accessibilityLabel);
}

describe('a card', () => {
  it('shows a raised limit with both values', async () => {
    await renderWithRaisedCap();

    expect(screen.getByText('Video · Daily cap')).toBeOnTheScreen();
    expect(screen.getByLabelText('From 30 min to 60 min')).toBeOnTheScreen();
  });

  it('shows a removed limit', async () => {
    const phone = await renderTab('Oath', {watchedApps});

    await phone.dispatch(saveRule(CHAT, {sittingLimitMin: null}));

    expect(screen.getByLabelText('From 10 min to no limit')).toBeOnTheScreen();
  });

  it('shows a shortened curfew', async () => {
    const phone = await renderTab('Oath', {watchedApps});

    await phone.dispatch(
      saveRule(CHAT, {
        curfews: [{start: '23:00', end: '06:00', days: EVERY_DAY}],
      }),
    );

    expect(
      screen.getByLabelText(/^From 22:00 – 06:00.* to 23:00 – 06:00/),
    ).toBeOnTheScreen();
  });

  it('shows an app that will no longer be watched', async () => {
    const phone = await renderTab('Oath', {watchedApps});

    await phone.dispatch(unwatchApp(VIDEO));

    expect(screen.getByText('Video')).toBeOnTheScreen();
    expect(screen.getByText('Stop watching')).toBeOnTheScreen();
  });

  it('shows a shorter delay', async () => {
    const phone = await renderTab('Oath');
    await phone.dispatch(setCommitmentDelay(720));

    await phone.dispatch(setCommitmentDelay(168));

    expect(screen.getByLabelText('From 30 days to 7 days')).toBeOnTheScreen();
  });

  it('shows an erase', async () => {
    const phone = await renderTab('Oath');

    await phone.dispatch(requestErase());

    expect(screen.getByText('Erase all data')).toBeOnTheScreen();
  });

  it.each([
    [true, 'Takes effect Tue 12 Jan, 09:00'],
    [false, 'Takes effect Tue 12 Jan, 9:00 AM'],
  ])(
    'gives the effective time when is24HourFormat is %s',
    async (is24HourFormat, text) => {
      await renderWithRaisedCap(is24HourFormat);

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('says that the wait restarted after the clock was set back', async () => {
    const phone = await renderWithRaisedCap();

    await phone.runAction(({device}) =>
      device.reboot({time: '2027-01-10T09:00:00'}),
    );
    await phone.openMainActivity();
    await phone.press(screen.getByRole('tab', {name: 'Oath'}));

    expect(screen.getByText('Wait restarted')).toBeOnTheScreen();
  });
});

describe('the countdown', () => {
  it.each([
    [19 * HOUR_MS, '5 h left'],
    [DAY_MS - 12 * MINUTE_MS, '12 min left'],
  ])('after %d ms reads "%s"', async (durationMs, name) => {
    const phone = await renderWithRaisedCap();

    await phone.returnAfterScreenOff(durationMs);

    expect(screen.getByRole('timer', {name})).toBeOnTheScreen();
  });

  it('does not move with the clock', async () => {
    const phone = await renderWithRaisedCap();

    await phone.runAction(({device}) => device.setClock('2027-01-12T08:00:00'));

    expect(screen.getByRole('timer', {name: '24 h left'})).toBeOnTheScreen();
  });

  it('re-renders nothing else on the card', async () => {
    const phone = await renderWithRaisedCap();
    const propsBefore = screen.getByText('Video · Daily cap').props;

    await phone.advanceTime(HOUR_MS);

    expect(screen.getByText('Video · Daily cap').props).toBe(propsBefore);
  });
});

describe('the list', () => {
  it('puts the soonest change first', async () => {
    const phone = await renderTab('Oath', {watchedApps});
    await phone.dispatch(setCommitmentDelay(168));
    await phone.dispatch(setCommitmentDelay(24));
    await phone.returnAfterScreenOff(6 * DAY_MS);
    await phone.dispatch(requestErase());
    await phone.returnAfterScreenOff(DAY_MS);

    await phone.dispatch(unwatchApp(VIDEO));

    expect(getCancelLabels()).toEqual([
      'Cancel: Video, Stop watching',
      'Cancel: Blocker Quests, Erase all data',
    ]);
  });

  it('drops a change when it takes effect', async () => {
    const phone = await renderWithRaisedCap();

    await phone.returnAfterScreenOff(DAY_MS - MINUTE_MS);
    await phone.advanceTime(MINUTE_MS);

    expect(screen.getByText('No pending changes')).toBeOnTheScreen();
  });

  it('cancels only the chosen change', async () => {
    const phone = await renderWithRaisedCap();
    await phone.dispatch(unwatchApp(CHAT));

    await phone.press(
      screen.getByRole('button', {name: 'Cancel: Chat, Stop watching'}),
    );

    expect(getCancelLabels()).toEqual(['Cancel: Video, Daily cap']);
  });

  it('cancels one change on a double tap', async () => {
    const phone = await renderWithRaisedCap();
    await phone.dispatch(unwatchApp(CHAT));
    const buttons = screen.getAllByRole('button', {name: 'Cancel'});

    await phone.runAction(() =>
      buttons.forEach(button => fireEvent.press(button)),
    );

    expect(getCancelLabels()).toEqual(['Cancel: Chat, Stop watching']);
  });

  it('keeps a change whose cancellation cannot be saved', async () => {
    const phone = await renderWithRaisedCap();
    await phone.runAction(({device}) => device.failWrites(Infinity));

    await phone.press(screen.getByRole('button', {name: 'Cancel'}));

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByText('1 waiting')).toBeOnTheScreen();
  });
});
