import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {PendingChange} from '../../../entities/PendingChange';
import {PendingChangeCountdown} from '../../../entities/PendingChange/ui';
import {useTimeFormat} from '../../../entities/Time/ui';
import {useAppSelector} from '../../../shared/hooks';
import {
  Callout,
  Card,
  createStyleHook,
  InlineButton,
  Text,
  useLayout,
} from '../../../shared/ui';
import {describeChange} from '../lib/describeChange';
import {ChangeIcon} from './ChangeIcon';
import {ValueTransition} from './ValueTransition';

interface PendingChangeCardProps {
  change: PendingChange;
  onCancel: (changeId: string) => void;
}

export const PendingChangeCard = memo(
  ({change, onCancel}: PendingChangeCardProps): ReactElement => {
    const {t} = useTranslation();
    const styles = useStyles();
    const {isLargeText, isWide} = useLayout();
    const {formatDateTime} = useTimeFormat();
    const {subject, field, from, to, detail} = useAppSelector(
      state => describeChange(state, change),
      shallowEqual,
    );
    const isCurfewChange =
      change.kind === 'ruleLoosen' && change.payload.field === 'curfews';
    const isStacked = isLargeText && !isWide;

    return (
      <Card padding={0}>
        <View style={[styles.body, !isStacked && styles.row]}>
          <View style={[styles.summary, !isStacked && styles.fill]}>
            <View style={styles.subjectRow}>
              <ChangeIcon change={change} label={subject} />
              <Text variant="labelLarge" style={styles.fill}>
                {subject}
                {field !== undefined && (
                  <Text color="onSurfaceVariant"> · {field}</Text>
                )}
              </Text>
            </View>
            {from === undefined ? (
              <View>
                <Text variant="titleLarge">{to}</Text>
                <Text color="onSurfaceVariant">{detail}</Text>
              </View>
            ) : (
              <ValueTransition from={from} to={to} isStacked={isCurfewChange} />
            )}
          </View>
          <View style={isStacked && styles.stackedCountdown}>
            <PendingChangeCountdown change={change} />
          </View>
        </View>
        {change.isRestarted && (
          <Callout
            tone="reward"
            icon="restart"
            title={t('commitment.pending.restarted')}
            lines={[t('commitment.pending.restartedReason')]}
            style={styles.callout}
          />
        )}
        <View style={[styles.row, styles.footer]}>
          <Text color="onSurfaceVariant" style={styles.fill}>
            {t('commitment.pending.takesEffect', {
              dateTime: formatDateTime(change.effectiveAt),
            })}
          </Text>
          <InlineButton
            label={t('common.cancel')}
            aria-label={t('commitment.pending.cancelLabel', {
              subject,
              change: field ?? to,
            })}
            variant="text"
            onPress={() => onCancel(change.id)}
            style={styles.cancel}
          />
        </View>
      </Card>
    );
  },
);

const useStyles = createStyleHook(({colors, spacing}) => ({
  body: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
  summary: {gap: spacing.sm},
  subjectRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  stackedCountdown: {alignSelf: 'flex-start'},
  callout: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
  footer: {
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  // Cancels the button's padding, which aligns its label with the card's edge.
  cancel: {marginRight: -spacing.md},
}));
