import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ChangePreview,
  useRuleEditSave,
} from '../../../entities/PendingChange/ui';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {formatAppNames} from '../../../entities/WatchedApp/ui';
import {useAppDispatch} from '../../../shared/hooks';
import {Button, spacing} from '../../../shared/ui';
import {applyPreset, createPresetEdits, type PresetId} from '../model';

interface PresetConfirmationProps {
  presetId: PresetId;
  apps: WatchedApp[];
  onSaved: () => void;
}

export function PresetConfirmation({
  presetId,
  apps,
  onSaved,
}: PresetConfirmationProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const appIds = apps.map(app => app.id);
  const edits = createPresetEdits(presetId, appIds);
  const presetName = t(`quickStart.presets.${presetId}.name`);
  const names = {
    preset: presetName,
    apps: formatAppNames(apps.map(app => app.label)),
  };
  const {isSaving, saveEdits} = useRuleEditSave({
    edits,
    writeEdits: () => dispatch(applyPreset(presetId, appIds)),
    savedMessage: t('quickStart.applied', names),
    onSaved,
  });

  return (
    <View style={styles.column}>
      <ChangePreview
        edits={edits}
        isSaving={isSaving}
        summary={t('quickStart.summary', names)}
      />
      <Button
        label={t('quickStart.usePreset', {preset: presetName})}
        onPress={saveEdits}
      />
    </View>
  );
}

const styles = StyleSheet.create({column: {gap: spacing.sm}});
