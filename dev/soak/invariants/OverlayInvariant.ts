import assert from 'node:assert/strict';
import {selectAllowanceMs, selectIsBlocked} from '../../../src/entities/Block';
import {selectRule} from '../../../src/entities/Rule';
import {getElapsedTime} from '../../../src/entities/Time';
import {SECOND_MS} from '../../../src/shared/lib/time';
import type {DeviceState, Foreground} from '../../device';
import type {Action} from '../day';
import {WATCHED_APP_IDS, type DayRun, type Invariant} from '../DayRun';
import {isCurfewMinute} from './curfewOracle';
import {isEngineImpaired, isUnshiftedClockChange} from './interruptions';

const REACTION_MS = SECOND_MS;
/** The 2 s timeout of the last failing query, the retry 5 s later, and the reaction. */
const RECOVERY_MS = 8 * SECOND_MS;

function listPackagesInFront(foreground: Foreground): readonly string[] {
  switch (foreground.kind) {
    case 'app':
      return [foreground.packageName];
    case 'splitScreen':
      return foreground.packageNames;
    default:
      return [];
  }
}

/**
 * While the engine runs and its calls answer promptly:
 *
 * - A blocked app is covered within 1 s of its events becoming readable. If the app in front hides
 *   the cover window, the activity's start delay is added.
 * - The overlay is gone within 1 s of the events becoming readable that show no blocked app behind
 *   it. It may stay standalone, for an app that is blocked.
 *
 * Once the clock has moved without the events, an app that was opened before an interruption ended
 * is exempt: the history cannot say that it is in front.
 */
export class OverlayInvariant implements Invariant {
  private lastImpairedMs = -Infinity;
  private lastActionMs = 0;
  private wasImpaired = false;
  private isAwaitingUnlock = false;
  private hasMixedClocks = false;
  private unexpectedOverlaySinceMs: number | null = null;

  constructor(private readonly run: DayRun) {}

  recordAction(action: Action): void {
    const {device} = this.run;
    this.hasMixedClocks ||= isUnshiftedClockChange(action, device.getState());
    this.isAwaitingUnlock ||= action.action === 'restartDevice';
    this.wasImpaired ||=
      action.action === 'restartDevice' && this.hasMixedClocks;
    this.lastActionMs = device.getElapsedMs();
    this.unexpectedOverlaySinceMs = null;
    // An edit holds the engine until its write has finished.
    const isSlowEdit =
      device.getState().faults.writeDelayMs > 0 &&
      (action.action === 'saveRule' || action.action === 'buyItem');
    if (isSlowEdit) {
      this.lastImpairedMs = this.lastActionMs;
    }
  }

  checkSample(): void {
    const deviceState = this.run.device.getState();
    const nowMs = this.run.device.getElapsedMs();
    this.isAwaitingUnlock &&= deviceState.isLocked;
    const isImpaired =
      isEngineImpaired(deviceState) ||
      this.isAwaitingUnlock ||
      !deviceState.permissions.overlay;
    if (isImpaired || this.wasImpaired) {
      this.lastImpairedMs = nowMs;
    }
    this.wasImpaired = isImpaired;
    const state = this.run.getLiveState();
    if (nowMs - this.lastImpairedMs >= RECOVERY_MS) {
      assert(state, 'The state has not loaded');
      this.checkBlockedAppsCovered(state, deviceState);
      this.checkOverlayHasApp(state, deviceState);
    }
  }

  /** When all the events that had happened by `timeMs` were readable. */
  private getReadableMs(timeMs: number): number {
    return this.run.device
      .getRecordedEvents()
      .filter(record => record.occurredAtMs <= timeMs)
      .reduce((maxMs, record) => Math.max(maxMs, record.readableAtMs), timeMs);
  }

  /** Judged by the clock and the true use, since an engine that fails to wake has a stale state. */
  private wasBlocked(
    state: RootState,
    {clock, localTime}: DeviceState,
    appId: string,
    agoMs: number,
  ): boolean {
    const nowAt = getElapsedTime(state.checkpoint, clock);
    const localMs = Date.parse(`${localTime}Z`);
    const {curfews} = selectRule(state, appId);
    const unsettledMs = nowAt - state.checkpoint.settledAt;
    return (
      state.locks.some(lock => lock.appId === appId && lock.endsAt > nowAt) ||
      (isCurfewMinute(curfews, localMs) &&
        isCurfewMinute(curfews, localMs - agoMs)) ||
      Boolean(state.sittings[appId]?.block) ||
      selectAllowanceMs(state, appId) <=
        Math.max(0, Math.min(unsettledMs, this.getCurrentUseMs(appId)) - agoMs)
    );
  }

  private getCurrentUseMs(appId: string): number {
    const {device} = this.run;
    const use = device.getUseIntervals(appId).at(-1);
    return use?.end === device.getElapsedMs() ? use.end - use.start : 0;
  }

  private getCoverStartMs(): number {
    const nowMs = this.run.device.getElapsedMs();
    const cover = this.run.device.getCoverIntervals().at(-1);
    return cover?.end === nowMs ? cover.start : nowMs;
  }

  private checkBlockedAppsCovered(
    state: RootState,
    deviceState: DeviceState,
  ): void {
    const {device} = this.run;
    const {hidesCoverWindow, activityStartDelayMs} = deviceState.faults;
    const allowedMs =
      REACTION_MS + (hidesCoverWindow ? activityStartDelayMs : 0);
    const nowMs = device.getElapsedMs();
    const hiddenCoverStartMs =
      hidesCoverWindow && deviceState.overlay.hasCoverWindow
        ? this.getCoverStartMs()
        : 0;
    for (const appId of device.listPackagesInUse()) {
      const useStartMs = nowMs - this.getCurrentUseMs(appId);
      const sinceMs = Math.max(
        useStartMs,
        this.lastActionMs,
        hiddenCoverStartMs,
      );
      const isExempt =
        this.hasMixedClocks && useStartMs <= this.lastImpairedMs + RECOVERY_MS;
      if (
        WATCHED_APP_IDS.includes(appId) &&
        !isExempt &&
        this.wasBlocked(state, deviceState, appId, allowedMs)
      ) {
        const uncoveredMs = nowMs - this.getReadableMs(sinceMs);
        assert(
          uncoveredMs <= allowedMs,
          `${appId} is blocked and uncovered for ${uncoveredMs} ms at ${nowMs}`,
        );
      }
    }
  }

  private checkOverlayHasApp(state: RootState, deviceState: DeviceState): void {
    const {overlay, coverWindow, foreground, isScreenOn} = deviceState;
    const nowMs = this.run.device.getElapsedMs();
    const appIds = overlay.isStandalone
      ? [state.overlay.appId ?? '']
      : listPackagesInFront(foreground);
    const isShown = overlay.isActivityVisible || (coverWindow && isScreenOn);
    if (!isShown || appIds.some(appId => selectIsBlocked(state, appId))) {
      this.unexpectedOverlaySinceMs = null;
      return;
    }
    this.unexpectedOverlaySinceMs ??= nowMs;
    const shownMs = nowMs - this.getReadableMs(this.unexpectedOverlaySinceMs);
    assert(
      shownMs <= REACTION_MS,
      `The overlay has no blocked app for ${shownMs} ms at ${nowMs}`,
    );
  }
}
