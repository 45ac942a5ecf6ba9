import {useMemo} from 'react';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {useAppSelector} from '../../../shared/hooks';
import {getStartOfDay} from '../../../shared/lib/time';
import {
  buildUsageHistory,
  countSolvedQuests,
  selectCombinedCapMin,
  type SolvedQuestCounts,
  type UsageHistory,
} from '../model';

interface HistoryData {
  usage: UsageHistory;
  capMin: number | null;
  questCounts: SolvedQuestCounts;
}

export function useHistory(
  apps: readonly WatchedApp[],
  dayCount: number,
): HistoryData {
  const dailyUsage = useAppSelector(state => state.dailyUsage);
  const rules = useAppSelector(state => state.rules);
  const questAttempts = useAppSelector(state => state.questAttempts);
  const startOfToday = useAppSelector(({time}) =>
    getStartOfDay(time.localTime),
  );

  return useMemo(() => {
    const usage = buildUsageHistory({dailyUsage, apps, startOfToday, dayCount});
    const appIds = apps.map(app => app.id);
    const dates = usage.days.map(day => day.date);
    return {
      usage,
      capMin: selectCombinedCapMin({rules}, appIds),
      questCounts: countSolvedQuests(questAttempts, appIds, dates),
    };
  }, [apps, dailyUsage, dayCount, questAttempts, rules, startOfToday]);
}
