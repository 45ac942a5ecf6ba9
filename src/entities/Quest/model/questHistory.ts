import {z} from 'zod/v3';
import {createRecordSlice} from '../../../shared/lib/recordSlice';
import {QUEST_TYPES, type QuestType} from './quest';

const MAX_STORED_ATTEMPT_COUNT = 1000;

const OUTCOMES = ['solved', 'failed', 'refused'] as const;

export interface QuestAttempt {
  appId: string;
  /** Null when the user refused before a quest was set. */
  type: QuestType | null;
  outcome: (typeof OUTCOMES)[number];
  attemptCount: number;
  date: string;
}

function isQuestAttempt(attempt: QuestAttempt | null): boolean {
  return (
    typeof attempt?.appId === 'string' &&
    (attempt.type === null || QUEST_TYPES.includes(attempt.type)) &&
    OUTCOMES.includes(attempt.outcome) &&
    Number.isInteger(attempt.attemptCount) &&
    typeof attempt.date === 'string'
  );
}

// An object schema for each of 1,000 records would take a quarter of the start-up time.
export const questAttemptsSchema = z.custom<QuestAttempt[]>(
  value => Array.isArray(value) && value.every(isQuestAttempt),
);
export const askedRiddleIdsSchema = z.array(z.string());

export const questAttemptsSlice = createRecordSlice<
  QuestAttempt[],
  'questAttempts'
>('questAttempts', []);

export const askedRiddleIdsSlice = createRecordSlice<
  string[],
  'askedRiddleIds'
>('askedRiddleIds', []);

export function addQuestAttempt(
  attempts: readonly QuestAttempt[],
  attempt: QuestAttempt,
): QuestAttempt[] {
  return [...attempts, attempt].slice(-MAX_STORED_ATTEMPT_COUNT);
}
