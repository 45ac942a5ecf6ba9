import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QUEST_TYPES, type QuestType} from '../../../entities/Quest';
import {getRuleFieldLabel} from '../../../entities/Rule/ui';
import {toggleItem} from '../../../shared/lib/collections';
import {
  Card,
  FieldError,
  SelectableChip,
  spacing,
  Text,
} from '../../../shared/ui';

interface QuestTypesCardProps {
  questTypes: QuestType[];
  onChange: (questTypes: QuestType[]) => void;
}

export function QuestTypesCard({
  questTypes,
  onChange,
}: QuestTypesCardProps): ReactElement {
  const {t} = useTranslation();

  function toggleType(toggledType: QuestType): void {
    const selectedTypes = toggleItem(questTypes, toggledType);
    onChange(QUEST_TYPES.filter(type => selectedTypes.includes(type)));
  }

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="titleMedium">
          {getRuleFieldLabel('questTypes')}
        </Text>
        <Text color="onSurfaceVariant">{t('rules.quests.description')}</Text>
      </View>
      <View style={styles.chips}>
        {QUEST_TYPES.map(type => (
          <SelectableChip
            key={type}
            role="checkbox"
            label={t(`rules.questTypes.${type}`)}
            icon={questTypes.includes(type) ? 'check' : 'plus'}
            isSelected={questTypes.includes(type)}
            onPress={() => toggleType(type)}
            style={styles.chip}
          />
        ))}
      </View>
      {questTypes.length === 0 && (
        <FieldError message={t('rules.quests.noTypesError')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  chip: {flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.sm},
});
