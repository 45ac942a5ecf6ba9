import {z} from 'zod/v3';
import {createRecordSlice} from '../../../shared/lib/recordSlice';
import {QUEST_TYPES, questTypeSchema} from '../../Quest';
import {curfewWindowSchema} from './curfew';

export const MAX_LIMIT_MIN = {sittingLimitMin: 240, dailyCapMin: 1440} as const;
export const MAX_CURFEW_COUNT = 4;

export const ruleSchema = z.object({
  sittingLimitMin: z
    .number()
    .int()
    .min(1)
    .max(MAX_LIMIT_MIN.sittingLimitMin)
    .nullable(),
  dailyCapMin: z
    .number()
    .int()
    .min(1)
    .max(MAX_LIMIT_MIN.dailyCapMin)
    .nullable(),
  curfews: z.array(curfewWindowSchema),
  questTypes: z.array(questTypeSchema).min(1),
});

export const rulesSchema = z.record(ruleSchema);

export type Rule = z.infer<typeof ruleSchema>;

/** By `appId`. An app with no entry has `DEFAULT_RULE`. */
export type Rules = Record<string, Rule>;

/** The fields to change. The others keep their values. */
export type RuleEdit = Partial<Rule>;

const DEFAULT_RULE: Rule = {
  sittingLimitMin: null,
  dailyCapMin: null,
  curfews: [],
  questTypes: [...QUEST_TYPES],
};

export const rulesSlice = createRecordSlice<Rules, 'rules'>('rules', {});

export function selectRule(state: {rules: Rules}, appId: string): Rule {
  return state.rules[appId] ?? DEFAULT_RULE;
}

export function hasLimits(rule: Rule): boolean {
  return (
    rule.sittingLimitMin !== null ||
    rule.dailyCapMin !== null ||
    rule.curfews.length > 0
  );
}

export function isRuleEditValid(rule: Rule, edit: RuleEdit): boolean {
  const editedRule = {...rule, ...edit};
  // A shifted curfew adds windows to the rule in force, and those must not prevent a later edit.
  const maxCurfewCount = Math.max(MAX_CURFEW_COUNT, rule.curfews.length);
  return (
    ruleSchema.safeParse(editedRule).success &&
    editedRule.curfews.length <= maxCurfewCount
  );
}
