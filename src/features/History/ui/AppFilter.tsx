import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {AppIcon, FilterChip, spacing} from '../../../shared/ui';

interface AppFilterProps {
  apps: readonly WatchedApp[];
  /** Null for all apps. */
  selectedAppId: string | null;
  onSelect: (appId: string | null) => void;
}

export function AppFilter({
  apps,
  selectedAppId,
  onSelect,
}: AppFilterProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      data={apps}
      extraData={selectedAppId}
      windowSize={5}
      ListHeaderComponent={
        <FilterChip
          label={t('history.allApps')}
          isSelected={selectedAppId === null}
          onPress={() => onSelect(null)}
        />
      }
      renderItem={({item: app}) => (
        <FilterChip
          label={app.label}
          leading={<AppIcon uri={app.iconUri} label={app.label} size={24} />}
          isSelected={app.id === selectedAppId}
          onPress={() => onSelect(app.id)}
        />
      )}
    />
  );
}

// The list reaches into the modal's padding, and leaves room for the chips' hit slop.
const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
