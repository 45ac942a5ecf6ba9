import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isAnswerEmpty, type Quest} from '../../../entities/Quest';
import {useAnswer} from './useAnswer';

export interface TypedAnswer {
  text: string;
  isWrong: boolean;
  errorMessage: string | undefined;
  changeText(text: string): void;
  submitText(): void;
}

/** The form state of a riddle or an arithmetic quest. */
export function useTypedAnswer(
  quest: Quest,
  failedAttemptCount: number,
): TypedAnswer {
  const {t} = useTranslation();
  const {answer, isWrong, changeAnswer, submitAnswer} = useAnswer<string>(
    quest,
    '',
  );
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);

  function getErrorMessage(): string | undefined {
    if (wasSubmittedEmpty) {
      return t('quest.emptyAnswer');
    }
    return isWrong || failedAttemptCount > 0
      ? t('quest.wrongAnswer')
      : undefined;
  }

  return {
    text: answer,
    isWrong,
    errorMessage: getErrorMessage(),
    changeText: text => {
      setWasSubmittedEmpty(false);
      changeAnswer(text);
    },
    submitText: () =>
      isAnswerEmpty(answer) ? setWasSubmittedEmpty(true) : submitAnswer(answer),
  };
}
