import {
  selectAppStatus,
  selectCanExtend,
  selectOverlayStep,
  type AppStatus,
  type OverlayStep,
} from '../../src/entities/Block';
import {getUsedMs} from '../../src/entities/DailyUsage';
import {selectActiveLock, type Lock} from '../../src/entities/Lock';
import {selectPendingChanges} from '../../src/entities/PendingChange';
import {selectHasAllPermissions} from '../../src/entities/Permission';
import {MAX_ATTEMPT_COUNT} from '../../src/entities/Quest';
import {selectRule} from '../../src/entities/Rule';
import {getCurrentTime} from '../../src/entities/Time';
import {selectIsWatched} from '../../src/entities/WatchedApp';
import {SECOND_MS} from '../../src/shared/lib/time';
import type {AppHarness} from './AppHarness';
import {APP_NAMES, getPackageName, type AppName} from './scenarioSchema';

interface AppSnapshot {
  isWatched: boolean;
  status: AppStatus;
  dailyUsedSec: number;
  sittingUsedSec: number;
  sittingLimitMin: number | null;
  dailyCapMin: number | null;
  lock: {chosenBy: Lock['chosenBy']; remainingSec: number} | null;
}

interface OverlaySnapshot {
  app: AppName | null;
  step: OverlayStep | null;
  reason: Lock['reason'] | null;
  canExtend: boolean;
  remainingAttemptCount: number;
}

export interface Snapshot {
  overlay: OverlaySnapshot | null;
  apps: Record<AppName, AppSnapshot>;
  pendingChanges: {kind: string; app: AppName | null; remainingSec: number}[];
  commitmentDelayHours: number;
  gold: number;
  ownedItemIds: string[];
  onboardingDone: boolean;
  isBannerVisible: boolean;
  noticeCount: number;
  saveErrorCount: number;
}

function toSeconds(durationMs: number): number {
  return Math.round(durationMs / SECOND_MS);
}

function findAppName(appId: string | null): AppName | null {
  return APP_NAMES.find(name => getPackageName(name) === appId) ?? null;
}

function describeApp(state: RootState, appId: string): AppSnapshot {
  const {sittingLimitMin, dailyCapMin} = selectRule(state, appId);
  const lock = selectActiveLock(state, appId);
  return {
    isWatched: selectIsWatched(state, appId),
    status: selectAppStatus(state, appId),
    dailyUsedSec: toSeconds(
      getUsedMs(state.dailyUsage, state.time.date, appId),
    ),
    sittingUsedSec: toSeconds(state.sittings[appId]?.usedMs ?? 0),
    sittingLimitMin,
    dailyCapMin,
    lock: lock && {
      chosenBy: lock.chosenBy,
      remainingSec: toSeconds(lock.endsAt - state.time.nowAt),
    },
  };
}

function describeOverlay(state: RootState): OverlaySnapshot {
  const appId = state.overlay.appId ?? '';
  const block = state.sittings[appId]?.block;
  return {
    app: findAppName(appId),
    step: selectOverlayStep(state, appId),
    reason: (selectActiveLock(state, appId) ?? block)?.reason ?? null,
    canExtend: selectCanExtend(state, appId),
    remainingAttemptCount: block
      ? MAX_ATTEMPT_COUNT - block.failedAttemptCount
      : 0,
  };
}

/** Reads the store at the current time, as a countdown on screen would. It triggers no run. */
export function readSnapshot(harness: AppHarness): Snapshot {
  const {clock} = harness.core.engine.device;
  const phone = harness.device.getState();
  const storedState = harness.getState();
  const state = {
    ...storedState,
    time: getCurrentTime(storedState, phone.clock, clock),
  };
  const appEntries = APP_NAMES.map(name => [
    name,
    describeApp(state, getPackageName(name)),
  ]);
  return {
    overlay:
      phone.overlay.isActivityVisible || phone.coverWindow
        ? describeOverlay(state)
        : null,
    apps: Object.fromEntries(appEntries),
    pendingChanges: selectPendingChanges(state).map(
      ({kind, appId, effectiveAt}) => ({
        kind,
        app: findAppName(appId),
        remainingSec: toSeconds(effectiveAt - state.time.nowAt),
      }),
    ),
    commitmentDelayHours: state.settings.commitmentDelayHours,
    gold: state.wallet.gold,
    ownedItemIds: [...state.inventory.ownedItemIds].sort(),
    onboardingDone: state.settings.onboardingDone,
    isBannerVisible: !selectHasAllPermissions(state),
    noticeCount: harness.device.measurements.postedNotices.length,
    saveErrorCount: harness.saveErrorCount,
  };
}
