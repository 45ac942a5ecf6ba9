import type {Faults} from '..';
import {captureEvents, COVER_TEXT, startDevice, VIDEO} from './startDevice';

async function startBlockedDevice(faults: Partial<Faults> = {}) {
  const {device, services} = await startDevice({faults});
  await device.openApp(VIDEO);
  const events = await captureEvents(device, () =>
    services.overlayHost.showBlockOverlay(COVER_TEXT),
  );
  return {device, overlayHost: services.overlayHost, events};
}

describe('overlay', () => {
  it('pauses and stops the app in front', async () => {
    const {events} = await startBlockedDevice();
    expect(events).toEqual([
      'paused video',
      'resumed blockerquests',
      'stopped video',
    ]);
  });

  it('resumes the app when it is hidden', async () => {
    const {device, overlayHost} = await startBlockedDevice();
    overlayHost.hideBlockOverlay();
    expect(device.listPackagesInUse()).toEqual([VIDEO]);
  });

  it('finishes at screen-off, so that the app resumes at screen-on', async () => {
    const {device, overlayHost} = await startBlockedDevice();
    overlayHost.hideCoverWindow();
    await device.turnScreenOff();
    await device.turnScreenOn();
    expect(device.listPackagesInUse()).toEqual([VIDEO]);
  });

  it('leaves the cover window to the app after the Home gesture', async () => {
    const {device} = await startBlockedDevice();
    await device.navigateHome();
    expect(device.getState()).toMatchObject({
      overlay: {isActivityVisible: false},
      coverWindow: {title: 'Halt'},
    });
  });

  it('goes with the process', async () => {
    const {device} = await startBlockedDevice();
    await device.killProcess();
    expect(device.listPackagesInUse()).toEqual([VIDEO]);
  });

  it('covers an app without pausing it when the start is refused', async () => {
    const {device, events} = await startBlockedDevice({
      refusesActivityStarts: true,
    });
    expect(events).toEqual([]);
    expect(device.listPackagesInUse()).toEqual([]);
  });

  it('signals when a delayed activity arrives', async () => {
    const {device, overlayHost} = await startBlockedDevice({
      activityStartDelayMs: 700,
    });
    const signalTimesMs: number[] = [];
    overlayHost.subscribe(() => signalTimesMs.push(device.getElapsedMs()));
    await device.advanceTime(2000);
    expect(signalTimesMs).toEqual([700]);
  });

  it('opens standalone over the home screen from the cover window', async () => {
    const {device} = await startBlockedDevice();
    await device.tapCoverWindowButton('open');
    expect(device.getState()).toMatchObject({
      foreground: {kind: 'home'},
      overlay: {isActivityVisible: true, isStandalone: true},
      coverWindow: null,
    });
  });

  it('stops being standalone when the activity stops', async () => {
    const {device, overlayHost} = await startBlockedDevice();
    overlayHost.openStandaloneOverlay();
    await device.navigateHome();
    expect(overlayHost.readOverlayStatus().isStandalone).toBe(false);
  });

  it('rejects as denied without the permission', async () => {
    const {services} = await startDevice({permissions: {overlay: false}});
    await expect(
      services.overlayHost.showBlockOverlay(COVER_TEXT),
    ).rejects.toMatchObject({code: 'denied'});
  });
});
