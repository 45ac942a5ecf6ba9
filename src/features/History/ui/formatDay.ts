import moment from 'moment';
import {i18n} from '../../../shared/config/i18n';
import {formatDate, formatDuration} from '../../../shared/lib/time';
import type {HistoryDay} from '../model';

/** "Today" or "Wed 13 Jan". */
export function formatDayName(day: HistoryDay): string {
  return day.isToday
    ? i18n.t('history.chart.today')
    : formatDate(day.startOfDay);
}

/** "58 min", "24 min so far" or "Not watched". */
export function formatDayValue({usedMs, isToday}: HistoryDay): string {
  if (usedMs === null) {
    return i18n.t('history.chart.notWatched');
  }
  const duration = formatDuration(usedMs);
  return isToday ? i18n.t('history.chart.soFar', {duration}) : duration;
}

/** "Wed 13 Jan: 58 min". */
export function formatBarLabel(day: HistoryDay): string {
  return i18n.t('history.chart.bar', {
    day: formatDayName(day),
    value: formatDayValue(day),
  });
}

/** "Today", or the day in the moment format `pattern`. */
export function formatAxisLabel(day: HistoryDay, pattern: string): string {
  return day.isToday
    ? i18n.t('history.chart.today')
    : moment.utc(day.startOfDay).format(pattern);
}
