import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectWatchedApps} from '../../../entities/WatchedApp';
import {useAppSelector} from '../../../shared/hooks';
import {
  Icon,
  Text,
  spacing,
  type ColorToken,
  type IconName,
} from '../../../shared/ui';
import type {BlockingStatus} from '../hooks/useBlockingStatus';

const STATUS_ICONS: Record<
  BlockingStatus,
  {name: IconName; color: ColorToken}
> = {
  running: {name: 'shield-check', color: 'onSuccessContainer'},
  missingPermission: {name: 'shield-off', color: 'onErrorContainer'},
  noApps: {name: 'shield-outline', color: 'onSurface'},
  serviceStopped: {name: 'shield-alert', color: 'onErrorContainer'},
};

export function StatusSummary({
  status,
}: {
  status: BlockingStatus;
}): ReactElement {
  const {t} = useTranslation();
  const appCount = useAppSelector(state => selectWatchedApps(state).length);
  return (
    <View accessible aria-live="polite">
      <View style={styles.row}>
        <Icon {...STATUS_ICONS[status]} size={20} />
        <Text variant="titleSmall" style={styles.title}>
          {t(`settings.status.${status}`)}
        </Text>
      </View>
      <Text variant="bodyLarge">
        {status === 'running'
          ? t('settings.status.appCount', {count: appCount})
          : t(`settings.status.${status}Detail`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  title: {flexShrink: 1},
});
