import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDuration, MINUTE_MS} from '../../../shared/lib/time';
import {StatusChip} from '../../../shared/ui';

/** A rise is neutral, never an error. */
const TREND_STYLES = {
  less: {tone: 'success', icon: 'arrow-down'},
  more: {tone: 'neutral', icon: 'arrow-up'},
  same: {tone: 'neutral', icon: 'equal'},
} as const;

function getTrend(differenceMs: number): keyof typeof TREND_STYLES {
  if (Math.abs(differenceMs) < MINUTE_MS) {
    return 'same';
  }
  return differenceMs < 0 ? 'less' : 'more';
}

interface ComparisonChipProps {
  differenceMs: number;
  dayCount: number;
}

export function ComparisonChip({
  differenceMs,
  dayCount,
}: ComparisonChipProps): ReactElement {
  const {t} = useTranslation();
  const trend = getTrend(differenceMs);
  return (
    <StatusChip
      {...TREND_STYLES[trend]}
      label={t(`history.comparison.${trend}`, {
        duration: formatDuration(Math.abs(differenceMs)),
        period: t('history.comparison.period', {count: dayCount}),
      })}
    />
  );
}
