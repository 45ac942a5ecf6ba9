import {fireEvent, screen} from '@testing-library/react-native';
import type {PhoneSetup} from '../../dev/harness';
import {renderApp} from '../support/renderApp';

const GRANTED = {permissions: {usage: true, overlay: true}};

/** Starts a fresh install and presses the buttons in order. */
async function startOnboarding(buttonNames: string[], setup: PhoneSetup = {}) {
  const phone = await renderApp({isOnboardingDone: false, ...setup});
  for (const name of buttonNames) {
    await phone.press(screen.getByRole('button', {name}));
  }
  return phone;
}

it('opens a fresh install on the introduction', async () => {
  await startOnboarding([]);

  expect(screen.getByRole('heading', {name: /Set a limit/})).toBeOnTheScreen();
});

it('keeps a double tap on "Begin" from opening system settings', async () => {
  const phone = await startOnboarding([]);
  fireEvent.press(screen.getByRole('button', {name: 'Begin'}));
  await phone.advanceTime(200);

  await phone.press(screen.getByRole('button', {name: 'Open settings'}));

  expect(phone.device.getState().foreground).toEqual({kind: 'mainActivity'});
});

it.each([
  ['usage', ['Begin', 'Open settings']],
  ['overlay', ['Begin', 'Not now', 'Open settings']],
])('opens the %s settings from its step', async (page, buttonNames) => {
  const phone = await startOnboarding(buttonNames);

  expect(phone.device.getState().foreground).toEqual({kind: 'settings', page});
});

it.each([
  ['usage', ['Begin', 'Open settings']],
  ['overlay', ['Begin', 'Not now', 'Open settings']],
] as const)(
  'offers "Continue" on return with the %s permission',
  async (permission, buttonNames) => {
    const phone = await startOnboarding([...buttonNames]);

    await phone.runAction(({device}) => device.setPermission(permission, true));
    await phone.openMainActivity();

    expect(screen.getByRole('button', {name: 'Continue'})).toBeOnTheScreen();
  },
);

it('asks again on return without the permission', async () => {
  const phone = await startOnboarding(['Begin', 'Open settings']);

  await phone.openMainActivity();

  expect(screen.getByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
});

it('leads to the Apps tab', async () => {
  await startOnboarding(['Begin', 'Continue', 'Continue'], GRANTED);

  expect(screen.getByRole('tab', {name: 'Apps'})).toBeSelected();
});

it('leads to the banner when both permissions are skipped', async () => {
  await startOnboarding(['Begin', 'Not now', 'Not now']);

  expect(screen.getByText('Blocking has stopped')).toBeOnTheScreen();
});

it('does not show again after a restart', async () => {
  const phone = await startOnboarding(
    ['Begin', 'Continue', 'Continue'],
    GRANTED,
  );

  await phone.runAction(({device}) => device.killProcess());
  await phone.openMainActivity();

  expect(screen.getByRole('tab', {name: 'Apps'})).toBeSelected();
});

it('stays on the last step when it cannot be saved', async () => {
  await startOnboarding(['Begin', 'Continue', 'Continue'], {
    ...GRANTED,
    faults: {failingWriteCount: Infinity},
  });

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 3 of 3')).toBeOnTheScreen();
});

it('explains a greyed-out switch', async () => {
  await startOnboarding(['Begin', 'Is the switch greyed out?']);

  expect(screen.getByText(/Allow restricted settings/)).toBeOnTheScreen();
});

it('says where the switch is when no settings screen opens', async () => {
  await startOnboarding(['Begin', 'Open settings'], {
    faults: {lacksSettingsScreens: true},
  });

  expect(screen.getByText('Search for “Usage access”.')).toBeOnTheScreen();
});

describe('Android Back', () => {
  it('returns to the previous step', async () => {
    const phone = await startOnboarding(['Begin', 'Not now']);

    await phone.pressBack();

    expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
  });

  it('closes the help and stays on the step', async () => {
    const phone = await startOnboarding(['Begin', 'Is the switch greyed out?']);

    await phone.pressBack();

    expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
  });

  it('leaves the app from the first step', async () => {
    const phone = await startOnboarding([]);

    await phone.pressBack();

    expect(phone.device.getState().foreground).toEqual({kind: 'home'});
  });
});
