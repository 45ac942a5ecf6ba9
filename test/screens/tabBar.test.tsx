import {screen} from '@testing-library/react-native';
import {requestErase} from '../../src/features/Commitment/model';
import {unwatchApp} from '../../src/features/RuleEditing/model';
import {VIDEO} from '../support/constants';
import {renderApp} from '../support/renderApp';
import {renderTab} from '../support/renderTab';

it('offers four tabs', async () => {
  await renderApp();

  const labels = screen
    .getAllByRole('tab')
    .map(tab => tab.props.accessibilityLabel);

  expect(labels).toEqual(['Apps', 'Oath', 'Keep', 'Settings']);
});

it('marks only the open tab as selected', async () => {
  await renderTab('Oath');

  expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName(
    'Oath',
  );
});

it('hides an inactive tab from screen readers', async () => {
  const phone = await renderTab('Oath');

  await phone.press(screen.getByRole('tab', {name: 'Settings'}));

  expect(screen.queryByText('Commitment delay')).toBeNull();
});

it('counts the pending changes on the Oath tab', async () => {
  const phone = await renderApp({watchedApps: {[VIDEO]: {}}});

  await phone.dispatch(unwatchApp(VIDEO));
  await phone.dispatch(requestErase());

  expect(
    screen.getByRole('tab', {name: 'Oath, 2 pending changes'}),
  ).toHaveTextContent(/2/);
});

describe('Android Back', () => {
  it('returns to the Apps tab', async () => {
    const phone = await renderTab('Settings');

    await phone.pressBack();

    expect(screen.getByRole('tab', {name: 'Apps'})).toBeSelected();
  });

  it('leaves the app from the Apps tab', async () => {
    const phone = await renderApp();

    await phone.pressBack();

    expect(phone.device.getState().foreground).toEqual({kind: 'home'});
  });

  it('closes an open dialog and stays on the tab', async () => {
    const phone = await renderTab('Settings');
    await phone.press(screen.getByRole('button', {name: 'Battery guidance'}));

    await phone.pressBack();

    expect(screen.getByRole('tab', {name: 'Settings'})).toBeSelected();
  });

  it('closes only the topmost of two layers', async () => {
    const phone = await renderTab('Settings');
    await phone.press(
      screen.getByRole('button', {name: 'Version and licences'}),
    );
    await phone.press(screen.getByRole('button', {name: 'Fraunces'}));

    await phone.pressBack();

    expect(screen.getByRole('heading', {name: 'Libraries'})).toBeOnTheScreen();
  });
});
