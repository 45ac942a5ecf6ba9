import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../shared/hooks';
import type {ElapsedTime} from '../../../shared/lib/time';
import {Callout} from '../../../shared/ui';
import {shallowEqual} from 'react-redux';
import {getOutlastingReason} from '../../Block';
import {useTimeFormat} from '../../Time/ui';
import {formatUpcomingTime} from './formatUpcomingTime';

interface OutlastingNoticeProps {
  appId: string;
  endsAt: ElapsedTime;
}

/** Renders only when the daily cap or a curfew will still block the app at `endsAt`. */
export function OutlastingNotice({
  appId,
  endsAt,
}: OutlastingNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const localEndTime = useTimeFormat().calendar.toLocalTime(endsAt);
  const outlasting = useAppSelector(
    state => getOutlastingReason(state, appId, localEndTime),
    shallowEqual,
  );
  const end = useAppSelector(({time}) =>
    outlasting && outlasting.remainingMs !== Infinity
      ? formatUpcomingTime(localEndTime + outlasting.remainingMs, time)
      : null,
  );

  if (!outlasting) {
    return null;
  }
  if (outlasting.reason === 'daily') {
    return (
      <Callout
        aria-live="polite"
        tone="primary"
        icon="timer-sand"
        title={t('overlay.outlasting.daily')}
      />
    );
  }
  return (
    <Callout
      aria-live="polite"
      tone="curfew"
      icon="moon-waning-crescent"
      title={
        end === null
          ? t('overlay.outlasting.endlessCurfew')
          : t('overlay.outlasting.curfew', {end})
      }
    />
  );
}
