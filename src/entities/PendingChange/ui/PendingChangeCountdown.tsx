import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  HOUR_MS,
  SECOND_MS,
  formatCoarseDuration,
} from '../../../shared/lib/time';
import {ProgressRing, Text, useLayout} from '../../../shared/ui';
import {useNow} from '../../Time/ui';
import type {PendingChange} from '../model/pendingChange';

/** The finest unit shown is the minute. */
const REFRESH_PERIOD_MS = 10 * SECOND_MS;
/** The largest scale at which "59 min" fits the larger ring. */
const MAX_FONT_SCALE = 1.3;

/** A ring that empties as the wait passes. */
export function PendingChangeCountdown({
  change,
}: {
  change: PendingChange;
}): ReactElement {
  const {t} = useTranslation();
  const {isLargeText} = useLayout();
  const remainingMs = change.effectiveAt - useNow(REFRESH_PERIOD_MS);
  const duration = formatCoarseDuration(remainingMs);
  // "45 min" is too wide for the ring in the title font.
  const showsMinutes = remainingMs < HOUR_MS;

  return (
    <View
      accessible
      role="timer"
      aria-label={t('commitment.pending.remainingLabel', {duration})}>
      <ProgressRing
        size={isLargeText ? 92 : 72}
        strokeWidth={5}
        color="reward"
        progress={remainingMs / (change.effectiveAt - change.createdAt)}>
        <Text
          variant={showsMinutes ? 'labelLarge' : 'titleMedium'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {duration}
        </Text>
        <Text
          variant="bodySmall"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('commitment.pending.remaining')}
        </Text>
      </ProgressRing>
    </View>
  );
}
