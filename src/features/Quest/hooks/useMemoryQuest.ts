import type {MemoryQuest} from '../../../entities/Quest';
import {useDevice} from '../../../shared/hooks';
import {useAnswer} from './useAnswer';
import {useSequencePlayback} from './useSequencePlayback';

const NO_CELL_INDEXES: readonly number[] = [];

export interface MemoryQuestState {
  isAcceptingInput: boolean;
  flashingCellIndex: number | null;
  lastTappedCellIndex: number | undefined;
  /** The last tap was wrong. The sequence then plays again. */
  isWrong: boolean;
  /** The cells played so far, or tapped correctly so far. */
  completedCount: number;
  tapCell(cellIndex: number): void;
}

export function useMemoryQuest(quest: MemoryQuest): MemoryQuestState {
  const {sequence} = quest;
  const {haptics} = useDevice();
  const {answer, isWrong, changeAnswer, submitAnswer} = useAnswer(
    quest,
    NO_CELL_INDEXES,
  );
  const playback = useSequencePlayback(sequence, !isWrong);
  const isAcceptingInput = playback.isFinished && !isWrong;
  const lastTappedCellIndex = answer[answer.length - 1];

  function tapCell(cellIndex: number): void {
    // No sequence has a cell twice in a row, so a repeated cell is a double tap.
    if (
      !isAcceptingInput ||
      cellIndex === lastTappedCellIndex ||
      answer.length === sequence.length
    ) {
      return;
    }
    const nextAnswer = [...answer, cellIndex];
    if (
      cellIndex !== sequence[answer.length] ||
      nextAnswer.length === sequence.length
    ) {
      submitAnswer(nextAnswer);
    } else {
      haptics.triggerFeedback('selection');
      changeAnswer(nextAnswer);
    }
  }

  const correctTapCount = isWrong ? answer.length - 1 : answer.length;
  return {
    isAcceptingInput,
    flashingCellIndex: playback.flashingCellIndex,
    lastTappedCellIndex,
    isWrong,
    completedCount:
      playback.isFinished || isWrong ? correctTapCount : playback.playedCount,
    tapCell,
  };
}
