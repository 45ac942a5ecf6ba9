import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {AppIcon, createStyleHook, Text} from '../../../shared/ui';

const MAX_ICON_COUNT = 3;
const ICON_SIZE = 36;

export function AddedAppIcons({apps}: {apps: WatchedApp[]}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const hiddenCount = apps.length - MAX_ICON_COUNT;

  return (
    <View aria-hidden style={styles.icons}>
      {apps.slice(0, MAX_ICON_COUNT).map(app => (
        <AppIcon
          key={app.id}
          uri={app.iconUri}
          label={app.label}
          size={ICON_SIZE}
        />
      ))}
      {hiddenCount > 0 && (
        <View style={styles.counter}>
          <Text variant="labelLarge" allowFontScaling={false}>
            {t('quickStart.hiddenAppCount', {hiddenCount})}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  icons: {flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xl},
  counter: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: ICON_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
