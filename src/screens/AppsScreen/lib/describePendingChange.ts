import type {PendingChange} from '../../../entities/PendingChange';
import {
  formatCurfews,
  formatLimit,
  getRuleFieldLabel,
} from '../../../entities/Rule/ui';
import {i18n} from '../../../shared/config/i18n';

/** `change` belongs to an app, so it is either a loosened rule or an unwatch. */
export function describePendingChange(
  change: PendingChange,
  is24HourFormat: boolean,
): string {
  if (change.kind !== 'ruleLoosen') {
    return i18n.t('apps.pending.unwatch');
  }
  const {field, value} = change.payload;
  if (field === 'curfews') {
    return value.length === 0
      ? i18n.t('apps.pending.curfewsRemoved')
      : i18n.t('apps.pending.curfewsChanged', {
          curfews: formatCurfews(value, is24HourFormat),
        });
  }
  return value === null
    ? i18n.t('apps.pending.limitRemoved', {field: getRuleFieldLabel(field)})
    : i18n.t('apps.pending.limitRaised', {
        field: getRuleFieldLabel(field),
        limit: formatLimit(value),
      });
}
