import {
  getActiveReasons,
  getLeavingOutcome,
  getOutlastingReason,
  MIN_SEEN_MS,
  selectCanExtend,
  type BlockState,
  type LeavingOutcome,
} from '../../../entities/Block';
import {getUsedMs} from '../../../entities/DailyUsage';
import {MIN_LOCK_DURATION_MS} from '../../../entities/Lock';
import {getCurfewPhase, selectRule} from '../../../entities/Rule';
import {formatCurfewHours, formatLimit} from '../../../entities/Rule/ui';
import type {Sitting} from '../../../entities/Sitting';
import {i18n} from '../../../shared/config/i18n';
import {
  formatEndTime,
  getMinuteOfWeek,
  MINUTE_MS,
} from '../../../shared/lib/time';

interface ReasonText {
  title: string;
  /** Names the reason and its figure, inside `<strong>`. */
  reasonMarkup: string;
  /** Invites the user to the quest, or says why there is no extension. */
  note: string;
  /** Follows the app's label. */
  chipDetail: string | null;
}

/** Holds only primitives, so that `shallowEqual` compares it. */
export interface BlockDescription extends ReasonText {
  isCurfew: boolean;
  acceptCaption: string;
  canExtend: boolean;
  leavingOutcome: LeavingOutcome;
}

/** An extension leads to a lock even when its reason has ended since. */
function describeEndedReason(reasonMarkup: string): ReasonText {
  return {
    title: i18n.t('overlay.titles.extensionOver'),
    reasonMarkup,
    note: i18n.t('overlay.notes.lockStillDue'),
    chipDetail: null,
  };
}

function describeCurfew(state: BlockState, appId: string): ReasonText {
  const {time} = state;
  const {curfews} = selectRule(state, appId);
  const minuteOfWeek = getMinuteOfWeek(time.localTime);
  const {isActive, remainingMs} = getCurfewPhase(curfews, minuteOfWeek);
  if (!isActive) {
    return describeEndedReason(i18n.t('overlay.reasons.curfewEnded'));
  }
  // The hours of a window that joins a later one would contradict the end time.
  const finalWindow = curfews.find(curfew => {
    const phase = getCurfewPhase([curfew], minuteOfWeek);
    return (
      phase.isActive &&
      phase.remainingMs === remainingMs &&
      curfew.start !== curfew.end
    );
  });
  return {
    title: i18n.t('overlay.titles.curfew'),
    reasonMarkup:
      remainingMs === Infinity
        ? i18n.t('overlay.reasons.endlessCurfew')
        : i18n.t('overlay.reasons.curfew', {
            end: formatEndTime(
              time.localTime + remainingMs,
              time.localTime,
              time.is24HourFormat,
            ),
          }),
    note: i18n.t('overlay.notes.curfew'),
    chipDetail: finalWindow
      ? formatCurfewHours(finalWindow, time.is24HourFormat)
      : i18n.t('overlay.curfew'),
  };
}

function getLimitNote(
  state: BlockState,
  {appId, extensionUsed}: Sitting,
): string {
  if (selectCanExtend(state, appId)) {
    return i18n.t('overlay.notes.invitation');
  }
  if (
    getActiveReasons(state, appId, state.time.localTime).some(
      ({reason}) => reason === 'curfew',
    )
  ) {
    return i18n.t('overlay.notes.alsoCurfew');
  }
  return i18n.t(
    extensionUsed
      ? 'overlay.notes.extensionOver'
      : 'overlay.notes.extensionUsedToday',
  );
}

function describeLimit(
  state: BlockState,
  sitting: Sitting,
  reason: 'sitting' | 'daily',
): ReasonText {
  const rule = selectRule(state, sitting.appId);
  const limitMin =
    reason === 'sitting' ? rule.sittingLimitMin : rule.dailyCapMin;
  const usedMs =
    reason === 'sitting'
      ? sitting.usedMs
      : getUsedMs(state.dailyUsage, state.time.date, sitting.appId);
  const usedMin = Math.floor(usedMs / MINUTE_MS);
  const values = {
    name: i18n.t(`overlay.limits.${reason}`),
    limit: formatLimit(limitMin),
    usedMin,
  };

  if (limitMin === null) {
    return describeEndedReason(i18n.t('overlay.reasons.limitRemoved', values));
  }
  if (usedMin < limitMin) {
    return describeEndedReason(i18n.t('overlay.reasons.limitRenewed', values));
  }
  return {
    title: i18n.t(
      sitting.extensionUsed
        ? 'overlay.titles.extensionOver'
        : 'overlay.titles.limit',
    ),
    reasonMarkup: i18n.t('overlay.reasons.limit', values),
    note: getLimitNote(state, sitting),
    chipDetail: i18n.t('overlay.usedOfLimit', values),
  };
}

/** Must not suggest that a quest frees an app whose curfew or daily cap outlasts the shortest lock. */
function getAcceptCaption(state: BlockState, appId: string): string {
  const outlasting = getOutlastingReason(
    state,
    appId,
    state.time.localTime + MIN_LOCK_DURATION_MS,
  );
  if (!outlasting) {
    return i18n.t('overlay.actions.acceptCaption');
  }
  return i18n.t(
    outlasting.reason === 'curfew'
      ? 'overlay.actions.acceptCaptionInCurfew'
      : 'overlay.actions.acceptCaptionPastCap',
  );
}

export function selectBlockDescription(
  state: BlockState,
  appId: string,
): BlockDescription | null {
  const sitting = state.sittings[appId];
  if (!sitting?.block) {
    return null;
  }
  const {block} = sitting;
  return {
    ...(block.reason === 'curfew'
      ? describeCurfew(state, appId)
      : describeLimit(state, sitting, block.reason)),
    isCurfew: block.reason === 'curfew',
    acceptCaption: getAcceptCaption(state, appId),
    canExtend: selectCanExtend(state, appId),
    // Whoever reads the line has seen the block, so it states the outcome of a seen block from the start.
    leavingOutcome: getLeavingOutcome({
      ...sitting,
      block: {...block, visibleMs: MIN_SEEN_MS},
    }),
  };
}
