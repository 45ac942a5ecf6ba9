import {z} from 'zod/v3';
import {createRecordSlice} from '../../../shared/lib/recordSlice';
import {questTypeSchema} from './quest';

const MAX_STORED_ATTEMPT_COUNT = 1000;

const questAttemptSchema = z.object({
  appId: z.string(),
  /** Null when the user refused before a quest was set. */
  type: questTypeSchema.nullable(),
  outcome: z.enum(['solved', 'failed', 'refused']),
  attemptCount: z.number().int(),
  date: z.string(),
});

export const questAttemptsSchema = z.array(questAttemptSchema);
export const askedRiddleIdsSchema = z.array(z.string());

export type QuestAttempt = z.infer<typeof questAttemptSchema>;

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
