import {screen} from '@testing-library/react-native';
import {VIDEO} from '../support/constants';
import {renderApp, type TestPhone} from '../support/renderApp';

const watchedApps = {[VIDEO]: {sittingLimitMin: 1}};

function throwError(): never {
  throw new Error('Injected failure');
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

describe('an exception in a tab', () => {
  /** Only the Settings tab reads the notice permission. */
  async function crashSettingsTab() {
    const phone = await renderApp({watchedApps});
    jest
      .spyOn(phone.harness.app.engine.device.notifier, 'getNoticePermission')
      .mockImplementation(throwError);
    await phone.press(screen.getByRole('tab', {name: 'Settings'}));
    return phone;
  }

  it('shows the error screen', async () => {
    await crashSettingsTab();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('mounts the tabs again on "Restart"', async () => {
    const phone = await crashSettingsTab();

    await phone.press(screen.getByRole('button', {name: 'Restart'}));

    expect(screen.getByRole('tab', {name: 'Apps'})).toBeSelected();
  });

  it('does not stop later blocking', async () => {
    const phone = await crashSettingsTab();

    await phone.spendTimeInApp(VIDEO, 60_000);

    expect(
      screen.getByRole('button', {name: /Accept the quest/}),
    ).toBeOnTheScreen();
  });
});

describe('an exception in the overlay', () => {
  function setAppLabel(phone: TestPhone, label: unknown) {
    return phone.runAction(({app}) =>
      app.engine.runEnforcement(state => ({
        ...state,
        watchedApps: {
          [VIDEO]: {...state.watchedApps[VIDEO]!, label: label as string},
        },
      })),
    );
  }

  /** React throws when it renders an object as text. The label is valid again afterwards. */
  async function crashOverlay() {
    const phone = await renderApp({watchedApps});
    await phone.spendTimeInApp(VIDEO, 60_000);
    await setAppLabel(phone, {});
    await setAppLabel(phone, 'Video');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    return phone;
  }

  it('returns to the block on "Restart"', async () => {
    const phone = await crashOverlay();

    await phone.press(screen.getByRole('button', {name: 'Restart'}));

    expect(
      screen.getByRole('button', {name: /Accept the quest/}),
    ).toBeOnTheScreen();
  });

  it('opens the home screen on "Home"', async () => {
    const phone = await crashOverlay();

    await phone.press(screen.getByRole('button', {name: 'Home'}));

    expect(phone.device.getState().foreground).toEqual({kind: 'home'});
  });

  it('opens the home screen on Android Back', async () => {
    const phone = await crashOverlay();

    await phone.pressBack();

    expect(phone.device.getState().foreground).toEqual({kind: 'home'});
  });

  it('does not stop later blocking', async () => {
    const phone = await crashOverlay();
    await phone.press(screen.getByRole('button', {name: 'Home'}));

    await phone.spendTimeInApp(VIDEO, 1000);

    expect(
      screen.getByRole('button', {name: /Accept the quest/}),
    ).toBeOnTheScreen();
  });
});
