import {
  clipIntervals,
  findLocalTime,
  getStartOfDay,
  HOUR_MS,
  MINUTE_MS,
  splitByDate,
  sumIntervals,
  type Calendar,
  type ElapsedTime,
  type Interval,
} from '../../../shared/lib/time';
import {getEarnedGold, type Wallet} from './wallet';

export const AWAY_MS_PER_GOLD = 10 * MINUTE_MS;
export const EARNING_START_HOUR = 7;
export const EARNING_END_HOUR = 23;

const MAX_GOLD_PER_DATE = 100;
const MAX_EARNING_DATE_COUNT = 14;

function addAwayTime(wallet: Wallet, date: string, awayMs: number): Wallet {
  const totalMs = wallet.remainderMs + awayMs;
  const remainderMs = totalMs % AWAY_MS_PER_GOLD;
  const earnedGold = getEarnedGold(wallet, date);
  const newGold = Math.min(
    Math.floor(totalMs / AWAY_MS_PER_GOLD),
    MAX_GOLD_PER_DATE - earnedGold,
  );
  if (newGold <= 0) {
    return {...wallet, remainderMs};
  }
  const otherEarnings = wallet.earnings.filter(
    earning => earning.date !== date,
  );
  return {
    gold: wallet.gold + newGold,
    remainderMs,
    earnings: [...otherEarnings, {date, gold: earnedGold + newGold}].slice(
      -MAX_EARNING_DATE_COUNT,
    ),
  };
}

/** How much of `intervals`, sorted and disjoint, lies between 07:00 and 23:00 of each date. */
function getEarningTimes(
  intervals: readonly Interval[],
  calendar: Calendar,
): {date: string; awayMs: number}[] {
  const first = intervals[0];
  const last = intervals[intervals.length - 1];
  if (!first || !last) {
    return [];
  }
  return splitByDate(calendar, {start: first.start, end: last.end})
    .map(({date, start}) => {
      const midnight = getStartOfDay(calendar.toLocalTime(start));
      const findHour = (hour: number): ElapsedTime =>
        findLocalTime(calendar, start, midnight + hour * HOUR_MS);
      const earningHours = {
        start: findHour(EARNING_START_HOUR),
        end: findHour(EARNING_END_HOUR),
      };
      return {
        date,
        awayMs: sumIntervals(clipIntervals(intervals, earningHours)),
      };
    })
    .filter(({awayMs}) => awayMs > 0);
}

/** Earns gold for the parts of `awayIntervals`, sorted and disjoint, between 07:00 and 23:00. */
export function accrueGold(
  wallet: Wallet,
  awayIntervals: readonly Interval[],
  calendar: Calendar,
): Wallet {
  return getEarningTimes(awayIntervals, calendar).reduce(
    (nextWallet, {date, awayMs}) => addAwayTime(nextWallet, date, awayMs),
    wallet,
  );
}

/** Takes back away time that a late event has disproved. Gold stays: the remainder owes it. */
export function refundAwayTime(
  wallet: Wallet,
  intervals: readonly Interval[],
  calendar: Calendar,
): Wallet {
  return getEarningTimes(intervals, calendar).reduce(
    (nextWallet, {awayMs}) => ({
      ...nextWallet,
      remainderMs: nextWallet.remainderMs - awayMs,
    }),
    wallet,
  );
}
