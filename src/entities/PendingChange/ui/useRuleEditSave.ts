import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppStore} from '../../../shared/hooks';
import {useToast} from '../../../shared/ui';
import {useTimeFormat} from '../../Time/ui';
import {previewRuleEdit} from '../model/applyRuleEdit';
import type {AppRuleEdit} from '../model/applyRuleEdits';

interface RuleEditSaveOptions {
  edits: readonly AppRuleEdit[];
  /** Dispatches the command that stores `edits`. */
  writeEdits: () => Promise<'applied' | 'unchanged' | 'failed'>;
  /** The toast for a save of which no part waits. */
  savedMessage: string;
  /** Must unmount the caller. After a failed write it is not called, so the form keeps the edit. */
  onSaved: () => void;
}

interface RuleEditSave {
  isSaving: boolean;
  saveEdits: () => Promise<void>;
}

/** Saves rule edits once, however often `saveEdits` is called, and says when they take effect. */
export function useRuleEditSave({
  edits,
  writeEdits,
  savedMessage,
  onSaved,
}: RuleEditSaveOptions): RuleEditSave {
  const {t} = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const {formatDateTime} = useTimeFormat();
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before `isSaving` has rendered.
  const hasStarted = useRef(false);

  function getToastMessage(): string {
    const effectiveTimes = edits
      .flatMap(
        ({appId, edit}) =>
          previewRuleEdit(store.getState(), appId, edit).delayed,
      )
      .map(change => change.effectiveAt);
    return effectiveTimes.length === 0
      ? savedMessage
      : t('rules.takesEffect', {
          time: formatDateTime(Math.max(...effectiveTimes)),
        });
  }

  async function saveEdits(): Promise<void> {
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;
    setIsSaving(true);
    if ((await writeEdits()) === 'failed') {
      hasStarted.current = false;
      setIsSaving(false);
      return;
    }
    showToast(getToastMessage());
    onSaved();
  }

  return {isSaving, saveEdits};
}
