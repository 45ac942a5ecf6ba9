import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HALL_STAGES, type KeepItem} from '../../../entities/KeepItem';
import {getItemName} from '../../../entities/KeepItem/ui';
import {AWAY_MS_PER_GOLD} from '../../../entities/Wallet';
import {i18n} from '../../../shared/config/i18n';
import {HOUR_MS} from '../../../shared/lib/time';
import {spacing, StatusChip, Text, useDisplay} from '../../../shared/ui';

/** In dp at font scale 1. It breaks the sentence into lines of similar length. */
const MAX_COST_WIDTH = 250;

function getHeading(item: KeepItem): string {
  if (item.section !== 'hall') {
    return i18n.t(`rewards.celebration.headings.${item.section}`);
  }
  const totalCount = HALL_STAGES.length;
  return item.stage === totalCount
    ? i18n.t('rewards.celebration.headings.hallComplete')
    : i18n.t('rewards.celebration.headings.hall', {
        stage: item.stage,
        totalCount,
      });
}

function formatCost(gold: number): string {
  const awayHours = (gold * AWAY_MS_PER_GOLD) / HOUR_MS;
  const key = Number.isInteger(awayHours) ? 'exactHours' : 'moreThanHours';
  return i18n.t(`rewards.celebration.${key}`, {
    gold,
    hours: Math.floor(awayHours),
  });
}

export function CelebrationText({item}: {item: KeepItem}): ReactElement {
  const {t} = useTranslation();
  const costWidth = {maxWidth: MAX_COST_WIDTH * useDisplay().fontScale};
  const isHallStage = item.section === 'hall';

  return (
    <View style={styles.texts}>
      <Text variant="labelLarge" color="reward" align="center">
        {getHeading(item)}
      </Text>
      <Text
        role="heading"
        variant={isHallStage ? 'headlineMedium' : 'displaySmall'}
        align="center">
        {getItemName(item)}
      </Text>
      <Text
        variant="bodyLarge"
        color="onSurfaceVariant"
        align="center"
        style={costWidth}>
        {formatCost(item.cost)}
      </Text>
      {!isHallStage && (
        <StatusChip
          tone="success"
          icon="check"
          label={t('rewards.actions.equipped')}
          style={styles.chip}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: {alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.md},
  chip: {marginTop: spacing.sm},
});
