import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../../shared/hooks';
import {matchesConfirmationWord, requestErase} from '../model';

interface EraseForm {
  text: string;
  isConfirmed: boolean;
  errorMessage: string | undefined;
  changeText(text: string): void;
  submitForm(): Promise<void>;
}

/** Calls `onSaved` once the erase is queued. After a failed write the typed text stays. */
export function useEraseForm(onSaved: () => void): EraseForm {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [hasError, setHasError] = useState(false);
  const word = t('commitment.erase.confirmationWord');
  const isConfirmed = matchesConfirmationWord(text, word);

  return {
    text,
    isConfirmed,
    errorMessage: hasError ? t('commitment.erase.mismatch', {word}) : undefined,
    changeText(nextText) {
      setText(nextText);
      setHasError(false);
    },
    async submitForm() {
      if (!isConfirmed) {
        setHasError(true);
      } else if ((await dispatch(requestErase())) !== 'failed') {
        onSaved();
      }
    },
  };
}
