import {createSelector} from '@reduxjs/toolkit';
import {z} from 'zod/v3';
import {createRecordSlice} from '../../../shared/lib/recordSlice';
import {looseningSchema} from '../../Rule';
import {commitmentDelaySchema, type Settings} from '../../Settings';
import type {CurrentTime} from '../../Time';

const changeRequestSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('ruleLoosen'),
    appId: z.string(),
    payload: looseningSchema,
  }),
  z.object({kind: z.literal('unwatch'), appId: z.string()}),
  z.object({
    kind: z.literal('delayShorten'),
    appId: z.null(),
    payload: z.object({delayHours: commitmentDelaySchema}),
  }),
  z.object({kind: z.literal('erase'), appId: z.null()}),
]);

const pendingChangeSchema = changeRequestSchema.and(
  z.object({
    id: z.string(),
    createdAt: z.number(),
    effectiveAt: z.number(),
    state: z.enum(['pending', 'applied', 'cancelled']),
    /** The wait began again because the clock was behind after a reboot. */
    isRestarted: z.boolean(),
  }),
);

export const pendingChangesSchema = z.array(pendingChangeSchema);

export type ChangeRequest = z.infer<typeof changeRequestSchema>;
export type PendingChange = z.infer<typeof pendingChangeSchema>;
export type PendingLoosening = Extract<PendingChange, {kind: 'ruleLoosen'}>;

export interface PendingChangeState {
  pendingChanges: PendingChange[];
  settings: Settings;
  time: CurrentTime;
}

export const pendingChangesSlice = createRecordSlice<
  PendingChange[],
  'pendingChanges'
>('pendingChanges', []);

/** The changes that are still waiting, the oldest first. */
export const selectPendingChanges = createSelector(
  [(state: PendingChangeState) => state.pendingChanges],
  changes => changes.filter(change => change.state === 'pending'),
);

export const selectAppPendingChanges = createSelector(
  [selectPendingChanges, (_state: PendingChangeState, appId: string) => appId],
  (changes, appId) => changes.filter(change => change.appId === appId),
);

/** Finds the waiting unwatch of `appId`, or the waiting shorter delay or erase. */
export function selectPendingChange(
  state: PendingChangeState,
  kind: 'unwatch' | 'delayShorten' | 'erase',
  appId: string | null = null,
): PendingChange | undefined {
  return selectPendingChanges(state).find(
    change => change.kind === kind && change.appId === appId,
  );
}

export function selectPendingLoosening(
  state: PendingChangeState,
  appId: string,
  field: string,
): PendingLoosening | undefined {
  return selectPendingChanges(state).find(
    (change): change is PendingLoosening =>
      change.kind === 'ruleLoosen' &&
      change.appId === appId &&
      change.payload.field === field,
  );
}
