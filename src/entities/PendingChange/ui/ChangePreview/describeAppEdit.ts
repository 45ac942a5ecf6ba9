import {i18n} from '../../../../shared/config/i18n';
import {getActiveReasons} from '../../../Block';
import {selectRule, type Rule, type RuleEdit} from '../../../Rule';
import {
  formatLoosening,
  formatRuleValue,
  getRuleFieldLabel,
  RULE_FIELDS,
} from '../../../Rule/ui';
import type {TimeFormat} from '../../../Time/ui';
import type {CommitmentState} from '../../model/applyDueChanges';
import {applyRuleEdit, previewRuleEdit} from '../../model/applyRuleEdit';
import type {AppRuleEdit} from '../../model/applyRuleEdits';
import {selectPendingLoosening} from '../../model/pendingChange';

export interface DelayedLine {
  /** Says until when the change waits. */
  title: string;
  text: string;
}

/** What one app's edit would do, as lines of text. */
export interface AppEditDescription {
  appLabel: string;
  blockLines: string[];
  immediateLines: string[];
  isTightening: boolean;
  delayedLines: DelayedLine[];
  cancelledLines: string[];
}

interface DescriptionOptions {
  timeFormat: TimeFormat;
  /** Off for several apps, so that apps that get the same value share a line. */
  showsPreviousValues: boolean;
}

function describeFields(
  rule: Rule,
  edit: RuleEdit,
  {timeFormat: {is24HourFormat}, showsPreviousValues}: DescriptionOptions,
): string[] {
  return RULE_FIELDS.filter(field => field in edit).map(field => {
    const label = getRuleFieldLabel(field);
    const value = formatRuleValue({...rule, ...edit}, field, is24HourFormat);
    const previous = rule[field];
    if (!showsPreviousValues || typeof previous !== 'number') {
      return i18n.t('rules.preview.fieldValue', {field: label, value});
    }
    return i18n.t('rules.preview.limitChange', {
      field: label,
      // "from 15 to 10 min" names the unit once; "from 15 min to no limit" needs it here.
      previous:
        edit[field] === null
          ? formatRuleValue(rule, field, is24HourFormat)
          : previous,
      value,
    });
  });
}

export function describeAppEdit(
  state: CommitmentState,
  {appId, edit}: AppRuleEdit,
  options: DescriptionOptions,
): AppEditDescription {
  const {formatDateTime, is24HourFormat} = options.timeFormat;
  const rule = selectRule(state, appId);
  const preview = previewRuleEdit(state, appId, edit);
  const blockReasons = preview.wouldBlock
    ? getActiveReasons(
        applyRuleEdit(state, appId, edit),
        appId,
        state.time.localTime,
      )
    : [];

  const delayedLines = preview.delayed.flatMap(change => {
    const {field, value} = change.payload;
    const existingChange = selectPendingLoosening(state, appId, field);
    const isAlreadyPending = existingChange === change;
    const title = i18n.t(
      isAlreadyPending
        ? 'rules.preview.alreadyDelayed'
        : 'rules.preview.delayed',
      {time: formatDateTime(change.effectiveAt)},
    );
    const texts = describeFields(rule, {[field]: value}, options);
    if (existingChange && !isAlreadyPending) {
      texts.push(
        i18n.t('rules.preview.replaces', {
          value: formatLoosening(existingChange.payload, is24HourFormat),
        }),
      );
    }
    return texts.map(text => ({title, text}));
  });

  return {
    appLabel: state.watchedApps[appId]?.label ?? appId,
    blockLines: blockReasons.map(({reason}) =>
      i18n.t(`rules.preview.blockReasons.${reason}`),
    ),
    immediateLines: describeFields(rule, preview.immediate, options),
    isTightening: Object.keys(preview.immediate).some(
      field => field !== 'questTypes',
    ),
    delayedLines,
    cancelledLines: preview.cancelled.map(({payload}) =>
      i18n.t('rules.preview.cancelledValue', {
        field: getRuleFieldLabel(payload.field),
        value: formatLoosening(payload, is24HourFormat),
      }),
    ),
  };
}
