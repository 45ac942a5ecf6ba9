import {screen, within} from '@testing-library/react-native';
import type {PhoneSetup} from '../../dev/harness';
import {setCommitmentDelay} from '../../src/features/Commitment';
import {DAY_MS, MINUTE_MS} from '../../src/shared/lib/time';
import {VIDEO} from '../support/constants';
import {createApps} from '../support/createApps';
import {pressButton} from '../support/pressButton';
import {renderApp, type TestPhone} from '../support/renderApp';

const CHAT = 'com.example.chat';
const APPS = [
  {packageName: CHAT, label: 'Chat'},
  {packageName: 'com.example.weather', label: 'Météo'},
  {packageName: VIDEO, label: 'Video'},
];

/** Video was used for 95 minutes two days ago, and Chat for 5 hours eight days ago. */
async function renderAppWithUsage(setup: PhoneSetup = {}) {
  const phone = await renderApp({apps: APPS, ...setup});
  const wallMs = phone.device.getWallMs();
  phone.device.seedAppSessions([
    {
      packageName: CHAT,
      startMs: wallMs - 8 * DAY_MS,
      durationMs: 300 * MINUTE_MS,
    },
    {
      packageName: VIDEO,
      startMs: wallMs - 2 * DAY_MS,
      durationMs: 95 * MINUTE_MS,
    },
  ]);
  return phone;
}

async function openPicker(setup: PhoneSetup = {}) {
  const phone = await renderAppWithUsage(setup);
  await pressButton(phone, 'Add apps');
  return phone;
}

async function openPickerWithSlowUsage() {
  const phone = await renderAppWithUsage();
  await phone.runAction(({device}) => device.delayUsageCalls(1, 1500));
  await pressButton(phone, 'Add apps');
  return phone;
}

function getRow(name: string) {
  return screen.getByRole('checkbox', {name});
}

function getRowLabels() {
  return screen
    .getAllByText(/^(Chat|Météo|Video|App \d+)$/)
    .map(label => label.props.children);
}

function searchApps(phone: TestPhone, query: string) {
  return phone.typeText(screen.getByRole('searchbox'), query);
}

describe('the picker’s list', () => {
  it('puts the most used app of the last 7 days first', async () => {
    await openPicker();

    expect(getRowLabels()).toEqual(['Video', 'Chat', 'Météo']);
  });

  it('shows each app’s use in the last 7 days', async () => {
    await openPicker();

    expect(within(getRow('Video')).getByText('1 h 35 min')).toBeOnTheScreen();
    expect(within(getRow('Chat')).getByText('Not used')).toBeOnTheScreen();
  });

  it('is sorted by name, with no times, without usage access', async () => {
    await openPicker({permissions: {usage: false}});

    expect(getRowLabels()).toEqual(['Chat', 'Météo', 'Video']);
    expect(screen.queryByText(/Not used|min$/)).toBeNull();
  });

  it('does not wait for a slow usage query', async () => {
    const phone = await openPickerWithSlowUsage();

    await phone.advanceTime(600);

    expect(getRowLabels()).toEqual(['Chat', 'Météo', 'Video']);
  });

  it('keeps its order when the usage arrives late', async () => {
    const phone = await openPickerWithSlowUsage();

    await phone.advanceTime(2000);

    expect(getRowLabels()).toEqual(['Chat', 'Météo', 'Video']);
  });

  it('sorts by late usage on request', async () => {
    const phone = await openPickerWithSlowUsage();
    await phone.advanceTime(2000);

    await pressButton(phone, 'Most used first');

    expect(getRowLabels()).toEqual(['Video', 'Chat', 'Météo']);
  });

  it('shows a placeholder while the apps load', async () => {
    await openPicker({faults: {appListDelayMs: 5000}});

    expect(
      screen.getByRole('progressbar', {name: 'Loading'}),
    ).toBeOnTheScreen();
  });

  it('says so when the apps cannot be loaded', async () => {
    await openPicker({faults: {failingAppListCount: 1}});

    expect(screen.getByText('Could not load your apps')).toBeOnTheScreen();
  });

  it('loads on a retry', async () => {
    const phone = await openPicker({faults: {failingAppListCount: 1}});

    await pressButton(phone, 'Try again');

    expect(getRow('Video')).toBeOnTheScreen();
  });

  it('disables an app that is already watched', async () => {
    await openPicker({watchedApps: {[VIDEO]: {}}});

    expect(getRow('Video')).toBeDisabled();
    expect(getRow('Video')).toHaveTextContent(/Already watched/);
  });

  it.each([
    ['phone', 'You may need it for calls'],
    ['settings', 'You may need it to manage your phone'],
  ] as const)('cautions about the %s app', async (role, caution) => {
    await openPicker({
      apps: [{packageName: 'com.example.tool', label: 'Tool', role}],
    });

    expect(within(getRow('Tool')).getByText(caution)).toBeOnTheScreen();
  });

  it('names the delay for unwatching an app', async () => {
    const phone = await renderApp();
    await phone.dispatch(setCommitmentDelay(168));

    await pressButton(phone, 'Add apps');

    expect(
      screen.getByText('To stop watching an app later, you wait 7 days.'),
    ).toBeOnTheScreen();
  });

  it('mounts only the first rows of 1,000 apps', async () => {
    await openPicker({apps: createApps(1000), permissions: {usage: false}});

    expect(getRowLabels()).toHaveLength(10);
  });
});

describe('the picker’s search', () => {
  it('ignores case, stray spaces and accents', async () => {
    const phone = await openPicker();

    await searchApps(phone, ' METEO ');

    expect(getRowLabels()).toEqual(['Météo']);
  });

  it('finds the last of 1,000 apps', async () => {
    const phone = await openPicker({apps: createApps(1000)});

    await searchApps(phone, '1000');

    expect(getRowLabels()).toEqual(['App 1000']);
  });

  it('says so when nothing matches', async () => {
    const phone = await openPicker();

    await searchApps(phone, 'chess');

    expect(screen.getByText('No matching apps')).toBeOnTheScreen();
  });

  it('keeps the selection of the apps that it hides', async () => {
    const phone = await openPicker();
    await phone.press(getRow('Video'));
    await searchApps(phone, 'chat');
    await phone.press(getRow('Chat'));

    await pressButton(phone, 'Add 2 apps');

    expect(Object.keys(phone.getState().watchedApps)).toEqual([VIDEO, CHAT]);
  });
});

describe('adding apps', () => {
  it('is disabled once the only selected app is deselected', async () => {
    const phone = await openPicker();
    await phone.press(getRow('Video'));

    await phone.press(getRow('Video'));

    expect(
      screen.getByRole('button', {name: 'Choose apps to add'}),
    ).toBeDisabled();
  });

  it('keeps the selection when the write fails', async () => {
    const phone = await openPicker();
    await phone.press(getRow('Video'));
    await phone.runAction(({device}) => device.failWrites(Infinity));

    await pressButton(phone, 'Add 1 app');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(getRow('Video')).toBeChecked();
  });

  it('is cancelled by Back', async () => {
    const phone = await openPicker();
    await phone.press(getRow('Video'));

    await phone.pressBack();

    expect(screen.getByText('No apps watched yet')).toBeOnTheScreen();
  });
});
