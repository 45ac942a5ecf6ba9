import {render, screen, within} from '@testing-library/react-native';
import {SimulatedDevice} from '../../dev/device';
import {createApp} from '../../src/app';
import {PhoneDisplayProvider} from '../../src/shared/ui/display';
import {VIDEO} from '../support/constants';
import {renderApp} from '../support/renderApp';

const watchedApps = {[VIDEO]: {sittingLimitMin: 1}};

async function restartWithStoredItems(items: Record<string, string>) {
  const phone = await renderApp({watchedApps, gold: 50});
  await phone.runAction(async ({device}) => {
    await device.killProcess();
    device.editStorageItems(items);
  });
  await phone.openMainActivity();
  return phone;
}

it('shows the splash until the stored data has loaded', async () => {
  const device = new SimulatedDevice({
    timeZone: 'Europe/Berlin',
    startTime: '2027-01-11T09:00:00',
  });
  let app!: ReturnType<typeof createApp>;
  device.installApplication(services => {
    app = createApp({
      ...services,
      storage: {...services.storage, listKeys: () => new Promise(() => {})},
    });
  });
  await device.openMainActivity();

  render(
    <PhoneDisplayProvider>
      <app.MainRoot />
    </PhoneDisplayProvider>,
  );

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

describe('unreadable data', () => {
  it.each([
    ['rules', 'Limits and curfews'],
    ['wallet', 'Gold'],
    ['dailyUsage/2027-01-10', 'History'],
    ['askedRiddleIds', 'The app’s own notes'],
  ])('reports the key %s as "%s"', async (key, name) => {
    await restartWithStoredItems({[key]: '{"version":1,"da'});

    expect(
      within(screen.getByLabelText('Lost')).getByText(name),
    ).toBeOnTheScreen();
  });

  it('lists only the readable data as kept', async () => {
    await restartWithStoredItems({rules: 'null'});

    const kept = within(screen.getByLabelText('Kept'));

    expect(kept.getByText('Gold')).toBeOnTheScreen();
    expect(kept.queryByText('Limits and curfews')).toBeNull();
  });

  it('says what to do about the loss', async () => {
    await restartWithStoredItems({rules: 'null'});

    expect(
      screen.getByText(/Set them again in the Apps tab/),
    ).toBeOnTheScreen();
  });

  it('leads to the tabs on "Continue"', async () => {
    const phone = await restartWithStoredItems({rules: 'null'});

    await phone.press(screen.getByRole('button', {name: 'Continue'}));

    expect(screen.getByRole('tab', {name: 'Apps'})).toBeSelected();
  });

  it('is not reported again after a restart', async () => {
    const phone = await restartWithStoredItems({rules: 'null'});
    await phone.press(screen.getByRole('button', {name: 'Continue'}));

    await phone.runAction(({device}) => device.killProcess());
    await phone.openMainActivity();

    expect(screen.getByRole('tab', {name: 'Apps'})).toBeSelected();
  });
});

it('asks for an update when a newer version wrote the data', async () => {
  await restartWithStoredItems({rules: '{"version":2,"data":{}}'});

  expect(screen.getByText(/Install the latest version/)).toBeOnTheScreen();
});

describe('storage that cannot be read', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
  });

  it('opens on a retry that succeeds', async () => {
    const phone = await renderApp({faults: {failingReadCount: Infinity}});
    await phone.runAction(({device}) =>
      device.setFaults({failingReadCount: 0}),
    );

    await phone.press(screen.getByRole('button', {name: 'Try again'}));

    expect(screen.getByRole('tab', {name: 'Apps'})).toBeSelected();
  });

  it('says so when a retry fails', async () => {
    const phone = await renderApp({faults: {failingReadCount: Infinity}});

    await phone.press(screen.getByRole('button', {name: 'Try again'}));

    expect(screen.getByText('It still did not open')).toBeOnTheScreen();
  });
});
