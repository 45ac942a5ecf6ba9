import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatCommitmentDelay} from '../../../entities/Settings/ui';
import {useAppSelector} from '../../../shared/hooks';
import {Icon, InlineButton, spacing, Text} from '../../../shared/ui';

interface PickerListHeaderProps {
  order: 'usage' | 'name';
  onSortByUsage: (() => void) | null;
}

export function PickerListHeader({
  order,
  onSortByUsage,
}: PickerListHeaderProps): ReactElement {
  const {t} = useTranslation();
  const delayHours = useAppSelector(
    state => state.settings.commitmentDelayHours,
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Icon name="timer-sand" size={16} />
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.text}>
          {t('appPicker.delayNotice', {
            delay: formatCommitmentDelay(delayHours),
          })}
        </Text>
      </View>
      <View style={[styles.row, styles.orderRow]}>
        <Text variant="labelLarge" color="onSurfaceVariant" style={styles.text}>
          {t(`appPicker.order.${order}`)}
        </Text>
        {order === 'name' && (
          // Laid out while hidden, so that the rows stay in position when it appears.
          <View
            aria-hidden={!onSortByUsage}
            style={!onSortByUsage && styles.hidden}>
            <InlineButton
              label={t('appPicker.sortByUsage')}
              variant="text"
              disabled={!onSortByUsage}
              onPress={() => onSortByUsage?.()}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  orderRow: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: 40,
  },
  text: {flexShrink: 1},
  hidden: {opacity: 0},
});
