import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  NoticePermissionRow,
  PermissionStatusChip,
  SettingsFailureDialog,
  usePermissionSettings,
} from '../../../features/Permissions';
import {useAppSelector} from '../../../shared/hooks';
import {Card, ListRow} from '../../../shared/ui';
import {BatteryGuidanceDialog} from './BatteryGuidanceDialog';

const PERMISSION_ROWS = [
  {permission: 'usage', icon: 'chart-timeline-variant'},
  {permission: 'overlay', icon: 'layers-outline'},
] as const;

export function PermissionSection(): ReactElement {
  const {t} = useTranslation();
  const permissions = useAppSelector(state => state.permissions);
  const settings = usePermissionSettings();
  const [isGuidanceOpen, setIsGuidanceOpen] = useState(false);

  return (
    <Card padding={0}>
      {PERMISSION_ROWS.map(({permission, icon}, index) => (
        <ListRow
          key={permission}
          accessible
          hasDivider={index > 0}
          icon={icon}
          title={t(`permissions.names.${permission}`)}
          trailing={
            <PermissionStatusChip isGranted={permissions[permission]} />
          }
          onPress={
            permissions[permission]
              ? undefined
              : () => settings.openSettings(permission)
          }
        />
      ))}
      <NoticePermissionRow />
      <ListRow
        hasDivider
        icon="battery-heart-variant"
        title={t('settings.battery.title')}
        onPress={() => setIsGuidanceOpen(true)}
      />
      <SettingsFailureDialog settings={settings} />
      {isGuidanceOpen && (
        <BatteryGuidanceDialog onClose={() => setIsGuidanceOpen(false)} />
      )}
    </Card>
  );
}
