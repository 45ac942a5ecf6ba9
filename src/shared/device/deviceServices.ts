import type {Clock} from './clock';
import type {Haptics, TimePicker} from './inputDevices';
import type {KeyValueStorage} from './keyValueStorage';
import type {Notifier} from './notifier';
import type {OverlayHost} from './overlayHost';
import type {Scheduler} from './scheduler';
import type {UsageSource} from './usageSource';

/** Returns a number in [0, 1). */
export type Random = () => number;

/** The only route from `src/` to the phone. An entry point hands it to `createApp`. */
export interface DeviceServices {
  usageSource: UsageSource;
  overlayHost: OverlayHost;
  scheduler: Scheduler;
  clock: Clock;
  notifier: Notifier;
  storage: KeyValueStorage;
  timePicker: TimePicker;
  haptics: Haptics;
  random: Random;
}
