import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLockEndFormat} from '../../../entities/Block/ui';
import {getLockEndAt, type LockDuration} from '../../../entities/Lock';
import {useNow, useTimeFormat} from '../../../entities/Time/ui';
import {Button, Icon, spacing, Text, useLayout} from '../../../shared/ui';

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
  const {calendar} = useTimeFormat();
  const formatLockEnd = useLockEndFormat();
  const end = formatLockEnd(getLockEndAt(duration, useNow(), calendar));

  return (
    <View style={[styles.footer, isLandscape && styles.row]}>
      <View style={[styles.warning, isLandscape && styles.column]}>
        <Icon name="information-outline" size={18} />
        <Text color="onSurfaceVariant" style={styles.warningText}>
          {t('lockNow.irreversible')}
        </Text>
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
  footer: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  column: {flex: 1},
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  warningText: {flexShrink: 1},
});
