import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatCommitmentDelay} from '../../../entities/Settings/ui';
import {useAppSelector} from '../../../shared/hooks';
import {Button, Icon, spacing, Text} from '../../../shared/ui';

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
        {onSortByUsage && (
          <Button
            label={t('appPicker.sortByUsage')}
            variant="text"
            size="compact"
            onPress={onSortByUsage}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  // As tall as the button, so that the rows stay in position when it appears.
  orderRow: {minHeight: 40},
  text: {flex: 1},
});
