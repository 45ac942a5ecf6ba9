import {z} from 'zod/v3';

export const QUEST_TYPES = ['riddle', 'memory', 'arithmetic'] as const;
export const MAX_ATTEMPT_COUNT = 3;
export const MEMORY_CELL_COUNT = 9;

export const questTypeSchema = z.enum(QUEST_TYPES);

export const questSchema = z.discriminatedUnion('type', [
  // The text is stored with the quest, so that an update of the bank cannot orphan it.
  z.object({
    type: z.literal('riddle'),
    riddleId: z.string(),
    question: z.string(),
    answers: z.array(z.string()).min(1),
  }),
  z.object({
    type: z.literal('memory'),
    sequence: z
      .array(
        z
          .number()
          .int()
          .min(0)
          .max(MEMORY_CELL_COUNT - 1),
      )
      .min(1),
  }),
  // Reads "operands[0] operator operands[1] + operands[2]".
  z.object({
    type: z.literal('arithmetic'),
    operator: z.enum(['+', '×']),
    operands: z.tuple([z.number(), z.number(), z.number()]),
  }),
]);

export type QuestType = z.infer<typeof questTypeSchema>;
export type Quest = z.infer<typeof questSchema>;
export type RiddleQuest = Extract<Quest, {type: 'riddle'}>;
export type MemoryQuest = Extract<Quest, {type: 'memory'}>;
export type ArithmeticQuest = Extract<Quest, {type: 'arithmetic'}>;

/** Typed text, or the indexes of the tapped cells. */
export type QuestAnswer = string | readonly number[];
