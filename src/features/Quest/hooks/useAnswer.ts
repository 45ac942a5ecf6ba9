import {useEffect, useState} from 'react';
import {
  isAnswerCorrect,
  type Quest,
  type QuestAnswer,
} from '../../../entities/Quest';
import {useAppDispatch, useDevice} from '../../../shared/hooks';
import {answerQuest} from '../model';

const WRONG_ANSWER_DISPLAY_MS = 900;

interface AnswerState<Answer> {
  answer: Answer;
  /** `answer` was submitted and is wrong. It clears after 900 ms. */
  isWrong: boolean;
}

interface AnswerControls<Answer> extends AnswerState<Answer> {
  changeAnswer(answer: Answer): void;
  submitAnswer(answer: Answer): void;
}

/** `emptyAnswer` must be a stable reference. */
export function useAnswer<Answer extends QuestAnswer>(
  quest: Quest,
  emptyAnswer: Answer,
): AnswerControls<Answer> {
  const dispatch = useAppDispatch();
  const {haptics} = useDevice();
  const [state, setState] = useState<AnswerState<Answer>>({
    answer: emptyAnswer,
    isWrong: false,
  });

  useEffect(() => {
    if (!state.isWrong) {
      return;
    }
    const timeoutId = setTimeout(
      () => setState({answer: emptyAnswer, isWrong: false}),
      WRONG_ANSWER_DISPLAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [state.isWrong, emptyAnswer]);

  function submitAnswer(answer: Answer): void {
    // The second tap of a double tap would submit the same wrong answer again.
    if (state.isWrong) {
      return;
    }
    const isCorrect = isAnswerCorrect(quest, answer);
    haptics.triggerFeedback(isCorrect ? 'success' : 'error');
    setState({answer, isWrong: !isCorrect});
    dispatch(answerQuest(answer));
  }

  return {
    ...state,
    changeAnswer: answer => setState({answer, isWrong: false}),
    submitAnswer,
  };
}
