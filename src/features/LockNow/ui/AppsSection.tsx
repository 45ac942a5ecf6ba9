import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {
  AppIcon,
  CheckboxMark,
  createStyleHook,
  Icon,
  MIN_TOUCH_TARGET,
  SectionHeader,
  Text,
  Touchable,
  useLayout,
} from '../../../shared/ui';

const ICON_SIZE = 56;
/** More tiles than this would push the durations out of view. */
const MAX_COLLAPSED_TILE_COUNT = 8;

interface AppsSectionProps {
  apps: readonly WatchedApp[];
  selectedIds: readonly string[];
  onToggle: (appId: string) => void;
  onToggleAll: () => void;
}

export function AppsSection({
  apps,
  selectedIds,
  onToggle,
  onToggleAll,
}: AppsSectionProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isLargeText} = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleApps =
    isExpanded || apps.length <= MAX_COLLAPSED_TILE_COUNT
      ? apps
      : apps.slice(0, MAX_COLLAPSED_TILE_COUNT - 1);
  const hiddenAppCount = apps.length - visibleApps.length;
  const counts = {selected: selectedIds.length, total: apps.length};
  const isAllSelected = counts.selected === counts.total;
  const tileStyle = [styles.tile, isLargeText && styles.wideTile];

  const selectAllCheckbox = (
    <Touchable
      role="checkbox"
      aria-checked={isAllSelected}
      aria-label={t('lockNow.selectAllLabel', counts)}
      onPress={onToggleAll}
      style={styles.selectAll}>
      <Text color="onSurfaceVariant">
        {isAllSelected
          ? t('lockNow.allSelected', counts)
          : t('lockNow.someSelected', counts)}
      </Text>
      <CheckboxMark isChecked={isAllSelected} />
    </Touchable>
  );

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('lockNow.apps')}
        variant="labelLarge"
        trailing={apps.length > 1 && selectAllCheckbox}
        style={styles.header}
      />
      <View style={styles.grid}>
        {visibleApps.map(app => {
          const isSelected = selectedIds.includes(app.id);
          return (
            <Touchable
              key={app.id}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => onToggle(app.id)}
              style={tileStyle}>
              <View>
                <View style={!isSelected && styles.dimmed}>
                  <AppIcon
                    uri={app.iconUri}
                    label={app.label}
                    size={ICON_SIZE}
                  />
                </View>
                <View style={styles.badge}>
                  <Icon
                    name={isSelected ? 'check-circle' : 'circle-outline'}
                    color={isSelected ? 'primary' : 'outline'}
                  />
                </View>
              </View>
              <Text numberOfLines={1} style={styles.label}>
                {app.label}
              </Text>
            </Touchable>
          );
        })}
        {hiddenAppCount > 0 && (
          <Touchable onPress={() => setIsExpanded(true)} style={tileStyle}>
            <View style={styles.moreCircle}>
              <Text variant="titleMedium" allowFontScaling={false}>
                {t('lockNow.moreCount', {count: hiddenAppCount})}
              </Text>
            </View>
            <Text color="primary" align="center">
              {t('lockNow.showAll')}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  // Takes back the height that the checkbox's touch target adds above the heading.
  section: {marginTop: -14},
  header: {minHeight: MIN_TOUCH_TARGET},
  selectAll: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
  },
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs},
  tile: {
    width: '25%',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
  },
  wideTile: {width: '50%'},
  dimmed: {opacity: 0.4},
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  label: {maxWidth: '100%'},
  moreCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
}));
