import type {
  PendingChange,
  PendingLoosening,
} from '../../../entities/PendingChange';
import {selectRule} from '../../../entities/Rule';
import {
  formatCurfews,
  formatLimit,
  getRuleFieldLabel,
} from '../../../entities/Rule/ui';
import {formatCommitmentDelay} from '../../../entities/Settings/ui';
import {i18n} from '../../../shared/config/i18n';

/** Flat strings, so that `shallowEqual` can compare two descriptions. */
export interface ChangeDescription {
  /** The app's label, or what the change concerns when it has no app. */
  subject: string;
  field?: string;
  /** The value in force. Absent when the change is an action with no value. */
  from?: string;
  to: string;
  detail?: string;
}

function describeLoosening(
  state: RootState,
  {appId, payload}: PendingLoosening,
): Omit<ChangeDescription, 'subject'> {
  const rule = selectRule(state, appId);
  const {is24HourFormat} = state.time;
  const field = getRuleFieldLabel(payload.field);
  return payload.field === 'curfews'
    ? {
        field,
        from: formatCurfews(rule.curfews, is24HourFormat),
        to: formatCurfews(payload.value, is24HourFormat),
      }
    : {
        field,
        from: formatLimit(rule[payload.field]),
        to: formatLimit(payload.value),
      };
}

/** The label is missing only when the stored watched apps were unreadable. */
function getAppLabel(state: RootState, appId: string): string {
  return state.watchedApps[appId]?.label ?? appId;
}

export function describeChange(
  state: RootState,
  change: PendingChange,
): ChangeDescription {
  switch (change.kind) {
    case 'ruleLoosen':
      return {
        subject: getAppLabel(state, change.appId),
        ...describeLoosening(state, change),
      };
    case 'unwatch':
      return {
        subject: getAppLabel(state, change.appId),
        to: i18n.t('commitment.pending.unwatch'),
        detail: i18n.t('commitment.pending.unwatchDetail'),
      };
    case 'delayShorten':
      return {
        subject: i18n.t('commitment.delay'),
        from: formatCommitmentDelay(state.settings.commitmentDelayHours),
        to: formatCommitmentDelay(change.payload.delayHours),
      };
    case 'erase':
      return {
        subject: i18n.t('commitment.pending.allData'),
        to: i18n.t('commitment.pending.erase'),
        detail: i18n.t('commitment.pending.eraseDetail'),
      };
  }
}
