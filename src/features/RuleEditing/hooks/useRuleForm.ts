import {useState} from 'react';
import {selectRule, type Rule} from '../../../entities/Rule';
import {useAppSelector} from '../../../shared/hooks';
import {
  createRuleForm,
  parseRuleDraft,
  type ParsedDraft,
  type RuleDraft,
  type RuleForm,
} from '../model';

export interface RuleFormState extends ParsedDraft {
  /** The rule in force. */
  rule: Rule;
  values: RuleForm;
  isDirty: boolean;
  setField<Field extends keyof RuleForm>(
    field: Field,
    value: RuleForm[Field],
  ): void;
}

/**
 * Holds only the fields that the user changed. The others follow the rule in force, so a pending
 * change that applies while the form is open is not undone by the save.
 */
export function useRuleForm(appId: string): RuleFormState {
  const rule = useAppSelector(state => selectRule(state, appId));
  const [draft, setDraft] = useState<RuleDraft>({});
  const savedValues = createRuleForm(rule);

  const setField: RuleFormState['setField'] = (field, value) =>
    setDraft(previousDraft => {
      const nextDraft = {...previousDraft, [field]: value};
      if (JSON.stringify(value) === JSON.stringify(savedValues[field])) {
        delete nextDraft[field];
      }
      return nextDraft;
    });

  return {
    ...parseRuleDraft(rule, draft),
    rule,
    values: {...savedValues, ...draft},
    isDirty: Object.keys(draft).length > 0,
    setField,
  };
}
