import {fireEvent, screen} from '@testing-library/react-native';
import type {PhoneSetup} from '../../dev/harness';
import {
  acceptQuest,
  answerQuest,
  chooseLockDuration,
} from '../../src/features/Quest/model';
import {lightColors} from '../../src/shared/ui';
import {VIDEO} from '../support/constants';
import {renderApp, type TestPhone} from '../support/renderApp';

const CHAT = 'com.example.chat';
const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 1440;

/** Uses Video once a day from Monday 11 January, and stays on the last of those days. */
function simulateDailyUse(phone: TestPhone, dailyMinutes: number[]) {
  return phone.runAction(async harness => {
    const {device} = harness;
    let waitMin = 0;
    for (const minutes of dailyMinutes) {
      // Catching up from the event history is far quicker than polling.
      await device.killProcess();
      await device.advanceTime(waitMin * MINUTE_MS);
      await harness.spendTimeInApp(VIDEO, minutes * MINUTE_MS);
      await device.openMainActivity();
      waitMin = MINUTES_PER_DAY - minutes;
    }
  });
}

function openHistory(phone: TestPhone) {
  return phone.press(screen.getByRole('button', {name: 'History'}));
}

async function renderHistory(
  dailyMinutes: number[],
  watchedApps: PhoneSetup['watchedApps'] = {[VIDEO]: {}, [CHAT]: {}},
) {
  const phone = await renderApp({watchedApps});
  await simulateDailyUse(phone, dailyMinutes);
  await openHistory(phone);
  return phone;
}

function createTwoWeeksOfUse(
  previousMin: number,
  currentMin: number,
): number[] {
  return [...Array(7).fill(previousMin), ...Array(7).fill(currentMin)];
}

describe('the first days', () => {
  it('says that there is no history before any use', async () => {
    await renderHistory([]);

    expect(screen.getByText('No history yet')).toBeOnTheScreen();
  });

  it('shows today instead of an average on the first day', async () => {
    await renderHistory([12]);

    expect(screen.getByText('Today so far in all apps')).toBeOnTheScreen();
    expect(screen.getByText('12 min')).toBeOnTheScreen();
  });

  it('labels each bar, and the days before watching as not watched', async () => {
    await renderHistory([74, 0, 6]);

    const labels = screen
      .getAllByLabelText(/^(Today|\w+ \d+ Jan): /)
      .map(bar => bar.props['aria-label'].replaceAll('\u00a0', ' '));

    expect(labels).toEqual([
      'Thu 7 Jan: Not watched',
      'Fri 8 Jan: Not watched',
      'Sat 9 Jan: Not watched',
      'Sun 10 Jan: Not watched',
      'Mon 11 Jan: 1 h 14 min',
      'Tue 12 Jan: 0 min',
      'Today: 6 min so far',
    ]);
  });

  it('says that the average leaves out today and the blank days', async () => {
    await renderHistory([74, 0, 6]);

    expect(screen.getByText('37 min')).toBeOnTheScreen();
    expect(
      screen.getByText(/leaves out today and the blank days/),
    ).toBeOnTheScreen();
  });

  it('makes no comparison without a period before', async () => {
    await renderHistory([74, 0, 6]);

    expect(screen.queryByText(/days before$/)).toBeNull();
  });
});

describe('the comparison', () => {
  it('states a fall', async () => {
    await renderHistory(createTwoWeeksOfUse(66, 49));

    expect(
      screen.getByText('17 min less than the 7 days before'),
    ).toBeOnTheScreen();
  });

  it('states a rise in a neutral colour', async () => {
    await renderHistory(createTwoWeeksOfUse(20, 45));

    expect(screen.getByText('25 min more than the 7 days before')).toHaveStyle({
      color: lightColors.onSurfaceVariant,
    });
  });

  it('states that nothing changed', async () => {
    await renderHistory(createTwoWeeksOfUse(20, 20));

    expect(screen.getByText('The same as the 7 days before')).toBeOnTheScreen();
  });
});

describe('the app filter', () => {
  it('charts only the chosen app', async () => {
    const phone = await renderHistory([30, 10]);

    await phone.press(screen.getByRole('button', {name: 'Chat'}));

    expect(screen.getByText('Daily average in Chat')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mon 11 Jan: 0 min')).toBeOnTheScreen();
  });

  it('is left out when one app is watched', async () => {
    await renderHistory([30, 10], {[VIDEO]: {}});

    expect(screen.queryByRole('button', {name: 'All apps'})).toBeNull();
    expect(screen.getByText('Daily average in Video')).toBeOnTheScreen();
  });
});

describe('the cap line', () => {
  it("is the chosen app's daily cap", async () => {
    const phone = await renderHistory([30, 10], {
      [VIDEO]: {dailyCapMin: 60},
      [CHAT]: {dailyCapMin: 20},
    });

    await phone.press(screen.getByRole('button', {name: 'Video'}));

    expect(screen.getByText('Daily cap 60 min')).toBeOnTheScreen();
  });

  it('is the sum of the caps for all apps', async () => {
    await renderHistory([30, 10], {
      [VIDEO]: {dailyCapMin: 60},
      [CHAT]: {dailyCapMin: 20},
    });

    expect(screen.getByText('All caps 80 min')).toBeOnTheScreen();
  });

  it('is left out for all apps when one has no cap', async () => {
    await renderHistory([30, 10], {[VIDEO]: {dailyCapMin: 60}, [CHAT]: {}});

    expect(screen.queryByText(/caps? \d+ min/)).toBeNull();
  });
});

describe('30 days', () => {
  async function renderMonth() {
    const phone = await renderHistory([74, 20, 6]);
    await phone.press(screen.getByRole('radio', {name: '30 days'}));
    return phone;
  }

  it('has a labelled bar for each day', async () => {
    await renderMonth();

    expect(
      screen.getAllByRole('img', {name: /^(Today|\w+ \d+ \w+): /}),
    ).toHaveLength(30);
  });

  it('shows the value of a tapped bar', async () => {
    await renderMonth();
    const plot = screen.getByTestId('chart-touch-area');
    fireEvent(plot, 'layout', {nativeEvent: {layout: {width: 300}}});

    fireEvent(plot, 'responderRelease', {nativeEvent: {locationX: 275}});

    expect(screen.getByText('1 h 14 min')).toBeOnTheScreen();
  });

  it('steps back from today with "Previous day"', async () => {
    const phone = await renderMonth();

    await phone.press(screen.getByRole('button', {name: 'Previous day'}));

    expect(screen.getByText('Tue 12 Jan')).toBeOnTheScreen();
  });

  it('cannot step past today', async () => {
    await renderMonth();

    expect(screen.getByRole('button', {name: 'Next day'})).toBeDisabled();
  });
});

describe('quests solved', () => {
  it('counts a solved quest by its type', async () => {
    const phone = await renderApp({
      watchedApps: {[VIDEO]: {sittingLimitMin: 1, questTypes: ['riddle']}},
    });
    await phone.spendTimeInApp(VIDEO, MINUTE_MS);
    await phone.dispatch(acceptQuest());
    await phone.dispatch(answerQuest(phone.harness.getQuestSolution()));
    await phone.dispatch(chooseLockDuration(15));
    await phone.openMainActivity();

    await openHistory(phone);

    expect(
      screen.getByLabelText('Quests solved: 1. 1 riddle'),
    ).toBeOnTheScreen();
  });

  it('says when there are none', async () => {
    await renderHistory([12]);

    expect(screen.getByText('None in these 7 days')).toBeOnTheScreen();
  });

  it('draws no salute when there are none', async () => {
    await renderHistory([12]);

    expect(
      screen.queryByTestId('knight-salute', {includeHiddenElements: true}),
    ).toBeNull();
  });
});

describe('closing', () => {
  it('returns to the Apps tab on Back', async () => {
    const phone = await renderHistory([12]);

    await phone.pressBack();

    expect(screen.getByRole('heading', {name: 'Apps'})).toBeOnTheScreen();
  });
});
