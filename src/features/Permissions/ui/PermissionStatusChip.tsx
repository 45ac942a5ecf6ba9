import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../../shared/ui';

export function PermissionStatusChip({
  isGranted,
}: {
  isGranted: boolean;
}): ReactElement {
  const {t} = useTranslation();
  return isGranted ? (
    <StatusChip
      label={t('permissions.granted')}
      tone="success"
      icon="check-circle"
    />
  ) : (
    <StatusChip
      label={t('permissions.missing')}
      tone="error"
      icon="alert-circle"
    />
  );
}
