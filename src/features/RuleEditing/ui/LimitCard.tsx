import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {classifyRuleChange, MAX_LIMIT_MIN} from '../../../entities/Rule';
import {formatLimit, getRuleFieldLabel} from '../../../entities/Rule/ui';
import {
  Card,
  FieldError,
  Icon,
  spacing,
  Switch,
  Text,
} from '../../../shared/ui';
import type {RuleFormState} from '../hooks/useRuleForm';
import type {LimitField} from '../model';
import {LimitControls} from './LimitControls';
import {PendingValueNotice} from './PendingValueNotice';

/** The value of a limit that is switched on for the first time. */
const INITIAL_MIN: Record<LimitField, number> = {
  sittingLimitMin: 15,
  dailyCapMin: 60,
};

interface LimitCardProps {
  appId: string;
  field: LimitField;
  form: RuleFormState;
}

export function LimitCard({appId, field, form}: LimitCardProps): ReactElement {
  const {t} = useTranslation();
  const label = getRuleFieldLabel(field);
  const maxMin = MAX_LIMIT_MIN[field];
  const text = form.values[field];
  const isInvalid = form.invalidFields.includes(field);

  function toggleLimit(isOn: boolean): void {
    const limitMin = form.rule[field] ?? INITIAL_MIN[field];
    form.setField(field, isOn ? String(limitMin) : null);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="titleMedium">
            {label}
          </Text>
          <LimitCaption field={field} form={form} />
        </View>
        <Switch
          label={label}
          value={text !== null}
          onValueChange={toggleLimit}
        />
      </View>
      {text !== null && (
        <LimitControls
          field={field}
          text={text}
          isInvalid={isInvalid}
          onChangeText={nextText => form.setField(field, nextText)}
        />
      )}
      {isInvalid && (
        <FieldError message={t('rules.limit.rangeError', {maxMin})} />
      )}
      <PendingValueNotice appId={appId} field={field} />
    </Card>
  );
}

/** Explains the field, or compares an edited value with the one in force. */
function LimitCaption({
  field,
  form,
}: Pick<LimitCardProps, 'field' | 'form'>): ReactElement {
  const {t} = useTranslation();
  const {immediate, delayed} = classifyRuleChange(form.rule, form.edit);
  const isTighter = field in immediate;
  if (!isTighter && !delayed.some(loosening => loosening.field === field)) {
    return (
      <Text color="onSurfaceVariant">
        {t(`rules.limit.descriptions.${field}`)}
      </Text>
    );
  }
  const color = isTighter ? 'onSuccessContainer' : 'onRewardContainer';
  return (
    <View style={styles.comparison}>
      <Icon
        name={isTighter ? 'lightning-bolt' : 'timer-sand'}
        size={16}
        color={color}
      />
      <Text variant="labelLarge" color={color} style={styles.titles}>
        {t(isTighter ? 'rules.limit.tighter' : 'rules.limit.looser', {
          value: formatLimit(form.rule[field]),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
  comparison: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
