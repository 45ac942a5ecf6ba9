import {
  evaluateBlock,
  HIDDEN_OVERLAY,
  MIN_SEEN_MS,
  recordBlockPresence,
  selectAnswerableBlock,
} from '../../entities/Block';
import {i18n} from '../../shared/config/i18n';
import {PermissionDeniedError, type OverlayHost} from '../../shared/device';
import {
  SECOND_MS,
  type ElapsedTime,
  type Interval,
} from '../../shared/lib/time';
import type {EngineState} from '../engineState';
import type {Situation} from '../situation';
import {MAX_EVENT_DELAY_MS} from '../usage/UsageReader';
import {planOverlay, type OverlayPlan} from './planOverlay';

const SHOW_RETRY_INTERVAL_MS = SECOND_MS;
const PRESENCE_INTERVAL_MS = 5 * SECOND_MS;

/** Keeps the overlay on the phone in line with the state, and measures how long it is on screen. */
export class OverlayController {
  /** Android refused the cover window although the permission reads as granted. */
  isWindowDenied = false;

  private cover: Interval | null = null;
  private nextShowAt: ElapsedTime = -Infinity;
  private presence: {
    appId: string;
    sinceAt: ElapsedTime;
    isReadable: boolean;
  } | null = null;

  constructor(private readonly host: OverlayHost) {}

  /** The current or latest period with the cover window up. */
  getCoverIntervals(): Interval[] {
    return this.cover ? [this.cover] : [];
  }

  /**
   * Called at each signal of the host. When the user has left a covered app, its pause event may
   * not be readable yet, and showing the overlay again would cover the home screen.
   */
  handleHostSignal(nowAt: ElapsedTime): void {
    if (this.isCoverUp() && !this.host.readOverlayStatus().isActivityVisible) {
      this.nextShowAt = nowAt + MAX_EVENT_DELAY_MS;
    }
  }

  /** Credits the time since the last run to the block that was on screen. */
  recordPresence(state: EngineState): EngineState {
    if (!this.presence) {
      return state;
    }
    const {appId, sinceAt, isReadable} = this.presence;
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
    const plan = planOverlay(state, situation, this.isCoverUp());
    if (
      !plan ||
      (plan.needsCover && !(await this.showCover(state, situation, plan)))
    ) {
      return this.hideOverlay(state, situation);
    }
    if (!plan.needsCover && this.isCoverUp()) {
      this.host.hideCoverWindow();
      this.endCover(state.time.nowAt);
    }

    const {appId, needsCover} = plan;
    const isOnScreen = needsCover || situation.isActivityVisible;
    const nextState = isOnScreen ? evaluateBlock(state, appId) : state;
    const isBlockOnScreen =
      isOnScreen && selectAnswerableBlock(nextState, appId) !== null;
    this.presence = isBlockOnScreen
      ? {appId, sinceAt: state.time.nowAt, isReadable: !needsCover}
      : null;
    return appId === state.overlay.appId
      ? nextState
      : {...nextState, overlay: {...HIDDEN_OVERLAY, appId}};
  }

  /** When the overlay next needs a run. Infinity for never. */
  getNextDeadline(state: EngineState): ElapsedTime {
    if (this.isCoverUp()) {
      return this.nextShowAt;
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
    return this.cover?.end === Infinity;
  }

  private endCover(nowAt: ElapsedTime): void {
    this.cover = this.cover && {
      start: this.cover.start,
      end: Math.min(this.cover.end, nowAt),
    };
    this.nextShowAt = -Infinity;
  }

  /** Resolves with false when Android denies the window. */
  private async showCover(
    state: EngineState,
    situation: Situation,
    {appId}: OverlayPlan,
  ): Promise<boolean> {
    const {nowAt} = state.time;
    const isShowDue = nowAt >= this.nextShowAt || appId !== state.overlay.appId;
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
      });
    } catch (error) {
      if (!(error instanceof PermissionDeniedError)) {
        throw error;
      }
      this.isWindowDenied = true;
      return false;
    }
    this.isWindowDenied = false;
    this.nextShowAt = nowAt + SHOW_RETRY_INTERVAL_MS;
    this.cover = this.isCoverUp() ? this.cover : {start: nowAt, end: Infinity};
    return true;
  }

  private hideOverlay(state: EngineState, situation: Situation): EngineState {
    // Android can restore the activity after the process died, and an erase clears the state.
    if (
      state.overlay.appId !== null ||
      situation.isActivityVisible ||
      this.isCoverUp()
    ) {
      this.host.hideBlockOverlay();
    }
    this.endCover(state.time.nowAt);
    this.presence = null;
    return state.overlay.appId === null
      ? state
      : {...state, overlay: HIDDEN_OVERLAY};
  }
}
