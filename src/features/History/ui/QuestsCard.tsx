import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QUEST_TYPES} from '../../../entities/Quest';
import {Card, spacing, Text, useLayout} from '../../../shared/ui';
import {Knight} from '../../../shared/ui/art';
import type {SolvedQuestCounts} from '../model';

const SALUTING_KNIGHT_SIZE = 180;
const RESTING_KNIGHT_SIZE = 112;

interface QuestsCardProps {
  counts: SolvedQuestCounts;
  dayCount: number;
}

function NoQuestsCard({
  dayCount,
  hasKnight,
}: {
  dayCount: number;
  hasKnight: boolean;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card accessible style={styles.row}>
      <View style={[styles.texts, styles.fill]}>
        <Text color="onSurfaceVariant">{t('history.quests.title')}</Text>
        <Text variant="titleMedium">
          {t('history.quests.none', {dayCount})}
        </Text>
        <Text color="onSurfaceVariant">{t('history.quests.noneHint')}</Text>
      </View>
      {hasKnight && <Knight pose="rest" size={RESTING_KNIGHT_SIZE} />}
    </Card>
  );
}

export function QuestsCard({counts, dayCount}: QuestsCardProps): ReactElement {
  const {t} = useTranslation();
  const {isLargeText, isWide} = useLayout();
  const hasKnight = isWide || !isLargeText;
  const totalCount = QUEST_TYPES.reduce((sum, type) => sum + counts[type], 0);
  if (totalCount === 0) {
    return <NoQuestsCard dayCount={dayCount} hasKnight={hasKnight} />;
  }
  const details = QUEST_TYPES.filter(type => counts[type] > 0)
    .map(type => t(`history.quests.${type}`, {count: counts[type]}))
    .join(t('history.quests.separator'));

  return (
    <Card
      accessible
      role="group"
      aria-label={t('history.quests.label', {totalCount, details})}
      style={styles.card}>
      {hasKnight && (
        <View style={styles.knight}>
          <Knight pose="salute" size={SALUTING_KNIGHT_SIZE} />
        </View>
      )}
      <View style={[styles.texts, hasKnight && styles.besideKnight]}>
        <Text color="onSurfaceVariant">{t('history.quests.title')}</Text>
        <Text variant="displaySmall">{totalCount}</Text>
        <Text color="onSurfaceVariant">{details}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: 148, justifyContent: 'center'},
  knight: {position: 'absolute', right: spacing.xs, bottom: -40},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
  texts: {gap: 2},
  besideKnight: {marginRight: SALUTING_KNIGHT_SIZE - spacing.lg},
});
