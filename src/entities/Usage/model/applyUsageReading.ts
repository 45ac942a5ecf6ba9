import {
  clipIntervals,
  mergeIntervals,
  subtractIntervals,
  type Interval,
} from '../../../shared/lib/time';
import type {UseIntervals} from '../../Foreground';
import {accrueGold} from '../../Wallet';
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
  return subtractIntervals(
    clipIntervals(clipIntervals(intervals, range), getWatchPeriod(app)),
    coverIntervals,
  );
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

/** The unsettled time during which an app was watched and none of the watched apps was in use. */
function getAwayIntervals(
  state: UsageState,
  usedApps: WatchedApp[],
  context: UsageContext,
): readonly Interval[] {
  const {useIntervals, untilAt} = context.reading;
  const range = {start: state.checkpoint.settledAt, end: untilAt};
  const isWatchedThroughout = selectWatchedApps(state).some(
    app => app.addedAt <= range.start,
  );
  const watchPeriods = isWatchedThroughout
    ? [range]
    : mergeIntervals(Object.values(state.watchedApps).map(getWatchPeriod));
  const use = usedApps.flatMap(app =>
    getWatchedUse(app, useIntervals, range, context),
  );
  return subtractIntervals(clipIntervals(watchPeriods, range), use);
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
    wallet: accrueGold(
      state.wallet,
      getAwayIntervals(state, affectedApps, context),
      reading.calendar,
    ),
    checkpoint: {
      ...state.checkpoint,
      settledAt: Math.max(state.checkpoint.settledAt, reading.untilAt),
    },
  };
}
