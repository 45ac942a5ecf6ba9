import {z} from 'zod/v3';
import {createRecordSlice} from '../../../shared/lib/recordSlice';
import {
  MINUTE_MS,
  type ElapsedTime,
  type Interval,
} from '../../../shared/lib/time';
import {questSchema} from '../../Quest';

export const SITTING_TIMEOUT_MS = 10 * MINUTE_MS;
export const EXTENSION_MS = 5 * MINUTE_MS;

const blockReasonSchema = z.enum(['sitting', 'daily', 'curfew']);

const blockSchema = z.object({
  /** The reason last shown. */
  reason: blockReasonSchema,
  step: z.enum(['limitReached', 'quest', 'durationPicker']),
  /** Null until the user accepts. */
  quest: questSchema.nullable(),
  failedAttemptCount: z.number().int().min(0),
  /** How long the block has been readable on screen, in all. */
  visibleMs: z.number(),
});

const sittingSchema = z.object({
  appId: z.string(),
  startedAt: z.number(),
  /** When the app, or the overlay with this sitting's block, was last on screen. */
  lastForegroundAt: z.number(),
  usedMs: z.number().min(0),
  extensionUsed: z.boolean(),
  /** Set from the tap on "Five more minutes" until the next block. */
  extension: z
    .object({reason: blockReasonSchema, remainingMs: z.number().min(0)})
    .nullable(),
  /** The unanswered block. */
  block: blockSchema.nullable(),
});

export const sittingsSchema = z.record(sittingSchema);
export const closedSittingsSchema = z.array(sittingSchema);

export type BlockReason = z.infer<typeof blockReasonSchema>;
export type Block = z.infer<typeof blockSchema>;
export type Sitting = z.infer<typeof sittingSchema>;

export interface SittingState {
  /** The open sitting of each app, by `appId`. */
  sittings: Record<string, Sitting>;
  closedSittings: Sitting[];
}

export const sittingsSlice = createRecordSlice<
  SittingState['sittings'],
  'sittings'
>('sittings', {});

export const closedSittingsSlice = createRecordSlice<
  Sitting[],
  'closedSittings'
>('closedSittings', []);

export function createSitting(appId: string, startedAt: ElapsedTime): Sitting {
  return {
    appId,
    startedAt,
    lastForegroundAt: startedAt,
    usedMs: 0,
    extensionUsed: false,
    extension: null,
    block: null,
  };
}

export function getSittingCloseAt(sitting: Sitting): ElapsedTime {
  return sitting.lastForegroundAt + SITTING_TIMEOUT_MS;
}

/** A negative `durationMs` takes back use that a late event has disproved. */
export function adjustSittingUse(
  sitting: Sitting,
  durationMs: number,
): Sitting {
  const {extension} = sitting;
  return {
    ...sitting,
    usedMs: Math.max(0, sitting.usedMs + durationMs),
    extension: extension && {
      ...extension,
      remainingMs: Math.min(
        EXTENSION_MS,
        Math.max(0, extension.remainingMs - durationMs),
      ),
    },
  };
}

export function addSittingUse(
  sitting: Sitting,
  {start, end}: Interval,
): Sitting {
  return {
    ...adjustSittingUse(sitting, end - start),
    lastForegroundAt: Math.max(sitting.lastForegroundAt, end),
  };
}
