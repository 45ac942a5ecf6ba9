import {z} from 'zod/v3';
import {dayUsageSchema} from '../../entities/DailyUsage';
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
} satisfies {[Name in keyof EngineState]?: z.ZodType<EngineState[Name]>};

type StoredSliceName = keyof typeof SLICE_SCHEMAS;

export const STORED_SLICE_NAMES = Object.keys(
  SLICE_SCHEMAS,
) as StoredSliceName[];

/** Values by storage key. */
export type RecordGroups = Map<string, unknown>;

export type ParsedGroup =
  | {status: 'valid'; value: unknown}
  | {status: 'unreadable'}
  | {status: 'newerVersion'};

const envelopeSchema = z.object({
  version: z.number().int().min(1),
  data: z.unknown(),
});

export function isGroupKey(key: string): boolean {
  return key in SLICE_SCHEMAS || key.startsWith(USAGE_KEY_PREFIX);
}

export function serializeGroup(value: unknown): string {
  return JSON.stringify({version: FORMAT_VERSION, data: value});
}

export function parseGroup(key: string, text: string): ParsedGroup {
  const schema = key.startsWith(USAGE_KEY_PREFIX)
    ? dayUsageSchema
    : SLICE_SCHEMAS[key as StoredSliceName];
  try {
    const {version, data} = envelopeSchema.parse(JSON.parse(text));
    return version > FORMAT_VERSION
      ? {status: 'newerVersion'}
      : {status: 'valid', value: schema.parse(data)};
  } catch {
    return {status: 'unreadable'};
  }
}

export function splitIntoGroups(state: EngineState): RecordGroups {
  return new Map<string, unknown>([
    ...STORED_SLICE_NAMES.map(name => [name, state[name]] as const),
    ...Object.entries(state.dailyUsage).map(
      ([date, day]) => [USAGE_KEY_PREFIX + date, day] as const,
    ),
  ]);
}

/** Builds a state from groups that `parseGroup` found valid. A missing group keeps its default. */
export function joinGroups(groups: RecordGroups): EngineState {
  const slices: Record<string, unknown> = {};
  const dailyUsage: Record<string, unknown> = {};
  for (const [key, value] of groups) {
    if (key.startsWith(USAGE_KEY_PREFIX)) {
      dailyUsage[key.slice(USAGE_KEY_PREFIX.length)] = value;
    } else {
      slices[key] = value;
    }
  }
  return {...INITIAL_STATE, ...slices, dailyUsage} as EngineState;
}
