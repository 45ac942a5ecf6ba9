import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DelaySelector} from '../../features/Commitment';
import {PermissionBanner} from '../../features/Permissions';
import {SectionHeader, Text, spacing} from '../../shared/ui';
import {IllustratedScreen, ScrollArt} from '../../shared/ui/art';
import {PendingChangeList} from './components/PendingChangeList';

export function CommitmentScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <IllustratedScreen
      title={t('tabs.commitment')}
      headerContent={<Text variant="bodyLarge">{t('commitment.summary')}</Text>}
      figure={<ScrollArt />}>
      <PermissionBanner />
      <SectionHeader title={t('commitment.delay')} style={styles.delayHeader} />
      <DelaySelector />
      <PendingChangeList />
    </IllustratedScreen>
  );
}

const styles = StyleSheet.create({delayHeader: {marginTop: spacing.sm}});
