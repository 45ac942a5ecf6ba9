import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../shared/hooks';
import {Callout} from '../../../shared/ui';
import {useNow, useTimeFormat} from '../../Time/ui';
import {selectCommitmentDelayMs} from '../model/changeQueue';

/** Says when a change would take effect if it were queued now. */
export function EffectiveTimeCallout({note}: {note?: string}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useTimeFormat();
  const effectiveAt = useNow() + useAppSelector(selectCommitmentDelayMs);
  return (
    <Callout
      tone="reward"
      icon="timer-sand"
      title={t('commitment.pending.takesEffect', {
        dateTime: formatDateTime(effectiveAt),
      })}
      lines={[note ?? t('commitment.pending.cancellable')]}
    />
  );
}
