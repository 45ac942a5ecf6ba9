import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EquippedKnight} from '../../entities/KeepItem/ui';
import {PermissionBanner} from '../../features/Permissions';
import {DifficultySelector} from '../../features/Preferences';
import {Callout} from '../../shared/ui';
import {IllustratedScreen, Knight} from '../../shared/ui/art';
import {AboutSection} from './components/AboutSection';
import {PermissionSection} from './components/PermissionSection';
import {StatusSummary} from './components/StatusSummary';
import {useBlockingStatus} from './hooks/useBlockingStatus';

export function BlockerSettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const status = useBlockingStatus();
  return (
    <IllustratedScreen
      title={t('tabs.settings')}
      headerContent={<StatusSummary status={status} />}
      figure={
        status === 'running' ? <EquippedKnight /> : <Knight pose="rest" />
      }>
      <PermissionBanner />
      {status === 'serviceStopped' && (
        <Callout
          tone="error"
          icon="battery-alert-variant-outline"
          title={t('settings.serviceStopped.title')}
          lines={[t('settings.serviceStopped.message')]}
        />
      )}
      <PermissionSection />
      <DifficultySelector />
      <AboutSection />
    </IllustratedScreen>
  );
}
