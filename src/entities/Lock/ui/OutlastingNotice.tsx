import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../../shared/hooks';
import {formatEndTime, type ElapsedTime} from '../../../shared/lib/time';
import {Callout} from '../../../shared/ui';
import {getOutlastingReason} from '../../Block';
import {useTimeFormat} from '../../Time/ui';

interface OutlastingNoticeProps {
  appId: string;
  endsAt: ElapsedTime;
  style?: StyleProp<ViewStyle>;
}

/** Renders only when the daily cap or a curfew will still block the app at `endsAt`. */
export function OutlastingNotice({
  appId,
  endsAt,
  style,
}: OutlastingNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const localEndTime = useTimeFormat().calendar.toLocalTime(endsAt);
  const outlasting = useAppSelector(
    state => getOutlastingReason(state, appId, localEndTime),
    shallowEqual,
  );
  const end = useAppSelector(({time}) =>
    outlasting && outlasting.remainingMs !== Infinity
      ? formatEndTime(
          localEndTime + outlasting.remainingMs,
          time.localTime,
          time.is24HourFormat,
        )
      : null,
  );

  if (!outlasting) {
    return null;
  }
  if (outlasting.reason === 'daily') {
    return (
      <Callout
        aria-live="polite"
        style={style}
        tone="primary"
        icon="timer-sand"
        title={t('overlay.outlasting.daily')}
      />
    );
  }
  return (
    <Callout
      aria-live="polite"
      style={style}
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
