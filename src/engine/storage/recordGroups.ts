import {z} from 'zod/v3';
import {dayUsageSchema, EMPTY_DAY} from '../../entities/DailyUsage';
import {inventorySchema} from '../../entities/KeepItem';
import {locksSchema} from '../../entities/Lock';
import {pendingChangesSchema} from '../../entities/PendingChange';
import {noticeSchema} from '../../entities/Permission';
import {askedRiddleIdsSchema, questAttemptsSchema} from '../../entities/Quest';
import {rulesSchema} from '../../entities/Rule';
import {settingsSchema} from '../../entities/Settings';
import {closedSittingsSchema, sittingsSchema} from '../../entities/Sitting';
import {unreadableKeysSchema} from '../../entities/StorageStatus';
import {checkpointSchema} from '../../entities/Time';
import {walletSchema} from '../../entities/Wallet';
import {watchedAppsSchema} from '../../entities/WatchedApp';
import {INITIAL_STATE, type EngineState} from '../engineState';

const FORMAT_VERSION = 1;
const USAGE_KEY_PREFIX = 'dailyUsage/';

/** Each of these slices is one record group, stored under its own name. */
const SLICE_SCHEMAS = {
  askedRiddleIds: askedRiddleIdsSchema,
  checkpoint: checkpointSchema,
  closedSittings: closedSittingsSchema,
  inventory: inventorySchema,
  locks: locksSchema,
  notice: noticeSchema,
  pendingChanges: pendingChangesSchema,
  questAttempts: questAttemptsSchema,
  rules: rulesSchema,
  settings: settingsSchema,
  sittings: sittingsSchema,
  unreadableKeys: unreadableKeysSchema,
  wallet: walletSchema,
  watchedApps: watchedAppsSchema,
} satisfies {
  [Name in keyof EngineState]?: z.ZodType<
    EngineState[Name],
    z.ZodTypeDef,
    unknown
  >;
};

type StoredSliceName = keyof typeof SLICE_SCHEMAS;

export const STORED_SLICE_NAMES = Object.keys(
  SLICE_SCHEMAS,
) as StoredSliceName[];

/** Values by storage key. */
export type RecordGroups = Map<string, unknown>;

export type ParsedGroup =
  | {status: 'valid'; value: unknown}
  /** `value` holds the valid part of the group, or is undefined. */
  | {status: 'unreadable'; value: unknown}
  | {status: 'newerVersion'};

const envelopeSchema = z.object({
  version: z.number().int().min(1),
  data: z.unknown(),
});

export function isUsageKey(key: string): boolean {
  return key.startsWith(USAGE_KEY_PREFIX);
}

export function isGroupKey(key: string): boolean {
  return key in SLICE_SCHEMAS || isUsageKey(key);
}

export function serializeGroup(value: unknown): string {
  return JSON.stringify({version: FORMAT_VERSION, data: value});
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Keeps the records or fields of `data` that are valid by themselves, on top of `defaultValue`. */
function salvageGroup(
  schema: z.ZodType,
  defaultValue: object,
  data: object,
): unknown {
  if (Array.isArray(defaultValue)) {
    return Object.values(data).flatMap(
      item => schema.safeParse([item]).data ?? [],
    );
  }
  return Object.entries(data).reduce(
    (value, [name, field]) =>
      schema.safeParse({...value, [name]: field}).data ?? value,
    defaultValue,
  );
}

export function parseGroup(key: string, text: string): ParsedGroup {
  const envelope = parseEnvelope(text);
  if (!envelope) {
    return {status: 'unreadable', value: undefined};
  }
  if (envelope.version > FORMAT_VERSION) {
    return {status: 'newerVersion'};
  }
  const {data} = envelope;
  const name = key as StoredSliceName;
  const isUsage = isUsageKey(key);
  const schema = isUsage ? dayUsageSchema : SLICE_SCHEMAS[name];
  const result = schema.safeParse(data);
  if (result.success) {
    return {status: 'valid', value: result.data};
  }
  // The fields of a checkpoint mean nothing apart.
  const canSalvage = typeof data === 'object' && data && key !== 'checkpoint';
  const defaultValue = isUsage ? EMPTY_DAY : INITIAL_STATE[name];
  return {
    status: 'unreadable',
    value: canSalvage ? salvageGroup(schema, defaultValue, data) : undefined,
  };
}

export function splitIntoGroups(state: EngineState): RecordGroups {
  return new Map<string, unknown>([
    ...STORED_SLICE_NAMES.map(name => [name, state[name]] as const),
    ...Object.entries(state.dailyUsage).map(
      ([date, day]) => [USAGE_KEY_PREFIX + date, day] as const,
    ),
  ]);
}

/** Builds a state from values from `parseGroup`. A missing group keeps its default. */
export function joinGroups(groups: RecordGroups): EngineState {
  const slices: Record<string, unknown> = {};
  const dailyUsage: Record<string, unknown> = {};
  for (const [key, value] of groups) {
    if (isUsageKey(key)) {
      dailyUsage[key.slice(USAGE_KEY_PREFIX.length)] = value;
    } else {
      slices[key] = value;
    }
  }
  return {...INITIAL_STATE, ...slices, dailyUsage} as EngineState;
}
