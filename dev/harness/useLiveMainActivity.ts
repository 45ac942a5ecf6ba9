import {useState} from 'react';
import type {DeviceState} from '../device';
import {getVisibleActivity} from './visibleActivity';

/** Android creates the main activity when it is first opened, and it lives as long as the process. */
export function useLiveMainActivity(state: DeviceState): boolean {
  const [ownerProcessId, setOwnerProcessId] = useState<number | null>(null);
  if (
    getVisibleActivity(state) === 'main' &&
    ownerProcessId !== state.processId
  ) {
    setOwnerProcessId(state.processId);
  }
  return state.processId !== null && ownerProcessId === state.processId;
}
