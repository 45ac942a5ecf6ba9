import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useNow} from '../../../entities/Time/ui';
import {useAppSelector} from '../../../shared/hooks';
import {formatCountdown, type ElapsedTime} from '../../../shared/lib/time';
import {FixedWidthDigits, HeaderChip, spacing} from '../../../shared/ui';
import {selectManualLockSummary} from '../model/lockSelectors';

function RemainingTime({endsAt}: {endsAt: ElapsedTime}): ReactElement {
  return (
    <FixedWidthDigits
      text={formatCountdown(endsAt - useNow())}
      variant="titleMedium"
      color="reward"
    />
  );
}

/** Renders nothing unless a manual lock is running. */
export function ManualLockCountdown(): ReactElement | null {
  const {t} = useTranslation();
  const summary = useAppSelector(selectManualLockSummary, shallowEqual);

  return (
    summary && (
      <HeaderChip
        label={t('lockNow.running', {count: summary.appCount})}
        icon="timer-lock-outline"
        style={styles.chip}>
        <RemainingTime endsAt={summary.endsAt} />
      </HeaderChip>
    )
  );
}

const styles = StyleSheet.create({
  chip: {alignSelf: 'flex-start', marginTop: spacing.xs},
});
