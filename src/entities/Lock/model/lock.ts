import {weakMapMemoize} from '@reduxjs/toolkit';
import {z} from 'zod/v3';
import {pruneFinished} from '../../../shared/lib/collections';
import {createRecordSlice} from '../../../shared/lib/recordSlice';
import type {CurrentTime} from '../../Time';

const MAX_EXPIRED_LOCK_COUNT = 50;

const lockSchema = z.object({
  appId: z.string(),
  reason: z.enum(['sitting', 'daily', 'curfew', 'manual']),
  chosenBy: z.enum(['user', 'knight']),
  /** What the user did: picked a duration, refused, failed the quest, or left the block. */
  trigger: z.enum(['chosen', 'refused', 'failed', 'left']),
  startsAt: z.number(),
  endsAt: z.number(),
});

export const locksSchema = z.array(lockSchema);

export type Lock = z.infer<typeof lockSchema>;

export interface LockState {
  locks: Lock[];
  time: CurrentTime;
}

export const locksSlice = createRecordSlice<Lock[], 'locks'>('locks', []);

const NO_LOCKS: readonly Lock[] = [];

const groupLocksByApp = weakMapMemoize((locks: readonly Lock[]) => {
  const locksByApp = new Map<string, Lock[]>();
  for (const lock of [...locks].sort((a, b) => b.endsAt - a.endsAt)) {
    locksByApp.set(lock.appId, [...(locksByApp.get(lock.appId) ?? []), lock]);
  }
  return locksByApp;
});

/** The app's running and expired locks, the latest end first. */
export function selectAppLocks(
  state: LockState,
  appId: string,
): readonly Lock[] {
  return groupLocksByApp(state.locks).get(appId) ?? NO_LOCKS;
}

/** The running lock that ends last, or null. */
export function selectActiveLock(state: LockState, appId: string): Lock | null {
  const lock = selectAppLocks(state, appId)[0];
  return lock && lock.endsAt > state.time.nowAt ? lock : null;
}

export function addLock<State extends LockState>(
  state: State,
  lock: Lock,
): State {
  const isExpired = ({endsAt}: Lock): boolean => endsAt <= state.time.nowAt;
  return {
    ...state,
    locks: pruneFinished(
      [...state.locks, lock],
      isExpired,
      MAX_EXPIRED_LOCK_COUNT,
    ),
  };
}
