import type {Random} from '../../src/shared/device';

/** Ways in which real phones misbehave. Each `…Count` field drops by one per affected call. */
export interface Faults {
  /** Each event becomes readable after its own random delay in this range. */
  minEventLatenessMs: number;
  maxEventLatenessMs: number;
  duplicateEventProbability: number;
  /** Swaps adjacent events of different activities within one switch. */
  swapEventProbability: number;
  /** Rounds timestamps down. The events of one switch always share a millisecond. */
  timestampResolutionMs: number;
  /** Delays `stopped` after `paused`. An activity that resumes meanwhile is not stopped. */
  stopDelayMs: number;
  missingPauseProbability: number;
  /** Drops both `paused` and `stopped`. */
  missingCloseProbability: number;
  eventRetentionMs: number;
  /** `switchActivity` opens a second instance of the same class. */
  reusesActivityClass: boolean;
  /** Recorded events keep their timestamps when the clock is set. */
  keepsHistoryUnshifted: boolean;
  /** The screen turns on locked, and queries fail between a boot and the first unlock. */
  hasKeyguard: boolean;
  resumesBehindKeyguard: boolean;
  /** In Recents the launcher resumes while the app in front never pauses. */
  hasLiveTile: boolean;

  refusesServiceStarts: boolean;
  jobDelayMs: number;
  /** The 15-minute job starts a killed process, as it does unless the app was force-stopped. */
  restartsProcessForJob: boolean;

  activityStartDelayMs: number;
  /** Applies to background starts: those made while the main activity is not in front. */
  refusesActivityStarts: boolean;
  /** In split screen the overlay activity replaces only the first app. */
  opensOverlayInOnePane: boolean;
  /** The window is added, but the app in front hides it. */
  hidesCoverWindow: boolean;
  /** `showBlockOverlay` rejects although the permission is granted. */
  refusesCoverWindow: boolean;

  lacksSettingsScreens: boolean;
  /** The user declines the notification prompt. */
  deniesNoticeRequests: boolean;

  failingQueryCount: number;
  delayedQueryCount: number;
  queryDelayMs: number;
  failingAppListCount: number;
  appListDelayMs: number;
  /** Counts `listKeys` and `readItems`. */
  failingReadCount: number;
  failingWriteCount: number;
  failingRemovalCount: number;
  /** Applies to writes and removals. Later storage calls queue behind them. */
  writeDelayMs: number;
  /** The method of `DeviceServices` that throws synchronously, such as `readClock`. */
  failingCallName: string | null;
  failingCallCount: number;
}

export const NO_FAULTS: Readonly<Faults> = {
  minEventLatenessMs: 0,
  maxEventLatenessMs: 0,
  duplicateEventProbability: 0,
  swapEventProbability: 0,
  timestampResolutionMs: 1,
  stopDelayMs: 0,
  missingPauseProbability: 0,
  missingCloseProbability: 0,
  eventRetentionMs: Infinity,
  reusesActivityClass: false,
  keepsHistoryUnshifted: false,
  hasKeyguard: false,
  resumesBehindKeyguard: false,
  hasLiveTile: false,
  refusesServiceStarts: false,
  jobDelayMs: 0,
  restartsProcessForJob: false,
  activityStartDelayMs: 0,
  refusesActivityStarts: false,
  opensOverlayInOnePane: false,
  hidesCoverWindow: false,
  refusesCoverWindow: false,
  lacksSettingsScreens: false,
  deniesNoticeRequests: false,
  failingQueryCount: 0,
  delayedQueryCount: 0,
  queryDelayMs: 0,
  failingAppListCount: 0,
  appListDelayMs: 0,
  failingReadCount: 0,
  failingWriteCount: 0,
  failingRemovalCount: 0,
  writeDelayMs: 0,
  failingCallName: null,
  failingCallCount: 0,
};

export type CountedFault = Extract<keyof Faults, `${string}Count`>;

/** Returns whether the fault applies to this call, and decrements its count if so. */
export function consumeFault(faults: Faults, name: CountedFault): boolean {
  if (faults[name] <= 0) {
    return false;
  }
  faults[name] -= 1;
  return true;
}

export function drawBoolean(random: Random, probability: number): boolean {
  return probability > 0 && random() < probability;
}
