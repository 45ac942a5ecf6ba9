import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../shared/hooks';
import {StatusChip} from '../../../shared/ui';
import {selectActiveLock} from '../../Lock';
import {useTimeFormat} from '../../Time/ui';
import {selectAppStatus} from '../model/appStatus';
import {STATUS_APPEARANCES} from './statusAppearance';

export function AppStatusChip({appId}: {appId: string}): ReactElement {
  const {t} = useTranslation();
  const {formatEndTime} = useTimeFormat();
  const status = useAppSelector(state => selectAppStatus(state, appId));
  const lock = useAppSelector(state => selectActiveLock(state, appId));
  const label = t(`apps.status.${status}`, {
    end: lock ? formatEndTime(lock.endsAt) : '',
  });

  return <StatusChip label={label} {...STATUS_APPEARANCES[status]} />;
}
