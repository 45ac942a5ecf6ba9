import {createNativeError, nativeOverlayHost} from './fakeNativeModules';
import {PermissionDeniedError} from '../../../src/shared/device';
import {createAndroidOverlayHost} from '../../../src/shared/native/androidOverlayHost';

const TEXT = {
  title: 'Clips is blocked',
  homeLabel: 'Home',
  openLabel: 'Meet the knight',
  openHint: 'Open Blocker Quests.',
};

beforeEach(() => {
  nativeOverlayHost.showBlockOverlay.mockResolvedValue(null);
  nativeOverlayHost.openStandaloneOverlay.mockResolvedValue(null);
  nativeOverlayHost.readOverlayStatus.mockReturnValue({
    hasCoverWindow: false,
    isActivityVisible: false,
    isStandalone: false,
  });
});

it("passes the cover window's text in the spec's order", async () => {
  await createAndroidOverlayHost().showBlockOverlay(TEXT);

  expect(nativeOverlayHost.showBlockOverlay).toHaveBeenCalledWith(
    'Clips is blocked',
    'Home',
    'Meet the knight',
    'Open Blocker Quests.',
  );
});

it('rejects a denied overlay with PermissionDeniedError', async () => {
  nativeOverlayHost.showBlockOverlay.mockRejectedValue(
    createNativeError('denied', 'The overlay permission is not granted.'),
  );

  await expect(
    createAndroidOverlayHost().showBlockOverlay(TEXT),
  ).rejects.toBeInstanceOf(PermissionDeniedError);
});

it('signals a listener when the overlay changes', () => {
  const listener = jest.fn();
  createAndroidOverlayHost().subscribe(listener);

  nativeOverlayHost.onOverlayChanged.emitEvent();

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('a standalone request', () => {
  it('counts before it has reached the main thread', () => {
    const overlayHost = createAndroidOverlayHost();

    overlayHost.openStandaloneOverlay();

    expect(overlayHost.readOverlayStatus().isStandalone).toBe(true);
  });

  it('gives way to the native status once it has resolved', async () => {
    const overlayHost = createAndroidOverlayHost();

    overlayHost.openStandaloneOverlay();
    await Promise.resolve();

    expect(overlayHost.readOverlayStatus().isStandalone).toBe(false);
  });

  it('ends when the overlay is hidden', () => {
    const overlayHost = createAndroidOverlayHost();
    overlayHost.openStandaloneOverlay();

    overlayHost.hideBlockOverlay();

    expect(overlayHost.readOverlayStatus().isStandalone).toBe(false);
  });

  it('ends when a block is shown', () => {
    const overlayHost = createAndroidOverlayHost();
    overlayHost.openStandaloneOverlay();

    overlayHost.showBlockOverlay(TEXT);

    expect(overlayHost.readOverlayStatus().isStandalone).toBe(false);
  });
});
