import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog, NumberedList} from '../../../shared/ui';
import type {PermissionSettings} from '../hooks/usePermissionSettings';

/** Says how to find the switch by hand, after its settings screen failed to open. */
export function SettingsFailureDialog({
  settings: {failedPermission, clearFailure},
}: {
  settings: PermissionSettings;
}): ReactElement | null {
  const {t} = useTranslation();
  if (!failedPermission) {
    return null;
  }
  return (
    <Dialog
      icon="cog-outline"
      title={t('permissions.noSettingsScreen.title')}
      message={t('permissions.noSettingsScreen.message')}
      onDismiss={clearFailure}
      actions={
        <Button
          label={t('common.close')}
          variant="text"
          onPress={clearFailure}
        />
      }>
      <NumberedList
        items={[
          t('permissions.noSettingsScreen.openSettingsApp'),
          t(`permissions.noSettingsScreen.${failedPermission}`),
          t('permissions.noSettingsScreen.enableSwitch'),
        ]}
      />
    </Dialog>
  );
}
