import {
  isRuleEditValid,
  MAX_CURFEW_COUNT,
  MAX_LIMIT_MIN,
  type Rule,
  type RuleEdit,
} from '../../../entities/Rule';

export type LimitField = keyof typeof MAX_LIMIT_MIN;

export const LIMIT_FIELDS = ['sittingLimitMin', 'dailyCapMin'] as const;

/** A rule as the editor holds it: a limit is the typed text, or null when it is switched off. */
export type RuleForm = Record<LimitField, string | null> &
  Pick<Rule, 'curfews' | 'questTypes'>;

/** The fields that the user changed. */
export type RuleDraft = Partial<RuleForm>;

export interface ParsedDraft {
  /** The changed fields that are valid. */
  edit: RuleEdit;
  invalidFields: (keyof Rule)[];
}

export function createRuleForm(rule: Rule): RuleForm {
  return {
    ...rule,
    sittingLimitMin: rule.sittingLimitMin?.toString() ?? null,
    dailyCapMin: rule.dailyCapMin?.toString() ?? null,
  };
}

/** Returns null unless `text` is a whole number from 1 to `maxMin`. */
export function parseMinutes(text: string, maxMin: number): number | null {
  // Only digits are normalised: NFKC on the whole text would turn "2²" into 22.
  const digits = text
    .trim()
    .replace(/[０-９]/g, digit => digit.normalize('NFKC'));
  const minutes = Number(digits);
  return /^\d+$/.test(digits) && minutes >= 1 && minutes <= maxMin
    ? minutes
    : null;
}

export function parseRuleDraft(rule: Rule, draft: RuleDraft): ParsedDraft {
  const edit: RuleEdit = {};
  const invalidFields: (keyof Rule)[] = [];

  for (const field of LIMIT_FIELDS) {
    const text = draft[field];
    if (text === undefined) {
      continue;
    }
    const limitMin =
      text === null ? null : parseMinutes(text, MAX_LIMIT_MIN[field]);
    if (text !== null && limitMin === null) {
      invalidFields.push(field);
    } else {
      edit[field] = limitMin;
    }
  }
  for (const field of ['curfews', 'questTypes'] as const) {
    if (draft[field] === undefined) {
      continue;
    }
    const fieldEdit = {[field]: draft[field]};
    if (isRuleEditValid(rule, fieldEdit)) {
      Object.assign(edit, fieldEdit);
    } else {
      invalidFields.push(field);
    }
  }
  return {edit, invalidFields};
}

/** Leaves out curfews beyond the maximum, which would make another app reject the whole edit. */
export function createCopyEdit(rule: Rule): RuleEdit {
  const {curfews, ...otherFields} = rule;
  return curfews.length > MAX_CURFEW_COUNT ? otherFields : rule;
}
