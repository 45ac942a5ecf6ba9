import type {ReactElement} from 'react';
import {formatCountdown} from '../../../shared/lib/time';
import {FixedWidthDigits} from '../../../shared/ui';
import {useNow} from '../../Time/ui';
import type {Lock} from '../model/lock';

export function LockCountdown({lock}: {lock: Lock}): ReactElement {
  const nowAt = useNow();
  return (
    <FixedWidthDigits
      variant="displayLarge"
      text={formatCountdown(lock.endsAt - nowAt)}
    />
  );
}
