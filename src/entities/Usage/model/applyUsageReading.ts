import {
  clipIntervals,
  mergeIntervals,
  subtractIntervals,
  type Interval,
} from '../../../shared/lib/time';
import type {UseIntervals} from '../../Foreground';
import {accrueGold, refundAwayTime, type Wallet} from '../../Wallet';
import {
  getWatchPeriod,
  selectWatchedApps,
  type WatchedApp,
} from '../../WatchedApp';
import {backfillUse} from './backfillUse';
import {creditUse, refundUse} from './creditUse';
import type {UsageContext, UsageState} from './usageReading';

/** The app's use within `range` while it was watched and not covered. */
function getWatchedUse(
  app: WatchedApp,
  useIntervals: UseIntervals | undefined,
  range: Interval,
  {coverIntervals}: UsageContext,
): readonly Interval[] {
  const intervals = useIntervals?.get(app.id) ?? [];
  const [watchedRange] = clipIntervals([range], getWatchPeriod(app));
  return watchedRange
    ? subtractIntervals(clipIntervals(intervals, watchedRange), coverIntervals)
    : [];
}

function settleApp<State extends UsageState>(
  state: State,
  app: WatchedApp,
  context: UsageContext,
): State {
  const {overlap, useIntervals, untilAt, calendar} = context.reading;
  const range = {
    start: overlap?.startAt ?? state.checkpoint.settledAt,
    end: untilAt,
  };
  const actualUse = getWatchedUse(app, useIntervals, range, context);
  const creditedUse = getWatchedUse(app, overlap?.useIntervals, range, context);
  const refundedState = refundUse(
    state,
    app.id,
    subtractIntervals(creditedUse, actualUse),
    calendar,
  );
  return creditUse(
    refundedState,
    app.id,
    subtractIntervals(actualUse, creditedUse),
    context,
  );
}

/** The parts of `range` during which an app was watched and none of the watched apps was in use. */
function getAwayIntervals(
  state: UsageState,
  useIntervals: UseIntervals,
  range: Interval,
  context: UsageContext,
): readonly Interval[] {
  const isWatchedThroughout = selectWatchedApps(state).some(
    app => app.addedAt <= range.start,
  );
  const watchPeriods = isWatchedThroughout
    ? [range]
    : mergeIntervals(Object.values(state.watchedApps).map(getWatchPeriod));
  const use = [...useIntervals.keys()].flatMap(appId => {
    const app = state.watchedApps[appId];
    return app ? getWatchedUse(app, useIntervals, range, context) : [];
  });
  return subtractIntervals(clipIntervals(watchPeriods, range), use);
}

/** Accrues the new away time, and corrects what late events have shown about the overlap. */
function settleGold(state: UsageState, context: UsageContext): Wallet {
  const {overlap, useIntervals, untilAt, calendar} = context.reading;
  const {settledAt} = state.checkpoint;
  const start = overlap?.startAt ?? settledAt;
  const actualAway = getAwayIntervals(
    state,
    useIntervals,
    {start, end: untilAt},
    context,
  );
  const creditedAway = overlap
    ? getAwayIntervals(
        state,
        overlap.useIntervals,
        {start, end: settledAt},
        context,
      )
    : [];
  return accrueGold(
    refundAwayTime(
      state.wallet,
      subtractIntervals(creditedAway, actualAway),
      calendar,
    ),
    subtractIntervals(actualAway, creditedAway),
    calendar,
  );
}

/** Settles usage, sittings and gold up to the end of the reading. */
export function applyUsageReading<State extends UsageState>(
  state: State,
  context: UsageContext,
): State {
  const {reading} = context;
  let nextState = state;
  if (reading.overlap === null) {
    for (const app of Object.values(state.watchedApps)) {
      if (app.needsBackfill && app.addedAt <= reading.untilAt) {
        nextState = backfillUse(nextState, app, reading);
      }
    }
  }

  const affectedAppIds = new Set([
    ...reading.useIntervals.keys(),
    ...(reading.overlap?.useIntervals.keys() ?? []),
    ...Object.keys(state.sittings),
  ]);
  const affectedApps = [...affectedAppIds].flatMap(
    appId => state.watchedApps[appId] ?? [],
  );
  for (const app of affectedApps) {
    nextState = settleApp(nextState, app, context);
  }

  return {
    ...nextState,
    wallet: settleGold(state, context),
    checkpoint: {
      ...state.checkpoint,
      settledAt: Math.max(state.checkpoint.settledAt, reading.untilAt),
      historyAnchor: reading.historyAnchor,
    },
  };
}
