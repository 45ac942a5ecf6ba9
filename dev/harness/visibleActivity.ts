import type {DeviceState} from '../device';

/** Returns which of our two activities is on screen. The cover window may lie over it. */
export function getVisibleActivity(
  state: DeviceState,
): 'main' | 'overlay' | null {
  if (state.processId === null || !state.isScreenOn) {
    return null;
  }
  if (state.overlay.isActivityVisible) {
    return 'overlay';
  }
  return state.foreground.kind === 'mainActivity' ? 'main' : null;
}
