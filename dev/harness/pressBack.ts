import type {SimulatedDevice} from '../device';
import {getVisibleActivity} from './visibleActivity';

/**
 * Android Back, for the topmost window. `emitBackPress` calls the app's `BackHandler` listeners
 * and returns whether one handled the press.
 */
export async function pressBack(
  device: SimulatedDevice,
  emitBackPress: () => boolean,
): Promise<void> {
  const state = device.getState();
  if (!state.isScreenOn || state.coverWindow) {
    return;
  }
  if (state.timePicker) {
    await device.answerTimePicker(null);
  } else if (getVisibleActivity(state) && emitBackPress()) {
    await device.waitUntilIdle();
  } else if (state.foreground.kind === 'settings') {
    await device.openMainActivity();
  } else {
    await device.navigateHome();
  }
}
