import type {QuestAttempt, QuestType} from '../../../entities/Quest';

export type SolvedQuestCounts = Record<QuestType, number>;

export function countSolvedQuests(
  attempts: readonly QuestAttempt[],
  appIds: readonly string[],
  dates: readonly string[],
): SolvedQuestCounts {
  const counts = {riddle: 0, memory: 0, arithmetic: 0};
  for (const {appId, type, outcome, date} of attempts) {
    if (
      outcome === 'solved' &&
      type !== null &&
      dates.includes(date) &&
      appIds.includes(appId)
    ) {
      counts[type] += 1;
    }
  }
  return counts;
}
