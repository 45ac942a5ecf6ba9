import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {AppIcon, spacing, Text} from '../../../shared/ui';

const MAX_ICON_COUNT = 3;

export function AddedApps({apps}: {apps: WatchedApp[]}): ReactElement {
  const {t} = useTranslation();
  const hiddenCount = apps.length - MAX_ICON_COUNT;

  return (
    <View style={styles.column}>
      <Text variant="bodyLarge">
        {t('quickStart.subtitle', {count: apps.length})}
      </Text>
      <View aria-hidden style={styles.icons}>
        {apps.slice(0, MAX_ICON_COUNT).map(app => (
          <AppIcon key={app.id} uri={app.iconUri} label={app.label} size={36} />
        ))}
        {hiddenCount > 0 && (
          <Text variant="titleSmall">
            {t('quickStart.hiddenAppCount', {hiddenCount})}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: spacing.md},
  icons: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
