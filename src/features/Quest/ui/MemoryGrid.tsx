import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MEMORY_CELL_COUNT} from '../../../entities/Quest';
import {spacing} from '../../../shared/ui';
import type {MemoryQuestState} from '../hooks/useMemoryQuest';
import {MemoryCell} from './MemoryCell';
import {ShakeView} from './ShakeView';

const COLUMN_COUNT = 3;

interface MemoryGridProps {
  state: MemoryQuestState;
  /** Width and height in dp. */
  size: number;
}

export function MemoryGrid({state, size}: MemoryGridProps): ReactElement {
  const cellSize = Math.floor(
    (size - (COLUMN_COUNT - 1) * spacing.md) / COLUMN_COUNT,
  );
  const lastTapResult = state.isWrong ? 'wrong' : 'correct';

  return (
    // The spare dp keeps rounding to pixels from wrapping the third column.
    <ShakeView
      isShaking={state.isWrong}
      style={[styles.grid, {width: size + 1}]}>
      {Array.from({length: MEMORY_CELL_COUNT}, (_, cellIndex) => (
        <MemoryCell
          key={cellIndex}
          cellIndex={cellIndex}
          size={cellSize}
          isEnabled={state.phase === 'input'}
          isFlashing={cellIndex === state.flashingCellIndex}
          tapResult={
            cellIndex === state.lastTappedCellIndex ? lastTapResult : null
          }
          onTap={state.tapCell}
        />
      ))}
    </ShakeView>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
