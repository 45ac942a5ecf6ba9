import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {acknowledgeUnreadableData} from '../../../features/Preferences';
import {useAppDispatch, useAppSelector} from '../../../shared/hooks';
import {
  Button,
  Callout,
  SectionHeader,
  StatusChip,
  spacing,
} from '../../../shared/ui';
import {HEADER_HEIGHTS, IllustratedPage, Knight} from '../../../shared/ui/art';
import {classifyUnreadableKeys} from '../lib/dataCategories';

export function UnreadableDataReport(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {lost, kept} = classifyUnreadableKeys(
    useAppSelector(state => state.unreadableKeys),
  );

  return (
    <IllustratedPage
      figure={<Knight pose="rest" />}
      maxHeaderHeight={HEADER_HEIGHTS.default}
      title={t('startup.unreadable.title')}
      message={t('startup.unreadable.message')}
      footer={
        <Button
          label={t('startup.unreadable.continue')}
          onPress={() => dispatch(acknowledgeUnreadableData())}
        />
      }>
      <View
        role="group"
        aria-label={t('startup.unreadable.lost')}
        style={styles.section}>
        <SectionHeader title={t('startup.unreadable.lost')} />
        {lost.map(category => (
          <Callout
            key={category}
            tone="error"
            icon="file-alert-outline"
            title={t(`startup.unreadable.categories.${category}.name`)}
            lines={[t(`startup.unreadable.categories.${category}.advice`)]}
          />
        ))}
      </View>
      {kept.length > 0 && (
        <View
          role="group"
          aria-label={t('startup.unreadable.kept')}
          style={styles.section}>
          <SectionHeader title={t('startup.unreadable.kept')} />
          <View style={styles.chips}>
            {kept.map(category => (
              <StatusChip
                key={category}
                tone="success"
                icon="check-circle"
                label={t(`startup.unreadable.categories.${category}.name`)}
              />
            ))}
          </View>
        </View>
      )}
    </IllustratedPage>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
