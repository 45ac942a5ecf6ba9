import {z} from 'zod/v3';
import {createRecordSlice} from '../../../shared/lib/recordSlice';

export const COMMITMENT_DELAYS_HOURS = [24, 168, 720] as const;

export const commitmentDelaySchema = z.union([
  z.literal(24),
  z.literal(168),
  z.literal(720),
]);

export const settingsSchema = z.object({
  commitmentDelayHours: commitmentDelaySchema,
  difficulty: z.enum(['easy', 'normal']),
  onboardingDone: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type CommitmentDelayHours = Settings['commitmentDelayHours'];
export type Difficulty = Settings['difficulty'];

export const settingsSlice = createRecordSlice<Settings, 'settings'>(
  'settings',
  {
    commitmentDelayHours: 24,
    difficulty: 'normal',
    onboardingDone: false,
  },
);
