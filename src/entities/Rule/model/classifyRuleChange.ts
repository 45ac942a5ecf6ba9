import {z} from 'zod/v3';
import {QUEST_TYPES} from '../../Quest';
import {hasMinutesOutside, mergeCurfews} from './curfew';
import {ruleSchema, type Rule, type RuleEdit} from './rule';

/** A looser value for one field of a rule. */
export const looseningSchema = z.discriminatedUnion('field', [
  z.object({
    field: z.literal('sittingLimitMin'),
    value: ruleSchema.shape.sittingLimitMin,
  }),
  z.object({
    field: z.literal('dailyCapMin'),
    value: ruleSchema.shape.dailyCapMin,
  }),
  z.object({field: z.literal('curfews'), value: ruleSchema.shape.curfews}),
]);

export type Loosening = z.infer<typeof looseningSchema>;

export interface RuleChange {
  /** The fields that change at once. None of them is looser than the rule in force. */
  immediate: RuleEdit;
  delayed: Loosening[];
}

/** Splits `edit` into what applies now and what waits, against the `rule` in force. */
export function classifyRuleChange(rule: Rule, edit: RuleEdit): RuleChange {
  const editedRule = {...rule, ...edit};
  const immediate: RuleEdit = {};
  const delayed: Loosening[] = [];

  for (const field of ['sittingLimitMin', 'dailyCapMin'] as const) {
    const currentMin = rule[field] ?? Infinity;
    const editedMin = editedRule[field] ?? Infinity;
    if (editedMin < currentMin) {
      immediate[field] = editedRule[field];
    } else if (editedMin > currentMin) {
      delayed.push({field, value: editedRule[field]});
    }
  }

  const {curfews, questTypes} = editedRule;
  const removesMinutes = hasMinutesOutside(rule.curfews, curfews);
  if (hasMinutesOutside(curfews, rule.curfews)) {
    immediate.curfews = removesMinutes
      ? mergeCurfews([...rule.curfews, ...curfews])
      : curfews;
  }
  if (removesMinutes) {
    delayed.push({field: 'curfews', value: curfews});
  }

  if (
    QUEST_TYPES.some(
      type => questTypes.includes(type) !== rule.questTypes.includes(type),
    )
  ) {
    immediate.questTypes = QUEST_TYPES.filter(type =>
      questTypes.includes(type),
    );
  }
  return {immediate, delayed};
}

export function isSameLoosening(first: Loosening, second: Loosening): boolean {
  if (first.field === 'curfews' && second.field === 'curfews') {
    return (
      !hasMinutesOutside(first.value, second.value) &&
      !hasMinutesOutside(second.value, first.value)
    );
  }
  return first.field === second.field && first.value === second.value;
}
