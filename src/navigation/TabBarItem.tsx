import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {
  Icon,
  MIN_TOUCH_TARGET,
  Text,
  Touchable,
  createStyleHook,
  motion,
  useLayout,
  type IconName,
} from '../shared/ui';

/** The largest scale at which the longest title fits a quarter of a 320 dp screen. */
const MAX_TITLE_FONT_SCALE = 1.5;
const MAX_BADGE_FONT_SCALE = 1.2;

interface TabBarItemProps {
  title: string;
  icon: IconName;
  isSelected: boolean;
  /** Shown as a badge when above 0. */
  pendingChangeCount: number;
  onPress: () => void;
}

export function TabBarItem({
  title,
  icon,
  isSelected,
  pendingChangeCount,
  onPress,
}: TabBarItemProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isWide} = useLayout();
  const hasBadge = pendingChangeCount > 0;
  const timing = {duration: motion.durationMs.medium};
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, timing),
    transform: [{scaleX: withTiming(isSelected ? 1 : 0.5, timing)}],
  }));

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        hasBadge
          ? t('tabs.withPendingChanges', {title, count: pendingChangeCount})
          : title
      }
      onPress={onPress}
      style={[styles.item, isWide && styles.wideItem]}>
      <View style={[styles.iconFrame, isWide && styles.wideIconFrame]}>
        <Animated.View style={[styles.indicator, indicatorStyle]} />
        <Icon
          name={icon}
          color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
        />
        {hasBadge && (
          <View style={[styles.badge, isWide && styles.wideBadge]}>
            <Text
              variant="labelMedium"
              color="onPrimary"
              maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}>
              {pendingChangeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="labelMedium"
        color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  item: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 64,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
  },
  wideItem: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingBottom: spacing.sm,
  },
  iconFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 32,
  },
  wideIconFrame: {width: 52},
  indicator: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
  // The border, in the bar's colour, separates the 18 dp badge from the icon.
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  wideBadge: {right: -spacing.xs},
}));
