import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Permission} from '../../../entities/Permission';
import {
  DisabledSwitchHelp,
  SettingsFailureDialog,
  usePermissionSettings,
} from '../../../features/Permissions';
import {useAppSelector} from '../../../shared/hooks';
import {Button, Footnote, spacing} from '../../../shared/ui';
import {IllustratedPage} from '../../../shared/ui/art';
import {StepIndicator} from './StepIndicator';

interface PermissionStepProps {
  stepNumber: number;
  permission: Permission;
  figure: ReactNode;
  onContinue: () => void;
  children: ReactNode;
}

export function PermissionStep({
  stepNumber,
  permission,
  figure,
  onContinue,
  children,
}: PermissionStepProps): ReactElement {
  const {t} = useTranslation();
  const isGranted = useAppSelector(state => state.permissions[permission]);
  const settings = usePermissionSettings();
  const openSettings = (): void => settings.openSettings(permission);

  const footer = isGranted ? (
    <>
      <Button label={t('onboarding.continue')} onPress={onContinue} />
      <Footnote text={t(`onboarding.${permission}.footnote`)} />
    </>
  ) : (
    <>
      <Button
        label={t('permissions.openSettings')}
        icon="open-in-new"
        onPress={openSettings}
      />
      <Button
        label={t('onboarding.skip')}
        variant="text"
        onPress={onContinue}
      />
    </>
  );

  return (
    <IllustratedPage
      headerContent={<StepIndicator stepNumber={stepNumber} />}
      figure={figure}
      title={t(`onboarding.${permission}.title`)}
      message={t(`onboarding.${permission}.message`)}
      footer={footer}>
      <View style={styles.details}>
        {children}
        {!isGranted && <DisabledSwitchHelp onOpenSettings={openSettings} />}
      </View>
      <SettingsFailureDialog settings={settings} />
    </IllustratedPage>
  );
}

const styles = StyleSheet.create({details: {gap: spacing.sm}});
