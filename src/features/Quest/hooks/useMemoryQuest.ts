import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import type {MemoryQuest} from '../../../entities/Quest';
import {useDevice} from '../../../shared/hooks';
import {useAnswer} from './useAnswer';
import {useIsScreenReaderEnabled} from './useIsScreenReaderEnabled';
import {useSequencePlayback} from './useSequencePlayback';

const NO_CELL_INDEXES: readonly number[] = [];

export type MemoryPhase = 'playback' | 'retryPlayback' | 'input';

export interface MemoryQuestState {
  phase: MemoryPhase;
  /** A screen reader is on, so the sequence is spoken, at a slower pace. */
  isSpoken: boolean;
  flashingCellIndex: number | null;
  lastTappedCellIndex: number | undefined;
  /** The last tap was wrong. The sequence then plays again. */
  isWrong: boolean;
  /** The cells played so far, or tapped correctly so far. */
  completedCount: number;
  tapCell(cellIndex: number): void;
  /** Discards the taps so far. It uses no attempt, like leaving and coming back. */
  replaySequence(): void;
}

export function useMemoryQuest(
  quest: MemoryQuest,
  failedAttemptCount: number,
): MemoryQuestState {
  const {sequence} = quest;
  const {t} = useTranslation();
  const {haptics} = useDevice();
  const {answer, isWrong, changeAnswer, submitAnswer} = useAnswer(
    quest,
    NO_CELL_INDEXES,
  );
  const isSpoken = useIsScreenReaderEnabled();
  const playback = useSequencePlayback(sequence, {
    isEnabled: !isWrong,
    isSpoken,
  });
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
      return;
    }
    haptics.triggerFeedback('selection');
    changeAnswer(nextAnswer);
    if (isSpoken) {
      AccessibilityInfo.announceForAccessibility(
        t('quest.memory.progress', {
          completedCount: nextAnswer.length,
          totalCount: sequence.length,
        }),
      );
    }
  }

  function replaySequence(): void {
    changeAnswer(NO_CELL_INDEXES);
    playback.restartPlayback();
  }

  const playbackPhase =
    isWrong || failedAttemptCount > 0 ? 'retryPlayback' : 'playback';
  const correctTapCount = isWrong ? answer.length - 1 : answer.length;
  return {
    phase: isAcceptingInput ? 'input' : playbackPhase,
    isSpoken,
    flashingCellIndex: playback.flashingCellIndex,
    lastTappedCellIndex,
    isWrong,
    completedCount:
      playback.isFinished || isWrong ? correctTapCount : playback.playedCount,
    tapCell,
    replaySequence,
  };
}
