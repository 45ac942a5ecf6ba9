import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QUEST_TYPES} from '../../../entities/Quest';
import {Card, spacing, Text, useLayout} from '../../../shared/ui';
import {Knight} from '../../../shared/ui/art';
import type {SolvedQuestCounts} from '../model';

const KNIGHT_SIZE = 180;

interface QuestsCardProps {
  counts: SolvedQuestCounts;
  dayCount: number;
}

export function QuestsCard({counts, dayCount}: QuestsCardProps): ReactElement {
  const {t} = useTranslation();
  const {isLargeText, isLandscape} = useLayout();
  const hasKnight = isLandscape || !isLargeText;
  const total = QUEST_TYPES.reduce((sum, type) => sum + counts[type], 0);
  const details =
    total === 0
      ? t('history.quests.none', {dayCount})
      : QUEST_TYPES.filter(type => counts[type] > 0)
          .map(type => t(`history.quests.${type}`, {count: counts[type]}))
          .join(t('history.quests.separator'));

  return (
    <Card
      accessible
      role="group"
      aria-label={t('history.quests.label', {total, details})}
      style={styles.card}>
      {hasKnight && (
        <View style={styles.knight}>
          <Knight pose="salute" size={KNIGHT_SIZE} />
        </View>
      )}
      <View style={[styles.texts, hasKnight && styles.besideKnight]}>
        <Text color="onSurfaceVariant">{t('history.quests.title')}</Text>
        <Text variant="displaySmall">{total}</Text>
        <Text color="onSurfaceVariant">{details}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: 148, justifyContent: 'center'},
  knight: {position: 'absolute', right: spacing.xs, bottom: -40},
  texts: {gap: 2},
  besideKnight: {marginRight: KNIGHT_SIZE - spacing.lg},
});
