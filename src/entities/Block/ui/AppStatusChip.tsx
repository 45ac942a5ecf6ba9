import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../shared/hooks';
import {StatusChip} from '../../../shared/ui';
import {selectActiveLock} from '../../Lock';
import {selectAppStatus} from '../model/appStatus';
import {STATUS_APPEARANCES} from './statusAppearance';
import {useLockEndFormat} from './useLockEndFormat';

export function AppStatusChip({appId}: {appId: string}): ReactElement {
  const {t} = useTranslation();
  const formatLockEnd = useLockEndFormat();
  const status = useAppSelector(state => selectAppStatus(state, appId));
  const lock = useAppSelector(state => selectActiveLock(state, appId));
  const label = t(`apps.status.${status}`, {
    end: lock ? formatLockEnd(lock.endsAt) : '',
  });

  return <StatusChip label={label} {...STATUS_APPEARANCES[status]} />;
}
