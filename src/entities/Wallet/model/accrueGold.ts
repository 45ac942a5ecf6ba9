import {
  clipIntervals,
  findLocalTime,
  getStartOfDay,
  HOUR_MS,
  MINUTE_MS,
  splitByDate,
  sumIntervals,
  type Calendar,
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

/** Earns gold for the parts of `awayIntervals`, sorted and disjoint, between 07:00 and 23:00. */
export function accrueGold(
  wallet: Wallet,
  awayIntervals: readonly Interval[],
  calendar: Calendar,
): Wallet {
  const first = awayIntervals[0];
  const last = awayIntervals[awayIntervals.length - 1];
  if (!first || !last) {
    return wallet;
  }
  let nextWallet = wallet;
  for (const day of splitByDate(calendar, {
    start: first.start,
    end: last.end,
  })) {
    const midnight = getStartOfDay(calendar.toLocalTime(day.start));
    const earningHours = {
      start: findLocalTime(
        calendar,
        day.start,
        midnight + EARNING_START_HOUR * HOUR_MS,
      ),
      end: findLocalTime(
        calendar,
        day.start,
        midnight + EARNING_END_HOUR * HOUR_MS,
      ),
    };
    const awayMs = sumIntervals(clipIntervals(awayIntervals, earningHours));
    if (awayMs > 0) {
      nextWallet = addAwayTime(nextWallet, day.date, awayMs);
    }
  }
  return nextWallet;
}
