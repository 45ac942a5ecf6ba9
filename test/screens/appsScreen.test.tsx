import {screen, within} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {lockApps} from '../../src/features/LockNow';
import {startExtension} from '../../src/features/Quest';
import {saveRule, unwatchApp} from '../../src/features/RuleEditing';
import {HOUR_MS, MINUTE_MS} from '../../src/shared/lib/time';
import {VIDEO} from '../support/constants';
import {createWatchedAppsSetup} from '../support/createApps';
import {renderApp, type TestPhone} from '../support/renderApp';

const CHAT = 'com.example.chat';
const LIMITS = {sittingLimitMin: 10, dailyCapMin: 30};
const CURFEW = {start: '08:00', end: '10:00', days: [0, 1, 2, 3, 4, 5, 6]};

function getCard(label = 'Video') {
  return within(screen.getByRole('button', {name: new RegExp(`^${label}$`)}));
}

function queryDrawing(name: string) {
  return screen.queryAllByTestId(name, {includeHiddenElements: true});
}

async function spendMinutesInApp(
  phone: TestPhone,
  appId: string,
  minutes: number,
) {
  await phone.spendTimeInApp(appId, minutes * MINUTE_MS);
  await phone.openMainActivity();
}

/** React Native's Jest preset replaces AppState with a mock that emits nothing. */
async function emitAppActive(phone: TestPhone) {
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  await phone.runAction(() => {
    calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener('active'));
  });
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('the summary', () => {
  it('adds up today’s use of the watched apps alone', async () => {
    const phone = await renderApp({watchedApps: {[VIDEO]: {}, [CHAT]: {}}});

    await spendMinutesInApp(phone, VIDEO, 50);
    await spendMinutesInApp(phone, CHAT, 22);
    await spendMinutesInApp(phone, 'com.example.notes', 5);

    expect(screen.getByText('1 h 12 min')).toBeOnTheScreen();
  });

  it('keeps the knight awake while blocking works', async () => {
    await renderApp({watchedApps: {[VIDEO]: LIMITS}});

    expect(queryDrawing('knight-guard-body')).toHaveLength(1);
  });

  it('shows the knight asleep when blocking has stopped', async () => {
    await renderApp({
      watchedApps: {[VIDEO]: LIMITS},
      permissions: {overlay: false},
    });

    expect(queryDrawing('knight-rest')).toHaveLength(1);
  });
});

describe('a card’s figures', () => {
  it('show today and the sitting against their limits', async () => {
    const phone = await renderApp({watchedApps: {[VIDEO]: LIMITS}});
    await spendMinutesInApp(phone, VIDEO, 8);
    await phone.advanceTime(HOUR_MS);

    await spendMinutesInApp(phone, VIDEO, 4);

    expect(getCard().getByText('Today 12/30 min')).toBeOnTheScreen();
    expect(getCard().getByText('Sitting 4/10 min')).toBeOnTheScreen();
  });

  it('show today alone for an app with no limits', async () => {
    const phone = await renderApp({watchedApps: {[VIDEO]: {}}});

    await spendMinutesInApp(phone, VIDEO, 8);

    expect(getCard().getByText('Today 8 min')).toBeOnTheScreen();
    expect(getCard().queryByText(/Sitting/)).toBeNull();
  });

  it('are withheld until a new app’s earlier use is counted', async () => {
    const phone = await renderApp();

    await phone.runAction(async harness => {
      await harness.device.delayUsageCalls(Infinity, 1500);
      await harness.watchApp(VIDEO);
    });

    expect(getCard().getByLabelText('Counting today’s use')).toBeOnTheScreen();
  });
});

describe('a card’s chip', () => {
  it.each([
    ['Free', 'within its limits', LIMITS],
    ['Curfew', 'during a curfew', {curfews: [CURFEW]}],
    ['Set limits', 'with no limits', {}],
  ])('reads "%s" for an app %s', async (label, _condition, rule) => {
    await renderApp({watchedApps: {[VIDEO]: rule}});

    expect(getCard().getByText(label)).toBeOnTheScreen();
  });

  it('changes when a curfew starts while the tab is open', async () => {
    const phone = await renderApp({
      startTime: '2027-01-11T07:58:00',
      watchedApps: {[VIDEO]: {curfews: [CURFEW]}},
    });

    await phone.advanceTime(2 * MINUTE_MS);

    expect(getCard().getByText('Curfew')).toBeOnTheScreen();
  });

  it('reads "Limit reached" once a limit is used up', async () => {
    const phone = await renderApp({watchedApps: {[VIDEO]: LIMITS}});

    await spendMinutesInApp(phone, VIDEO, 11);

    expect(getCard().getByText('Limit reached')).toBeOnTheScreen();
  });

  it.each([
    ['14:00', 30, true, 'Locked until 14:30'],
    ['14:00', 30, false, 'Locked until 2:30 PM'],
    ['14:00', 'midnight', true, 'Locked until midnight'],
    ['23:15', 120, true, 'Locked until 01:15 tomorrow'],
  ] as const)(
    'for a lock from %s of duration %s, with is24HourFormat %s, reads "%s"',
    async (time, duration, is24HourFormat, label) => {
      const phone = await renderApp({
        startTime: `2027-01-11T${time}:00`,
        is24HourFormat,
        watchedApps: {[VIDEO]: {}},
      });

      await phone.dispatch(lockApps([VIDEO], duration));

      expect(getCard().getByText(label)).toBeOnTheScreen();
    },
  );

  it('drops "tomorrow" once midnight has passed', async () => {
    const phone = await renderApp({
      startTime: '2027-01-11T23:15:00',
      watchedApps: {[VIDEO]: LIMITS},
    });
    await phone.dispatch(lockApps([VIDEO], 120));

    await phone.advanceTime(46 * MINUTE_MS);

    expect(getCard().getByText('Locked until 01:15')).toBeOnTheScreen();
  });
});

describe('a card’s notes', () => {
  it.each([
    ['Daily cap rises to 60 min · in 24 h', {dailyCapMin: 60}],
    ['Sitting limit is lifted · in 24 h', {sittingLimitMin: null}],
    ['Curfew is lifted · in 24 h', {curfews: []}],
    [
      'Curfew becomes 08:00 – 09:30, every day · in 24 h',
      {curfews: [{...CURFEW, end: '09:30'}]},
    ],
  ])('show the pending change "%s"', async (note, edit) => {
    const phone = await renderApp({
      watchedApps: {[VIDEO]: {...LIMITS, curfews: [CURFEW]}},
    });

    await phone.dispatch(saveRule(VIDEO, edit));

    expect(getCard().getByText(note)).toBeOnTheScreen();
  });

  it('count down to a pending unwatch', async () => {
    const phone = await renderApp({watchedApps: {[VIDEO]: LIMITS}});
    await phone.dispatch(unwatchApp(VIDEO));

    await phone.advanceTime(5 * HOUR_MS);

    expect(getCard().getByText('Watching stops · in 19 h')).toBeOnTheScreen();
  });

  it('show the use left in a running extension', async () => {
    const phone = await renderApp({watchedApps: {[VIDEO]: LIMITS}});
    await phone.spendTimeInApp(VIDEO, 11 * MINUTE_MS);
    await phone.dispatch(startExtension());

    await spendMinutesInApp(phone, VIDEO, 2);

    expect(getCard().getByText(/3 min of use left/)).toBeOnTheScreen();
  });
});

describe('an unanswered block', () => {
  it('opens from the card on a phone that refuses background starts', async () => {
    const phone = await renderApp({
      watchedApps: {[VIDEO]: LIMITS},
      faults: {refusesActivityStarts: true},
    });
    await spendMinutesInApp(phone, VIDEO, 11);

    await phone.press(
      screen.getByRole('button', {name: 'Answer the knight about Video'}),
    );

    expect(phone.device.getState().overlay.isActivityVisible).toBe(true);
    expect(phone.getState().overlay.appId).toBe(VIDEO);
  });

  it('is not offered while a permission is missing', async () => {
    const phone = await renderApp({watchedApps: {[VIDEO]: LIMITS}});
    await spendMinutesInApp(phone, VIDEO, 11);
    await phone.runAction(({device}) => device.setPermission('overlay', false));

    await phone.openMainActivity();

    expect(screen.queryByText('The knight awaits your answer')).toBeNull();
  });

  it('is not offered while a lock hides it', async () => {
    const phone = await renderApp({watchedApps: {[VIDEO]: LIMITS}});
    await spendMinutesInApp(phone, VIDEO, 11);

    await phone.dispatch(lockApps([VIDEO], 25));

    expect(screen.queryByText('The knight awaits your answer')).toBeNull();
  });
});

describe('a return to the app', () => {
  it('marks an app that was uninstalled', async () => {
    const phone = await renderApp({watchedApps: {[VIDEO]: LIMITS}});
    await phone.runAction(({device}) => device.uninstallApp(VIDEO));

    await emitAppActive(phone);

    expect(getCard().getByText('Not installed')).toBeOnTheScreen();
  });

  it('shows the new label of a reinstalled app', async () => {
    const phone = await renderApp({watchedApps: {[VIDEO]: LIMITS}});
    await phone.runAction(({device}) => device.uninstallApp(VIDEO));
    await emitAppActive(phone);
    await phone.runAction(({device}) =>
      device.installApp({packageName: VIDEO, label: 'Films'}),
    );

    await emitAppActive(phone);

    expect(getCard('Films').getByText('Free')).toBeOnTheScreen();
  });

  it('keeps the cards when the apps cannot be listed', async () => {
    const phone = await renderApp({
      watchedApps: {[VIDEO]: LIMITS},
      faults: {failingAppListCount: Infinity},
    });

    await emitAppActive(phone);

    expect(getCard().getByText('Free')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it.each([
    [1, 1],
    [50, 10],
    [200, 10],
  ])(
    'for an app count of %i mounts %i cards at first',
    async (appCount, cardCount) => {
      await renderApp(createWatchedAppsSetup(appCount));

      expect(screen.getAllByText(/^App \d+$/)).toHaveLength(cardCount);
    },
  );

  it('is replaced by the empty state when the last app is unwatched', async () => {
    const phone = await renderApp({watchedApps: {[VIDEO]: LIMITS}});
    await phone.dispatch(unwatchApp(VIDEO));

    await phone.returnAfterScreenOff(24 * HOUR_MS);

    expect(screen.getByText('No apps watched yet')).toBeOnTheScreen();
  });
});
