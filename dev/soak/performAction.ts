import {selectAnswerableBlock} from '../../src/entities/Block';
import {openBlock} from '../../src/features/Quest/model';
import type {SimulatedDevice} from '../device';
import {getTimeZone} from '../device/TimeZone';
import type {AppHarness} from '../scenarioRunner/AppHarness';
import {performStep} from '../scenarioRunner/performStep';
import {getPackageName} from '../scenarioRunner/scenarioSchema';
import type {Action} from './day';

function getShiftedLocalTime(device: SimulatedDevice, shiftMs: number): string {
  return getTimeZone(device.getState().timeZone).formatLocalTime(
    device.getWallMs() + shiftMs,
  );
}

/** Performs `action`. A tap on a button that is not on screen does nothing. */
export async function performAction(
  harness: AppHarness,
  action: Action,
): Promise<void> {
  const {device} = harness;
  const {coverWindow, foreground, overlay, isScreenOn} = device.getState();
  switch (action.action) {
    case 'shiftClock':
      return device.setClock(getShiftedLocalTime(device, action.shiftMs));
    case 'restartDevice': {
      const {offDurationMs, isOrderly, shiftMs} = action;
      const time =
        shiftMs === 0
          ? undefined
          : getShiftedLocalTime(device, offDurationMs + shiftMs);
      return device.reboot({offDurationMs, isOrderly, time});
    }
    case 'setFaults':
      return device.setFaults(action.faults);
    case 'tapCoverWindowButton':
      if (coverWindow && isScreenOn) {
        await device.tapCoverWindowButton(action.button);
      }
      return;
    case 'tapOverlayHome':
      if (overlay.isActivityVisible && !coverWindow) {
        harness.core.engine.device.overlayHost.navigateHome();
      }
      return device.waitUntilIdle();
    case 'openBlock': {
      const appId = getPackageName(action.app);
      if (
        foreground.kind === 'mainActivity' &&
        isScreenOn &&
        selectAnswerableBlock(harness.getState(), appId)
      ) {
        await harness.dispatchThunk(openBlock(appId));
      }
      return;
    }
    case 'enterPictureInPicture':
      if (device.listPackagesInUse().includes(getPackageName(action.app))) {
        await device.enterPictureInPicture(getPackageName(action.app));
      }
      return;
    case 'openRecents':
    case 'closeRecents':
    case 'unlockScreen':
    case 'startScreenSaver':
      return device[action.action]();
    default:
      return performStep(harness, action);
  }
}
