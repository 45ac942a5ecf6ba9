import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

it('check 12: after usage access is revoked, the banner shows and "Grant" opens system settings', async () => {
  const phone = await renderApp({
    watchedApps: {'com.example.video': {dailyCapMin: 30}},
  });
  await phone.navigateHome();
  await phone.runAction(({device}) => device.setPermission('usage', false));

  await phone.openMainActivity();
  expect(screen.getByText('Blocking has stopped')).toBeOnTheScreen();
  await phone.press(screen.getByRole('button', {name: 'Grant'}));

  expect(phone.device.getState().foreground).toEqual({
    kind: 'settings',
    page: 'usage',
  });
});
