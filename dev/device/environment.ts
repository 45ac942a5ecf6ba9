import type {Random} from '../../src/shared/device';
import {NO_FAULTS, type Faults} from './faults';
import {createMeasurements, type Measurements} from './measurements';
import {MicrotaskMonitor} from './MicrotaskMonitor';
import type {Permissions, SimulatedDeviceOptions} from './options';
import {createSeededRandom} from './seededRandom';
import {TaskQueue} from './TaskQueue';
import {VirtualClock} from './VirtualClock';

/** What all parts of one simulated phone share. */
export interface Environment {
  apiLevel: number;
  clock: VirtualClock;
  /** Android's delayed work, on `clock.elapsedMs`. A power cut discards it. */
  systemTasks: TaskQueue;
  microtasks: MicrotaskMonitor;
  faults: Faults;
  permissions: Permissions;
  measurements: Measurements;
  /** Separate sequences, so that a fault does not change the quests that the app draws. */
  faultRandom: Random;
  appRandom: Random;
  /** Reports a change of `DeviceState`. */
  notifyObservers: () => void;
}

export function createEnvironment(
  options: SimulatedDeviceOptions,
  notifyObservers: () => void,
): Environment {
  const {timeZone, startTime, is24HourFormat = true, seed = 1} = options;
  return {
    apiLevel: options.apiLevel ?? 36,
    clock: new VirtualClock(timeZone, startTime, is24HourFormat),
    systemTasks: new TaskQueue(),
    microtasks: new MicrotaskMonitor(),
    faults: {...NO_FAULTS, ...options.faults},
    permissions: {usage: true, overlay: true, ...options.permissions},
    measurements: createMeasurements(),
    faultRandom: createSeededRandom(seed * 2),
    appRandom: createSeededRandom(seed * 2 + 1),
    notifyObservers,
  };
}
