import type {OverlayHost} from '../device';
import {rethrowNativeError} from './errors';
import NativeOverlayHost from './specs/NativeOverlayHost';

export function createAndroidOverlayHost(): OverlayHost {
  // Commands reach the main thread later than a synchronous read. Until the standalone request
  // has, the native status would tell the engine that the activity needs a blocked app behind it.
  let isStandaloneRequestPending = false;

  function clearStandaloneRequest(): void {
    isStandaloneRequestPending = false;
  }

  return {
    showBlockOverlay({title, homeLabel, openLabel, openHint}) {
      clearStandaloneRequest();
      return NativeOverlayHost.showBlockOverlay(
        title,
        homeLabel,
        openLabel,
        openHint,
      ).catch(rethrowNativeError);
    },
    openStandaloneOverlay() {
      isStandaloneRequestPending = true;
      NativeOverlayHost.openStandaloneOverlay().then(
        clearStandaloneRequest,
        clearStandaloneRequest,
      );
    },
    hideCoverWindow: () => NativeOverlayHost.hideCoverWindow(),
    hideBlockOverlay() {
      clearStandaloneRequest();
      NativeOverlayHost.hideBlockOverlay();
    },
    navigateHome: () => NativeOverlayHost.navigateHome(),
    readOverlayStatus() {
      const status = NativeOverlayHost.readOverlayStatus();
      return {
        ...status,
        isStandalone: status.isStandalone || isStandaloneRequestPending,
      };
    },
    subscribe(listener) {
      const subscription = NativeOverlayHost.onOverlayChanged(() => listener());
      return () => subscription.remove();
    },
  };
}
