import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MAX_CURFEW_COUNT, type Rule} from '../../../entities/Rule';
import {
  formatRuleValue,
  getRuleFieldLabel,
  RULE_FIELDS,
} from '../../../entities/Rule/ui';
import {useTimeFormat} from '../../../entities/Time/ui';
import {createStyleHook, Text} from '../../../shared/ui';
import {createCopyEdit} from '../model';

interface CopiedRuleSummaryProps {
  appLabel: string;
  rule: Rule;
  hasUnsavedChanges: boolean;
}

export function CopiedRuleSummary({
  appLabel,
  rule,
  hasUnsavedChanges,
}: CopiedRuleSummaryProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {is24HourFormat} = useTimeFormat();
  const copyEdit = createCopyEdit(rule);

  return (
    <View style={styles.summary}>
      <Text variant="titleSmall">
        {t(
          hasUnsavedChanges ? 'rules.copy.editedSource' : 'rules.copy.source',
          {
            app: appLabel,
          },
        )}
      </Text>
      {RULE_FIELDS.filter(field => field in copyEdit).map(field => (
        <View key={field} accessible style={styles.row}>
          <Text color="onSurfaceVariant">{getRuleFieldLabel(field)}</Text>
          <Text variant="labelLarge" style={styles.value}>
            {formatRuleValue(rule, field, is24HourFormat)}
          </Text>
        </View>
      ))}
      {!copyEdit.curfews && (
        <Text color="onSurfaceVariant">
          {t('rules.copy.tooManyCurfews', {maxCount: MAX_CURFEW_COUNT})}
        </Text>
      )}
      {hasUnsavedChanges && (
        <Text color="onSurfaceVariant">
          {t('rules.copy.savesSource', {app: appLabel})}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  summary: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  value: {flexShrink: 1},
}));
