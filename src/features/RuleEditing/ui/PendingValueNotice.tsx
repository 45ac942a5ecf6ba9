import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectPendingLoosening} from '../../../entities/PendingChange';
import type {Loosening} from '../../../entities/Rule';
import {formatLoosening} from '../../../entities/Rule/ui';
import {useTimeFormat} from '../../../entities/Time/ui';
import {useAppSelector} from '../../../shared/hooks';
import {Callout} from '../../../shared/ui';

interface PendingValueNoticeProps {
  appId: string;
  field: Loosening['field'];
}

export function PendingValueNotice({
  appId,
  field,
}: PendingValueNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const {formatDateTime, is24HourFormat} = useTimeFormat();
  const change = useAppSelector(state =>
    selectPendingLoosening(state, appId, field),
  );
  if (!change) {
    return null;
  }
  return (
    <Callout
      tone="reward"
      icon="timer-sand"
      title={t('rules.editor.pendingValue', {
        value: formatLoosening(change.payload, is24HourFormat),
      })}
      lines={[
        t('rules.editor.pendingUntil', {
          time: formatDateTime(change.effectiveAt),
        }),
      ]}
    />
  );
}
