import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  formatCurfewHours,
  formatLimit,
  WEEKDAYS,
} from '../../../entities/Rule/ui';
import {formatCommitmentDelay} from '../../../entities/Settings/ui';
import {useTimeFormat} from '../../../entities/Time/ui';
import {useAppSelector} from '../../../shared/hooks';
import {
  Card,
  IconTile,
  RadioMark,
  spacing,
  Text,
  useLayout,
  type IconName,
  type Tone,
} from '../../../shared/ui';
import {PRESETS, type PresetId} from '../model';

const APPEARANCES: Record<PresetId, {icon: IconName; tone: Tone}> = {
  study: {icon: 'book-open-page-variant', tone: 'primary'},
  bedtime: {icon: 'moon-waning-crescent', tone: 'curfew'},
  detox: {icon: 'sprout', tone: 'success'},
};

/** Minimum widths of the four figures, which align them from card to card. */
const ROW_COLUMN_WIDTHS = ['16%', '19%', '40%', '18%'] as const;
const GRID_COLUMN_WIDTHS = ['62%', '38%', '62%', '38%'] as const;

interface PresetCardProps {
  presetId: PresetId;
  isSelected: boolean;
  onPress: () => void;
}

export function PresetCard({
  presetId,
  isSelected,
  onPress,
}: PresetCardProps): ReactElement {
  const {t} = useTranslation();
  const {is24HourFormat} = useTimeFormat();
  const {isNarrow, isLargeText, isWide} = useLayout();
  const isGrid = (isNarrow || isLargeText) && !isWide;
  const columnWidths = isGrid ? GRID_COLUMN_WIDTHS : ROW_COLUMN_WIDTHS;
  const delayHours = useAppSelector(
    state => state.settings.commitmentDelayHours,
  );
  const {sittingLimitMin, dailyCapMin, curfews} = PRESETS[presetId];
  const [curfew] = curfews;
  const figures = [
    {name: 'sittingLimit', value: formatLimit(sittingLimitMin)},
    {name: 'dailyCap', value: formatLimit(dailyCapMin)},
    {
      name: curfew.days.length < WEEKDAYS.length ? 'weekdayCurfew' : 'curfew',
      value: formatCurfewHours(curfew, is24HourFormat),
    },
    {name: 'undoDelay', value: formatCommitmentDelay(delayHours)},
  ] as const;

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}>
      <View style={styles.header}>
        <IconTile {...APPEARANCES[presetId]} />
        <View style={styles.titles}>
          <Text variant="titleMedium">
            {t(`quickStart.presets.${presetId}.name`)}
          </Text>
          <Text color="onSurfaceVariant">
            {t(`quickStart.presets.${presetId}.description`)}
          </Text>
        </View>
        <RadioMark isChecked={isSelected} />
      </View>
      <View style={styles.figures}>
        {figures.map(({name, value}, index) => (
          <View key={name} style={{minWidth: columnWidths[index]}}>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t(`quickStart.figures.${name}`)}
            </Text>
            <Text variant="labelLarge">{value}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
});
