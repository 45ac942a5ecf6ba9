import moment from 'moment';
import {i18n} from '../../../shared/config/i18n';
import {formatTimeOfDay} from '../../../shared/lib/time';
import type {Loosening} from '../model/classifyRuleChange';
import type {CurfewWindow} from '../model/curfew';
import type {Rule} from '../model/rule';

/** The weekdays in display order. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** The fields of a rule in display order. */
export const RULE_FIELDS = [
  'sittingLimitMin',
  'dailyCapMin',
  'curfews',
  'questTypes',
] as const;

export function getRuleFieldLabel(field: keyof Rule): string {
  return i18n.t(`rules.fields.${field}`);
}

/** "30 min" or "no limit". */
export function formatLimit(limitMin: number | null): string {
  return limitMin === null
    ? i18n.t('rules.noLimit')
    : i18n.t('time.minutes', {minutes: limitMin});
}

/** "22:00 – 06:00". */
export function formatCurfewHours(
  {start, end}: Pick<CurfewWindow, 'start' | 'end'>,
  is24HourFormat: boolean,
): string {
  return i18n.t('rules.curfewHours', {
    start: formatTimeOfDay(start, is24HourFormat),
    end: formatTimeOfDay(end, is24HourFormat),
  });
}

/** "Every day", "Friday", "Saturday and Sunday", "Sunday to Thursday" or "Mon, Wed, Fri". */
export function formatWeekdays(days: readonly number[]): string {
  const sortedDays = WEEKDAYS.filter(day => days.includes(day));
  if (sortedDays.length === WEEKDAYS.length) {
    return i18n.t('rules.everyDay');
  }
  const [firstDay, ...laterRangeStarts] = sortedDays.filter(
    day => !days.includes((day + 6) % 7),
  );
  if (firstDay === undefined || laterRangeStarts.length > 0) {
    return sortedDays.map(day => moment.weekdaysShort(day)).join(', ');
  }
  const first = moment.weekdays(firstDay);
  const last = moment.weekdays((firstDay + sortedDays.length - 1) % 7);
  switch (sortedDays.length) {
    case 1:
      return first;
    case 2:
      return i18n.t('rules.pair', {first, last});
    default:
      return i18n.t('rules.dayRange', {first, last});
  }
}

/** "22:00 – 06:00, Sunday to Thursday; 13:00 – 14:00, Friday" or "no curfew". */
export function formatCurfews(
  curfews: readonly CurfewWindow[],
  is24HourFormat: boolean,
): string {
  if (curfews.length === 0) {
    return i18n.t('rules.noCurfew');
  }
  return curfews
    .map(curfew =>
      i18n.t(
        curfew.days.length === WEEKDAYS.length
          ? 'rules.dailyCurfewWindow'
          : 'rules.curfewWindow',
        {
          hours: formatCurfewHours(curfew, is24HourFormat),
          days: formatWeekdays(curfew.days),
        },
      ),
    )
    .join('; ');
}

/** Formats the value of `field` in `rule`. */
export function formatRuleValue(
  rule: Rule,
  field: keyof Rule,
  is24HourFormat: boolean,
): string {
  switch (field) {
    case 'sittingLimitMin':
    case 'dailyCapMin':
      return formatLimit(rule[field]);
    case 'curfews':
      return formatCurfews(rule.curfews, is24HourFormat);
    case 'questTypes':
      return rule.questTypes
        .map(type => i18n.t(`rules.questTypes.${type}`))
        .join(', ');
  }
}

export function formatLoosening(
  loosening: Loosening,
  is24HourFormat: boolean,
): string {
  return loosening.field === 'curfews'
    ? formatCurfews(loosening.value, is24HourFormat)
    : formatLimit(loosening.value);
}
