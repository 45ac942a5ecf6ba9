import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {LinearTransition} from 'react-native-reanimated';
import {selectChangesBySoonest} from '../../../entities/PendingChange';
import {formatCommitmentDelay} from '../../../entities/Settings/ui';
import {useCancelChange} from '../../../features/Commitment';
import {useAppSelector} from '../../../shared/hooks';
import {
  EmptyState,
  SectionHeader,
  motion,
  spacing,
  useLayout,
} from '../../../shared/ui';
import {Knight} from '../../../shared/ui/art';
import {PendingChangeCard} from './PendingChangeCard';

/** In a lower window the knight would push the empty state's text out of view. */
const MIN_HEIGHT_FOR_KNIGHT = 720;
const cardTransition = LinearTransition.duration(motion.durationMs.long);

export function PendingChangeList(): ReactElement {
  const {t} = useTranslation();
  const {height, isLargeText} = useLayout();
  const changes = useAppSelector(selectChangesBySoonest);
  const delayHours = useAppSelector(
    state => state.settings.commitmentDelayHours,
  );
  const cancelChange = useCancelChange();

  if (changes.length === 0) {
    const hasKnight = height >= MIN_HEIGHT_FOR_KNIGHT && !isLargeText;
    return (
      <EmptyState
        illustration={
          hasKnight && <Knight pose="salute" size={Math.min(220, height / 4)} />
        }
        title={t('commitment.empty.title')}
        message={t('commitment.empty.message', {
          delay: formatCommitmentDelay(delayHours),
        })}
        style={hasKnight && styles.belowSelector}
      />
    );
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('commitment.pending.title')}
        caption={t('commitment.pending.count', {count: changes.length})}
      />
      <View role="list" style={styles.list}>
        {changes.map(change => (
          <Animated.View
            key={change.id}
            role="listitem"
            layout={cardTransition}>
            <PendingChangeCard change={change} onCancel={cancelChange} />
          </Animated.View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  belowSelector: {gap: spacing.sm, paddingVertical: 0},
  section: {gap: spacing.md, marginTop: spacing.lg},
  list: {gap: spacing.md},
});
