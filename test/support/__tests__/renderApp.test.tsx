import {screen} from '@testing-library/react-native';
import {VIDEO} from '../constants';
import {renderApp} from '../renderApp';

describe('renderApp', () => {
  it('hides the main root while another app is in front', async () => {
    const phone = await renderApp();

    await phone.spendTimeInApp(VIDEO, 1000);

    expect(screen.queryByText('Keep')).toBeNull();
  });

  it('shows the main root again when its activity returns', async () => {
    const phone = await renderApp();
    await phone.navigateHome();

    await phone.openMainActivity();

    expect(screen.getByText('Keep')).toBeOnTheScreen();
  });

  it('starts with the rules and the gold of the setup', async () => {
    const phone = await renderApp({
      gold: 50,
      watchedApps: {[VIDEO]: {dailyCapMin: 30}},
    });

    expect(phone.getState()).toMatchObject({
      wallet: {gold: 50},
      rules: {[VIDEO]: {dailyCapMin: 30}},
    });
  });

  it('advances the device by exactly the given time', async () => {
    const phone = await renderApp({startTime: '2027-01-11T09:00:00'});

    await phone.advanceTime(3_600_000);

    expect(phone.device.getState().localTime).toBe('2027-01-11T10:00:00');
  });

  it('passes Back to the app before the system', async () => {
    const phone = await renderApp();
    await phone.press(screen.getByText('Keep'));

    await phone.pressBack();

    expect(phone.device.getState().foreground.kind).toBe('mainActivity');
  });

  it('goes to the home screen when the app leaves Back unhandled', async () => {
    const phone = await renderApp();

    await phone.pressBack();

    expect(phone.device.getState().foreground.kind).toBe('home');
  });
});
