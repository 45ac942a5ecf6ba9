import {z} from 'zod/v3';
import {createRecordSlice} from '../../../shared/lib/recordSlice';

/** `readFailed` is retried at each trigger. `newerVersion` stops the engine, so nothing is overwritten. */
export type LoadStatus = 'loading' | 'ready' | 'readFailed' | 'newerVersion';

export const loadStatusSlice = createRecordSlice<LoadStatus, 'loadStatus'>(
  'loadStatus',
  'loading',
);

/** The storage keys that were copied aside as unreadable, until the user has seen the report. */
export const unreadableKeysSchema = z.array(z.string());

export const unreadableKeysSlice = createRecordSlice<
  string[],
  'unreadableKeys'
>('unreadableKeys', []);
