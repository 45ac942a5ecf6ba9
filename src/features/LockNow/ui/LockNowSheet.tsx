import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectHasAllPermissions} from '../../../entities/Permission';
import {useAppSelector} from '../../../shared/hooks';
import {Callout, Sheet, spacing, useLayout} from '../../../shared/ui';
import {useLockNowForm} from '../hooks/useLockNowForm';
import {AppsSection} from './AppsSection';
import {DurationSection} from './DurationSection';
import {LockNowFooter} from './LockNowFooter';

export function LockNowSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const {isLandscape, isLargeText} = useLayout();
  const form = useLockNowForm(onClose);
  const hasAllPermissions = useAppSelector(selectHasAllPermissions);

  return (
    <Sheet
      title={t('lockNow.title')}
      subtitle={isLandscape || isLargeText ? undefined : t('lockNow.subtitle')}
      onDismiss={onClose}
      footer={
        <LockNowFooter
          appCount={form.selectedIds.length}
          duration={form.duration}
          canSubmit={form.canSubmit}
          onSubmit={form.submitForm}
        />
      }>
      {!hasAllPermissions && (
        <Callout
          tone="error"
          icon="shield-off-outline"
          title={t('lockNow.blockingStopped.title')}
          lines={[t('lockNow.blockingStopped.message')]}
        />
      )}
      <View style={[styles.sections, isLandscape && styles.columns]}>
        <View style={isLandscape && styles.column}>
          <AppsSection
            apps={form.apps}
            selectedIds={form.selectedIds}
            onToggle={form.toggleApp}
            onToggleAll={form.toggleAllApps}
          />
        </View>
        <View style={isLandscape && styles.column}>
          <DurationSection
            appIds={form.selectedIds}
            duration={form.duration}
            onChange={form.setDuration}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sections: {gap: spacing.lg},
  columns: {flexDirection: 'row'},
  column: {flex: 1},
});
