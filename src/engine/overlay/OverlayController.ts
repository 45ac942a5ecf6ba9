import {
  evaluateBlock,
  HIDDEN_OVERLAY,
  MIN_SEEN_MS,
  recordBlockPresence,
  selectAnswerableBlock,
} from '../../entities/Block';
import {hasResumedSince} from '../../entities/Foreground';
import {i18n} from '../../shared/config/i18n';
import {
  PermissionDeniedError,
  type OverlayHost,
  type OverlayStatus,
} from '../../shared/device';
import {
  SECOND_MS,
  type ElapsedTime,
  type Interval,
} from '../../shared/lib/time';
import type {EngineState} from '../engineState';
import type {Situation} from '../situation';
import {MAX_EVENT_DELAY_MS} from '../usage/queryEvents';
import {planOverlay, type OverlayPlan} from './planOverlay';

const SHOW_RETRY_INTERVAL_MS = SECOND_MS;
const PRESENCE_INTERVAL_MS = 5 * SECOND_MS;

/** Keeps the overlay on the phone in line with the state, and measures how long it is on screen. */
export class OverlayController {
  /** Android refused the cover window although the permission reads as granted. */
  isWindowDenied = false;

  private coverStartAt: ElapsedTime | null = null;
  private endedCovers: Interval[] = [];
  private lastStatus: OverlayStatus | null = null;
  /** When the overlay last showed that the user had left the app in front. */
  private leftAt: ElapsedTime = -Infinity;
  private lastShowAt: ElapsedTime = -Infinity;
  private nextShowAt: ElapsedTime = -Infinity;
  private presence: {
    appId: string;
    sinceAt: ElapsedTime;
    isReadable: boolean;
  } | null = null;

  constructor(private readonly host: OverlayHost) {}

  /** The periods with the cover window up that a reading can still reach. */
  getCoverIntervals(): readonly Interval[] {
    return this.coverStartAt === null
      ? this.endedCovers
      : [...this.endedCovers, {start: this.coverStartAt, end: Infinity}];
  }

  /** Credits the time since the last run to the block that was on screen. */
  recordPresence(state: EngineState): EngineState {
    if (!this.presence) {
      return state;
    }
    const {appId, sinceAt, isReadable} = this.presence;
    this.presence.sinceAt = state.time.nowAt;
    return recordBlockPresence(
      state,
      appId,
      isReadable ? state.time.nowAt - sinceAt : 0,
    );
  }

  /** Shows or hides the overlay, and returns the state with its block. */
  async updateOverlay(
    state: EngineState,
    situation: Situation,
  ): Promise<EngineState> {
    this.recordStatus(state, situation);
    const packagesInUse = this.excludeLeftPackages(state, situation);
    const plan = planOverlay(
      state,
      {...situation, packagesInUse},
      this.isCoverUp(),
    );
    if (
      !plan ||
      (plan.needsCover && !(await this.showCover(state, situation, plan)))
    ) {
      return this.hideOverlay(state, situation);
    }
    if (!plan.needsCover && this.isCoverUp()) {
      this.host.hideCoverWindow();
      this.endCover(state);
    }

    const {appId, needsCover} = plan;
    const isOnScreen = needsCover || situation.isActivityVisible;
    const nextState = isOnScreen ? evaluateBlock(state, appId) : state;
    const isBlockOnScreen =
      isOnScreen && selectAnswerableBlock(nextState, appId) !== null;
    this.presence = isBlockOnScreen
      ? {appId, sinceAt: state.time.nowAt, isReadable: !needsCover}
      : null;
    const overlay =
      appId === state.overlay.appId
        ? state.overlay
        : {...HIDDEN_OVERLAY, appId};
    return {
      ...nextState,
      overlay:
        overlay.isCovered === needsCover
          ? overlay
          : {...overlay, isCovered: needsCover},
    };
  }

  /** When the overlay next needs a run. Infinity for never. */
  getNextDeadline(state: EngineState): ElapsedTime {
    const certainAt = this.leftAt + MAX_EVENT_DELAY_MS;
    return Math.min(
      certainAt > state.time.nowAt ? certainAt : Infinity,
      this.getPresenceDeadline(state),
    );
  }

  private getPresenceDeadline(state: EngineState): ElapsedTime {
    if (this.isCoverUp()) {
      // A time in the past means that this run could not act, and an immediate one could not either.
      const {nowAt} = state.time;
      return this.nextShowAt > nowAt
        ? this.nextShowAt
        : nowAt + SHOW_RETRY_INTERVAL_MS;
    }
    if (!this.presence) {
      return Infinity;
    }
    const unseenMs =
      MIN_SEEN_MS -
      (selectAnswerableBlock(state, this.presence.appId)?.visibleMs ?? 0);
    return state.time.nowAt + (unseenMs > 0 ? unseenMs : PRESENCE_INTERVAL_MS);
  }

  private isCoverUp(): boolean {
    return this.coverStartAt !== null;
  }

  /** Notes what the user has done to the overlay since the last run. */
  private recordStatus(state: EngineState, situation: Situation): void {
    const {nowAt} = state.time;
    const {hasCoverWindow, isActivityVisible, isStandalone} = situation;
    if (this.isCoverUp() && !hasCoverWindow) {
      this.endCover(state);
      this.leftAt = nowAt;
    } else if (isStandalone && !this.lastStatus?.isStandalone) {
      this.leftAt = nowAt;
    } else if (
      this.isCoverUp() &&
      this.lastStatus?.isActivityVisible &&
      !isActivityVisible
    ) {
      // The user may have gone Home. The window stays, but the activity must not follow them.
      this.nextShowAt = nowAt + MAX_EVENT_DELAY_MS;
    }
    this.lastStatus = situation;
    this.isWindowDenied &&= situation.hasOverlay;
  }

  /** The pause of an app that the user has just left may not be readable yet. */
  private excludeLeftPackages(
    state: EngineState,
    {packagesInUse, foreground}: Situation,
  ): readonly string[] {
    return state.time.nowAt >= this.leftAt + MAX_EVENT_DELAY_MS
      ? packagesInUse
      : packagesInUse.filter(packageName =>
          hasResumedSince(foreground, packageName, this.leftAt),
        );
  }

  private endCover({time, checkpoint}: EngineState): void {
    const oldestAt = checkpoint.settledAt - MAX_EVENT_DELAY_MS;
    this.endedCovers = this.getCoverIntervals()
      .filter(({end}) => end > oldestAt)
      .map(({start, end}) => ({start, end: Math.min(end, time.nowAt)}));
    this.coverStartAt = null;
    this.nextShowAt = -Infinity;
  }

  /** Resolves with false when Android denies the window. */
  private async showCover(
    state: EngineState,
    situation: Situation,
    {appId}: OverlayPlan,
  ): Promise<boolean> {
    const {nowAt} = state.time;
    const isShowDue =
      nowAt >= this.nextShowAt ||
      appId !== state.overlay.appId ||
      hasResumedSince(situation.foreground, appId, this.lastShowAt + 1);
    if (!situation.isForegroundFresh || !isShowDue) {
      return true;
    }
    try {
      await this.host.showBlockOverlay({
        title: i18n.t('system.coverWindow.title', {
          app: state.watchedApps[appId]?.label ?? appId,
        }),
        homeLabel: i18n.t('system.coverWindow.home'),
        openLabel: i18n.t('system.coverWindow.open'),
        openHint: i18n.t('system.coverWindow.openHint'),
      });
    } catch (error) {
      if (!(error instanceof PermissionDeniedError)) {
        throw error;
      }
      this.isWindowDenied = true;
      return false;
    }
    this.isWindowDenied = false;
    this.lastShowAt = nowAt;
    this.nextShowAt = nowAt + SHOW_RETRY_INTERVAL_MS;
    this.coverStartAt ??= nowAt;
    return true;
  }

  private hideOverlay(state: EngineState, situation: Situation): EngineState {
    // Android can restore the activity after the process died, and an erase clears the state.
    if (
      state.overlay.appId !== null ||
      situation.isActivityVisible ||
      situation.hasCoverWindow
    ) {
      this.host.hideBlockOverlay();
    }
    this.endCover(state);
    this.presence = null;
    return state.overlay.appId === null
      ? state
      : {...state, overlay: HIDDEN_OVERLAY};
  }
}
