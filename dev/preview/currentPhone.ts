import {createHarness, type PhoneHarness, type PhoneSetup} from '../harness';
import {createLaunchableApps} from './appIcons';
import {createDemoHarness} from './demoData';
import {Observable} from './observable';
import {followRealTime} from './realTime';
import {seedUsageHistory} from './usageHistory';

export interface PreviewSetup extends PhoneSetup {
  /** Three weeks of use. It sets its own `startTime` and `watchedApps`. */
  hasDemoData?: boolean;
  /** Installed beside the fictional apps. */
  extraApps?: PhoneSetup['apps'];
}

interface CurrentPhone {
  phoneId: number;
  harness: PhoneHarness;
  stopTime(): void;
}

export const currentPhone = new Observable<CurrentPhone | null>(null);

const START_TIME = '2027-01-12T14:05:00';

export const FRESH_INSTALL: PreviewSetup = {
  isOnboardingDone: false,
  noticePermission: 'denied',
};

async function createPreviewHarness({
  hasDemoData,
  extraApps = [],
  ...setup
}: PreviewSetup): Promise<PhoneHarness> {
  const apps = [...createLaunchableApps(), ...extraApps];
  if (hasDemoData) {
    return createDemoHarness({apps, ...setup});
  }
  const harness = await createHarness({apps, startTime: START_TIME, ...setup});
  seedUsageHistory(harness.device);
  return harness;
}

/** Replaces the simulated phone. */
export async function startPhone(setup: PreviewSetup = {}): Promise<void> {
  const harness = await createPreviewHarness(setup);
  const previousPhone = currentPhone.getValue();
  previousPhone?.stopTime();
  currentPhone.setValue({
    phoneId: (previousPhone?.phoneId ?? 0) + 1,
    harness,
    stopTime: followRealTime(harness.device),
  });
}
