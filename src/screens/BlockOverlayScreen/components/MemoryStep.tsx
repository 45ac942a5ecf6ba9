import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {MemoryQuest} from '../../../entities/Quest';
import {
  MemoryGrid,
  MemoryProgress,
  MemoryPrompt,
  useMemoryQuest,
} from '../../../features/Quest';
import {spacing, useLayout} from '../../../shared/ui';
import {useDisplay} from '../../../shared/ui/display';
import {QuestLayout, type QuestStepProps} from './QuestLayout';

const MAX_GRID_SIZE = 358;
/** Three touch targets and their gaps. */
const MIN_GRID_SIZE = 168;
/** What shares the height with the grid in portrait, at the default text size. */
const SURROUNDING_HEIGHT = 220;

/** The whole grid must be in view, or a flash would be missed. */
function useGridSize(): number {
  const {width, height, isWide} = useLayout();
  const {fontScale} = useDisplay();
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;
  const fittingSize = isWide
    ? Math.min(width * 0.4, safeHeight - 2 * spacing.md)
    : Math.min(
        width - 2 * spacing.lg,
        safeHeight - SURROUNDING_HEIGHT * fontScale,
      );
  return Math.max(MIN_GRID_SIZE, Math.min(MAX_GRID_SIZE, fittingSize));
}

export function MemoryStep(props: QuestStepProps<MemoryQuest>): ReactElement {
  const {isWide} = useLayout();
  const gridSize = useGridSize();
  const state = useMemoryQuest(props.quest, props.failedAttemptCount);
  const progress = (
    <MemoryProgress
      completedCount={state.completedCount}
      totalCount={props.quest.sequence.length}
    />
  );

  return (
    <QuestLayout
      {...props}
      controlsWidth={gridSize}
      prompt={
        <>
          <MemoryPrompt state={state} />
          {isWide && progress}
        </>
      }
      controls={
        <View style={!isWide && styles.controls}>
          <MemoryGrid state={state} size={gridSize} />
          {!isWide && progress}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.xl, paddingTop: spacing.xs},
});
