import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../../shared/hooks';
import {Callout, ConfirmDialog, NumberedList} from '../../../shared/ui';

/** Stays open behind Android's settings, so the steps are there on return. */
export function BatteryGuidanceDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {scheduler} = useDevice();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  return (
    <ConfirmDialog
      icon="battery-heart-variant"
      title={t('settings.battery.title')}
      message={t('settings.battery.message')}
      confirmLabel={t('permissions.openSettings')}
      cancelLabel={t('common.close')}
      onConfirm={() =>
        scheduler.openBatterySettings().catch(() => setHasOpenFailed(true))
      }
      onDismiss={onClose}>
      {hasOpenFailed && (
        <Callout
          role="alert"
          tone="error"
          icon="alert-circle-outline"
          title={t('permissions.noSettingsScreen.title')}
          lines={[t('settings.battery.manualPath')]}
        />
      )}
      <NumberedList
        items={[
          t('settings.battery.findApp'),
          t('settings.battery.allowBackground'),
          t('settings.battery.allowAutostart'),
        ]}
      />
    </ConfirmDialog>
  );
}
