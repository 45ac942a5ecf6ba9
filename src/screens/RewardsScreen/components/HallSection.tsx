import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HALL_STAGES, selectHallStageCount} from '../../../entities/KeepItem';
import {useAppSelector} from '../../../shared/hooks';
import {Card, spacing, Text, useLayout} from '../../../shared/ui';
import {Knight} from '../../../shared/ui/art';
import type {SectionProps} from '../types';
import {HallProgress} from './HallProgress';
import {LaterStageRow, NextStageCard, OwnedStageRow} from './HallStageRows';

function HallCompleteCard(): ReactElement {
  const {t} = useTranslation();
  const {isLargeText} = useLayout();
  return (
    <Card style={styles.completeCard}>
      {!isLargeText && <Knight pose="salute" size={96} />}
      <View style={styles.completeTexts}>
        <Text role="heading" variant="titleMedium">
          {t('rewards.hall.completeTitle')}
        </Text>
        <Text color="onSurfaceVariant">
          {t('rewards.hall.completeMessage')}
        </Text>
      </View>
    </Card>
  );
}

export function HallSection({onBuy}: SectionProps): ReactElement {
  const stageCount = useAppSelector(selectHallStageCount);
  const [isExpanded, setIsExpanded] = useState(false);
  const ownedStages = HALL_STAGES.slice(0, stageCount);
  const [nextStage, ...laterStages] = HALL_STAGES.slice(stageCount);

  return (
    <View>
      <HallProgress
        stageCount={stageCount}
        isExpanded={isExpanded}
        onToggle={stageCount > 1 ? () => setIsExpanded(!isExpanded) : undefined}
      />
      {(isExpanded ? ownedStages : ownedStages.slice(-1)).map(stage => (
        <OwnedStageRow key={stage.id} item={stage} />
      ))}
      {nextStage ? (
        <NextStageCard item={nextStage} onBuy={onBuy} />
      ) : (
        <HallCompleteCard />
      )}
      {laterStages.map(stage => (
        <LaterStageRow key={stage.id} item={stage} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  completeCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  completeTexts: {flex: 1, gap: spacing.xs},
});
