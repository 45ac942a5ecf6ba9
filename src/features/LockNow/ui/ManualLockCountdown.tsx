import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useNow} from '../../../entities/Time/ui';
import {useAppSelector} from '../../../shared/hooks';
import {formatCountdown, type ElapsedTime} from '../../../shared/lib/time';
import {FixedWidthDigits, HeaderChip, useLayout} from '../../../shared/ui';
import {selectManualLockSummary} from '../model/lockSelectors';

function RemainingTime({endsAt}: {endsAt: ElapsedTime}): ReactElement {
  return (
    <FixedWidthDigits
      text={formatCountdown(endsAt - useNow())}
      variant="titleSmall"
      color="reward"
    />
  );
}

/** A header action. Renders nothing unless a manual lock is running. */
export function ManualLockCountdown(): ReactElement | null {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  const summary = useAppSelector(selectManualLockSummary, shallowEqual);

  return (
    summary && (
      <View style={!isLandscape && styles.ownRow}>
        <HeaderChip
          label={t('lockNow.running', {count: summary.appCount})}
          icon="timer-lock-outline">
          <RemainingTime endsAt={summary.endsAt} />
        </HeaderChip>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  ownRow: {width: '100%', alignItems: 'flex-start'},
});
