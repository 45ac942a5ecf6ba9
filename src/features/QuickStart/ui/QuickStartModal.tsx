import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectWatchedApps} from '../../../entities/WatchedApp';
import {useAppSelector} from '../../../shared/hooks';
import {Button, FullScreenModal, spacing, Text} from '../../../shared/ui';
import {IllustratedScreen, Knight} from '../../../shared/ui/art';
import {PRESET_IDS, type PresetId} from '../model';
import {AddedAppIcons} from './AddedAppIcons';
import {PresetCard} from './PresetCard';
import {PresetConfirmation} from './PresetConfirmation';

/** Lower than the default, so that the three presets and the preview fit one screen. */
const HEADER_HEIGHT = 212;

interface QuickStartModalProps {
  /** The apps that were just added. */
  appIds: readonly string[];
  /** Called after a preset is saved, and on Android Back. */
  onClose: () => void;
  onSetLimitsManually: () => void;
}

export function QuickStartModal({
  appIds,
  onClose,
  onSetLimitsManually,
}: QuickStartModalProps): ReactElement {
  const {t} = useTranslation();
  const watchedApps = useAppSelector(selectWatchedApps);
  const apps = watchedApps.filter(app => appIds.includes(app.id));
  const [selectedId, setSelectedId] = useState<PresetId | null>(null);

  const footer = (
    <>
      {selectedId ? (
        <PresetConfirmation
          presetId={selectedId}
          apps={apps}
          onSaved={onClose}
        />
      ) : (
        <Button label={t('quickStart.noPreset')} disabled onPress={onClose} />
      )}
      <Button
        label={t('quickStart.setLimitsManually')}
        variant="text"
        onPress={onSetLimitsManually}
      />
    </>
  );

  return (
    <FullScreenModal
      label={t('quickStart.title')}
      onDismiss={onClose}
      isScrollable={false}>
      <IllustratedScreen
        title={t('quickStart.title')}
        headerHeight={HEADER_HEIGHT}
        headerContent={
          <Text variant="bodyLarge">
            {t('quickStart.subtitle', {count: apps.length})}
          </Text>
        }
        headerActions={<AddedAppIcons apps={apps} />}
        figure={<Knight pose="quest" />}
        footer={footer}>
        <View
          role="radiogroup"
          aria-label={t('quickStart.presetsLabel')}
          style={styles.presets}>
          {PRESET_IDS.map(presetId => (
            <PresetCard
              key={presetId}
              presetId={presetId}
              isSelected={presetId === selectedId}
              onPress={() => setSelectedId(presetId)}
            />
          ))}
        </View>
      </IllustratedScreen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({presets: {gap: spacing.sm}});
