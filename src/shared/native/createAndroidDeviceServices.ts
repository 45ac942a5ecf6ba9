import type {DeviceServices} from '../device';
import {createAndroidClock} from './androidClock';
import {createAndroidHaptics} from './androidHaptics';
import {createAndroidNotifier} from './androidNotifier';
import {createAndroidOverlayHost} from './androidOverlayHost';
import {createAndroidScheduler} from './androidScheduler';
import {createAndroidStorage} from './androidStorage';
import {createAndroidTimePicker} from './androidTimePicker';
import {createAndroidUsageSource} from './androidUsageSource';

/** Call once per runtime: timer IDs are unique only within one scheduler. */
export function createAndroidDeviceServices(): DeviceServices {
  return {
    usageSource: createAndroidUsageSource(),
    overlayHost: createAndroidOverlayHost(),
    scheduler: createAndroidScheduler(),
    clock: createAndroidClock(),
    notifier: createAndroidNotifier(),
    storage: createAndroidStorage(),
    timePicker: createAndroidTimePicker(),
    haptics: createAndroidHaptics(),
    random: Math.random,
  };
}
