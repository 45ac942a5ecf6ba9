import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  ConfirmDialog,
  NumberedList,
  spacing,
  type ButtonVariant,
} from '../../../shared/ui';

interface DisabledSwitchHelpProps {
  variant?: ButtonVariant;
  onOpenSettings: () => void;
}

/** From Android 15, both permissions are restricted settings for a sideloaded app. */
export function DisabledSwitchHelp({
  variant = 'text',
  onOpenSettings,
}: DisabledSwitchHelpProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(): void {
    setIsOpen(false);
    onOpenSettings();
  }

  return (
    <>
      <Button
        label={t('permissions.disabledSwitch.title')}
        icon="help-circle-outline"
        variant={variant}
        size="compact"
        onPress={() => setIsOpen(true)}
        style={styles.link}
      />
      {isOpen && (
        <ConfirmDialog
          icon="toggle-switch-off-outline"
          title={t('permissions.disabledSwitch.title')}
          message={t('permissions.disabledSwitch.message')}
          confirmLabel={t('permissions.openSettings')}
          cancelLabel={t('common.close')}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}>
          <NumberedList
            items={[
              t('permissions.disabledSwitch.tapSwitch'),
              t('permissions.disabledSwitch.openAppInfo'),
              t('permissions.disabledSwitch.allowRestricted'),
              t('permissions.disabledSwitch.enableSwitch'),
            ]}
          />
        </ConfirmDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the button's padding, which aligns its icon with the text above.
  link: {alignSelf: 'flex-start', marginLeft: -spacing.md},
});
