import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectIsWatched} from '../../../entities/WatchedApp';
import {i18n} from '../../../shared/config/i18n';
import {useAppSelector} from '../../../shared/hooks';
import {formatDuration, MINUTE_MS} from '../../../shared/lib/time';
import {
  AppIcon,
  CheckboxMark,
  createStyleHook,
  Icon,
  Text,
  Touchable,
  useLayout,
} from '../../../shared/ui';
import type {PickerEntry} from '../model/pickerEntries';

interface PickerRowProps {
  entry: PickerEntry;
  isSelected: boolean;
  onToggle: (appId: string) => void;
}

function formatUsage(usedMs: number): string {
  if (usedMs >= MINUTE_MS) {
    return formatDuration(usedMs);
  }
  return i18n.t(usedMs > 0 ? 'appPicker.underOneMinute' : 'appPicker.notUsed');
}

export const PickerRow = memo(function PickerRowContent({
  entry: {app, usedMs},
  isSelected,
  onToggle,
}: PickerRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isLargeText} = useLayout();
  const isWatched = useAppSelector(state =>
    selectIsWatched(state, app.packageName),
  );
  const watchedLabel = isWatched && (
    <Text variant="labelLarge" color="onSurfaceVariant">
      {t('appPicker.alreadyWatched')}
    </Text>
  );

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected || isWatched}
      disabled={isWatched}
      onPress={() => onToggle(app.packageName)}
      style={[styles.row, isSelected && styles.selected]}>
      <AppIcon uri={app.iconUri} label={app.label} />
      <View style={styles.texts}>
        <Text variant="titleSmall" numberOfLines={2}>
          {app.label}
        </Text>
        <View style={styles.details}>
          {usedMs !== null && (
            <Text color="onSurfaceVariant">{formatUsage(usedMs)}</Text>
          )}
          {app.role !== 'other' && !isWatched && (
            <View style={styles.caution}>
              <Icon name="alert-outline" size={16} color="onRewardContainer" />
              <Text color="onRewardContainer" style={styles.cautionText}>
                {t(`appPicker.caution.${app.role}`)}
              </Text>
            </View>
          )}
        </View>
        {isLargeText && watchedLabel}
      </View>
      {!isLargeText && watchedLabel}
      {!isWatched && <CheckboxMark isChecked={isSelected} />}
    </Touchable>
  );
});

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    marginBottom: spacing.xs,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
  },
  selected: {backgroundColor: colors.primaryContainer},
  texts: {flex: 1},
  details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  caution: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  cautionText: {flexShrink: 1},
}));
