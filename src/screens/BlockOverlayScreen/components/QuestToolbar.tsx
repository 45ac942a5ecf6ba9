import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {refuseQuest} from '../../../features/Quest';
import {useAppDispatch} from '../../../shared/hooks';
import {HeaderChip, spacing} from '../../../shared/ui';
import {AppChip} from './AppChip';

export function QuestToolbar({app}: {app: WatchedApp}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.toolbar}>
      <AppChip app={app} />
      <HeaderChip
        label={t('overlay.actions.refuse')}
        accessibilityHint={t('overlay.actions.refuseCaption')}
        onPress={() => dispatch(refuseQuest())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
