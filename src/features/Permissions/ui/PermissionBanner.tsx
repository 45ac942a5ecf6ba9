import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppSelector} from '../../../shared/hooks';
import {
  createStyleHook,
  Icon,
  InlineButton,
  Text,
  useLayout,
} from '../../../shared/ui';
import {usePermissionSettings} from '../hooks/usePermissionSettings';
import {DisabledSwitchHelp} from './DisabledSwitchHelp';
import {SettingsFailureDialog} from './SettingsFailureDialog';

/** Renders nothing while both permissions are granted. */
export function PermissionBanner(): ReactElement | null {
  const hasUsage = useAppSelector(state => state.permissions.usage);
  const hasOverlay = useAppSelector(state => state.permissions.overlay);
  return hasUsage && hasOverlay ? null : (
    <MissingPermissionCard hasUsage={hasUsage} hasOverlay={hasOverlay} />
  );
}

function MissingPermissionCard({
  hasUsage,
  hasOverlay,
}: {
  hasUsage: boolean;
  hasOverlay: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isNarrow, isLargeText} = useLayout();
  const settings = usePermissionSettings();
  const nextPermission = hasUsage ? 'overlay' : 'usage';
  const messageKey = hasUsage || hasOverlay ? nextPermission : 'both';
  const openSettings = (): void => settings.openSettings(nextPermission);
  const isStacked = isNarrow || isLargeText;

  return (
    <View style={styles.card}>
      <View style={isStacked ? styles.column : styles.row}>
        <View
          accessible
          role="alert"
          style={[styles.row, !isStacked && styles.fill]}>
          <Icon name="shield-off-outline" color="onErrorContainer" />
          <View style={styles.fill}>
            <Text variant="titleSmall" color="onErrorContainer">
              {t('permissions.banner.title')}
            </Text>
            <Text color="onErrorContainer">
              {t(`permissions.banner.${messageKey}`)}
            </Text>
          </View>
        </View>
        <InlineButton
          label={t('permissions.grant')}
          variant="danger"
          onPress={openSettings}
        />
      </View>
      {settings.openedPermission === nextPermission && (
        <View style={styles.help}>
          <DisabledSwitchHelp
            variant="neutralText"
            onOpenSettings={openSettings}
          />
        </View>
      )}
      <SettingsFailureDialog settings={settings} />
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  card: {
    padding: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.errorContainer,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  column: {gap: spacing.md},
  fill: {flex: 1},
  help: {marginTop: spacing.xs, marginBottom: -spacing.sm},
}));
