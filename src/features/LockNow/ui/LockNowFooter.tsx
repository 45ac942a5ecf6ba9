import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getLockEndAt, type LockDuration} from '../../../entities/Lock';
import {useNow, useTimeFormat} from '../../../entities/Time/ui';
import {Button, Footnote, spacing, useLayout} from '../../../shared/ui';

interface LockNowFooterProps {
  appCount: number;
  duration: LockDuration;
  canSubmit: boolean;
  onSubmit: () => void;
}

export function LockNowFooter({
  appCount,
  duration,
  canSubmit,
  onSubmit,
}: LockNowFooterProps): ReactElement {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  const {calendar, formatEndTime} = useTimeFormat();
  const end = formatEndTime(getLockEndAt(duration, useNow(), calendar));

  return (
    <View style={isLandscape && styles.row}>
      <View style={isLandscape && styles.column}>
        <Footnote icon="information-outline" text={t('lockNow.irreversible')} />
      </View>
      <View style={isLandscape && styles.column}>
        <Button
          label={
            appCount > 0
              ? t('lockNow.confirm', {count: appCount, end})
              : t('lockNow.chooseApps')
          }
          icon="lock"
          disabled={!canSubmit}
          onPress={onSubmit}
          size={isLandscape ? 'compact' : 'regular'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  column: {flex: 1},
});
