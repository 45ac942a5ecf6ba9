import {screen} from '@testing-library/react-native';
import {version} from '../../package.json';
import {renderTab} from '../support/renderTab';

const watchedApps = {'com.example.video': {dailyCapMin: 30}};

describe('the status', () => {
  it('is running while the service runs', async () => {
    await renderTab('Settings', {watchedApps});

    expect(screen.getByText('Blocking is running')).toBeOnTheScreen();
    expect(screen.getByText('Watching 1 app')).toBeOnTheScreen();
  });

  it('says that there is nothing to block while no app is watched', async () => {
    await renderTab('Settings');

    expect(screen.getByText('Nothing to block yet')).toBeOnTheScreen();
  });

  it('is off while a permission is missing', async () => {
    await renderTab('Settings', {watchedApps, permissions: {overlay: false}});

    expect(screen.getByText('Blocking is off')).toBeOnTheScreen();
  });

  it('is not running while Android refuses the service', async () => {
    await renderTab('Settings', {
      watchedApps,
      faults: {refusesServiceStarts: true},
    });

    expect(screen.getByText('Blocking is not running')).toBeOnTheScreen();
  });

  it('follows a service that starts on return to the app', async () => {
    const phone = await renderTab('Settings', {
      watchedApps,
      faults: {refusesServiceStarts: true},
    });
    await phone.navigateHome();
    await phone.runAction(({device}) =>
      device.setFaults({refusesServiceStarts: false}),
    );

    await phone.openMainActivity();
    await phone.advanceTime(1000);

    expect(screen.getByText('Blocking is running')).toBeOnTheScreen();
  });

  it('is not polled while another tab is open', async () => {
    const phone = await renderTab('Settings', {watchedApps});
    await phone.press(screen.getByRole('tab', {name: 'Oath'}));
    const {scheduler} = phone.harness.app.engine.device;
    const isMonitoring = jest.spyOn(scheduler, 'isMonitoring');

    await phone.advanceTime(3000);

    expect(isMonitoring).not.toHaveBeenCalled();
  });
});

describe('the permissions', () => {
  it('are both marked as granted', async () => {
    await renderTab('Settings');

    expect(screen.getAllByText('Granted')).toHaveLength(2);
  });

  it('open system settings from a missing one', async () => {
    const phone = await renderTab('Settings', {permissions: {overlay: false}});

    await phone.press(screen.getByRole('button', {name: 'Missing'}));

    expect(phone.device.getState().foreground).toEqual({
      kind: 'settings',
      page: 'overlay',
    });
  });
});

describe('the notice row', () => {
  it('is hidden before Android 13', async () => {
    await renderTab('Settings', {apiLevel: 32});

    expect(screen.queryByText('Notice if blocking stops')).toBeNull();
  });

  it('asks for the permission', async () => {
    const phone = await renderTab('Settings', {noticePermission: 'denied'});

    await phone.press(screen.getByRole('button', {name: 'Allow'}));

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  it('still offers the permission after a refusal', async () => {
    const phone = await renderTab('Settings', {
      noticePermission: 'denied',
      faults: {deniesNoticeRequests: true},
    });

    await phone.press(screen.getByRole('button', {name: 'Allow'}));

    expect(screen.getByRole('button', {name: 'Allow'})).toBeOnTheScreen();
  });

  it('follows a change made in system settings', async () => {
    const phone = await renderTab('Settings', {noticePermission: 'denied'});
    await phone.navigateHome();
    await phone.runAction(({device}) => device.setNoticePermission('granted'));

    await phone.openMainActivity();

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });
});

describe('battery guidance', () => {
  it('opens the battery settings', async () => {
    const phone = await renderTab('Settings');
    await phone.press(screen.getByRole('button', {name: 'Battery guidance'}));

    await phone.press(screen.getByRole('button', {name: 'Open settings'}));

    expect(phone.device.getState().foreground).toEqual({
      kind: 'settings',
      page: 'battery',
    });
  });

  it('gives the path when no settings screen opens', async () => {
    const phone = await renderTab('Settings', {
      faults: {lacksSettingsScreens: true},
    });
    await phone.press(screen.getByRole('button', {name: 'Battery guidance'}));

    await phone.press(screen.getByRole('button', {name: 'Open settings'}));

    expect(screen.getByText(/Apps, Blocker Quests, Battery/)).toBeOnTheScreen();
  });
});

describe('quest difficulty', () => {
  it('changes at once', async () => {
    const phone = await renderTab('Settings');

    await phone.press(screen.getByRole('radio', {name: 'Easy'}));

    expect(screen.getByRole('radio', {name: 'Easy'})).toBeChecked();
  });

  it('keeps its value when it cannot be saved', async () => {
    const phone = await renderTab('Settings', {
      faults: {failingWriteCount: Infinity},
    });

    await phone.press(screen.getByRole('radio', {name: 'Easy'}));

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: 'Normal'})).toBeChecked();
  });
});

it('states that the data stays on the phone', async () => {
  await renderTab('Settings');

  expect(screen.getByText('Everything stays on this phone')).toBeOnTheScreen();
});

it('shows the version in package.json', async () => {
  await renderTab('Settings');

  expect(screen.getByText(version)).toBeOnTheScreen();
});

it('shows the licence text of a library', async () => {
  const phone = await renderTab('Settings');
  await phone.press(screen.getByRole('button', {name: 'Version and licences'}));

  await phone.press(screen.getByRole('button', {name: 'mitt'}));

  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
