import type {RuleEdit} from '../../src/entities/Rule';
import {completeOnboarding} from '../../src/features/Preferences/model';
import {SimulatedDevice, type SimulatedDeviceOptions} from '../device';
import {PhoneHarness} from './PhoneHarness';

export interface PhoneSetup extends Partial<SimulatedDeviceOptions> {
  /**
   * True by default, unless `storageItems` are given. False is a fresh install, whose permissions
   * are missing unless `permissions` grants them.
   */
  isOnboardingDone?: boolean;
  /** Rules by package name. */
  watchedApps?: Record<string, RuleEdit>;
  gold?: number;
}

/** Returns a phone in the state that `setup` describes, with our main activity just started. */
export async function createHarness({
  isOnboardingDone,
  watchedApps = {},
  gold,
  faults = {},
  permissions,
  ...deviceOptions
}: PhoneSetup): Promise<PhoneHarness> {
  const isGranted = isOnboardingDone !== false;
  const device = new SimulatedDevice({
    timeZone: 'Europe/Berlin',
    startTime: '2027-01-11T09:00:00',
    permissions: {usage: isGranted, overlay: isGranted, ...permissions},
    ...deviceOptions,
  });
  const harness = new PhoneHarness(device);

  if (isOnboardingDone ?? !deviceOptions.storageItems) {
    await device.restartProcess();
    await harness.dispatch(completeOnboarding());
  }
  for (const [packageName, rule] of Object.entries(watchedApps)) {
    await device.restartProcess();
    await harness.watchApp(packageName, rule);
  }
  if (gold) {
    await device.restartProcess();
    await harness.grantGold(gold);
  }

  // A new process, so that `faults` affect the start-up and not the steps above.
  await device.killProcess();
  device.setFaults(faults);
  await device.openMainActivity();
  return harness;
}
