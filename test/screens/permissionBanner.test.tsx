import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {renderTab} from '../support/renderTab';

it('is absent while both permissions are granted', async () => {
  await renderApp();

  expect(screen.queryByText('Blocking has stopped')).toBeNull();
});

it.each(['Apps', 'Oath', 'Keep', 'Settings'])(
  'shows on the %s tab',
  async title => {
    await renderTab(title, {permissions: {usage: false}});

    expect(screen.getByText('Blocking has stopped')).toBeOnTheScreen();
  },
);

it.each([
  [{usage: false}, 'Usage access is off, so time cannot be counted.'],
  [
    {overlay: false},
    'Drawing over other apps is off, so the knight cannot step in.',
  ],
  [
    {usage: false, overlay: false},
    'Usage access and drawing over other apps are both off.',
  ],
])('names what is missing for %j', async (permissions, message) => {
  await renderApp({permissions});

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it.each([
  [{overlay: false}, 'overlay'],
  [{usage: false, overlay: false}, 'usage'],
])('for %j, opens the %s settings', async (permissions, page) => {
  const phone = await renderApp({permissions});

  await phone.press(screen.getByRole('button', {name: 'Grant'}));

  expect(phone.device.getState().foreground).toEqual({kind: 'settings', page});
});

it('disappears on return with the permission granted', async () => {
  const phone = await renderApp({permissions: {usage: false}});
  await phone.press(screen.getByRole('button', {name: 'Grant'}));

  await phone.runAction(({device}) => device.setPermission('usage', true));
  await phone.openMainActivity();

  expect(screen.queryByText('Blocking has stopped')).toBeNull();
});

it('offers help on return with the permission still missing', async () => {
  const phone = await renderApp({permissions: {usage: false}});
  await phone.press(screen.getByRole('button', {name: 'Grant'}));

  await phone.openMainActivity();

  expect(
    screen.getByRole('button', {name: 'Is the switch greyed out?'}),
  ).toBeOnTheScreen();
});

it('says where the switch is when no settings screen opens', async () => {
  const phone = await renderApp({
    permissions: {overlay: false},
    faults: {lacksSettingsScreens: true},
  });

  await phone.press(screen.getByRole('button', {name: 'Grant'}));

  expect(
    screen.getByText(/Search for “Display over other apps”/),
  ).toBeOnTheScreen();
});
