import type {SimulatedDevice} from '../device';
import {pressBack, type PhoneHarness} from '../harness';
import {currentPhone, startPhone} from './currentPhone';
import {updateDisplaySettings} from './displaySettings';
import {isTimeFrozen} from './realTime';
import {emitBackPress} from './standIns/backHandler';
import {thunks} from './thunks';

export const previewHandle = {
  get harness(): PhoneHarness {
    return currentPhone.getValue()!.harness;
  },
  get device(): SimulatedDevice {
    return previewHandle.harness.device;
  },
  thunks,
  startPhone,
  setDisplay: updateDisplaySettings,
  setTimeFrozen(isFrozen: boolean): void {
    isTimeFrozen.setValue(isFrozen);
  },
  pressBack(): Promise<void> {
    return pressBack(previewHandle.device, emitBackPress);
  },
};

/** What browser tests, screenshots and the browser's console drive the preview with. */
export type PreviewHandle = typeof previewHandle;

declare global {
  interface Window {
    previewReady: Promise<PreviewHandle>;
  }
}
