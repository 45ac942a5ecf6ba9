import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {InlineButton, ListRow, StatusChip} from '../../../shared/ui';
import {useNoticePermission} from '../hooks/useNoticePermission';

/** Renders nothing before Android 13, where notifications need no permission. */
export function NoticePermissionRow(): ReactElement | null {
  const {t} = useTranslation();
  const {permission, requestPermission} = useNoticePermission();
  if (permission === null || permission === 'notRequired') {
    return null;
  }
  const isGranted = permission === 'granted';
  return (
    <ListRow
      hasDivider
      accessible={isGranted}
      icon="bell-outline"
      title={t('permissions.notice.title')}
      description={isGranted ? undefined : t('permissions.notice.description')}
      trailing={
        isGranted ? (
          <StatusChip
            label={t('permissions.notice.allowed')}
            tone="success"
            icon="check-circle"
          />
        ) : (
          <InlineButton
            label={t('permissions.notice.allow')}
            variant="tonal"
            onPress={requestPermission}
          />
        )
      }
    />
  );
}
