import type {ReactElement} from 'react';
import {SECOND_MS} from '../../../shared/lib/time';
import {ProgressRing} from '../../../shared/ui';
import {useNow} from '../../Time/ui';
import type {Lock} from '../model/lock';

/** In this time the ring of the shortest lock moves by about 5 dp. */
const RING_PERIOD_MS = 5 * SECOND_MS;

interface LockRingProps {
  lock: Lock;
  size: number;
  strokeWidth: number;
}

/** Empties as the lock runs out. */
export function LockRing({lock, ...ringProps}: LockRingProps): ReactElement {
  const nowAt = useNow(RING_PERIOD_MS);
  return (
    <ProgressRing
      {...ringProps}
      progress={(lock.endsAt - nowAt) / (lock.endsAt - lock.startsAt)}
      color="reward"
      trackColor="outlineVariant"
    />
  );
}
