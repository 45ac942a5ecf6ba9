import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EffectiveTimeCallout} from '../../../entities/PendingChange/ui';
import {ConfirmDialog, TextField} from '../../../shared/ui';
import {useEraseForm} from '../hooks/useEraseForm';

export function EraseDialog({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const form = useEraseForm(onClose);
  return (
    <ConfirmDialog
      isDestructive
      icon="trash-can-outline"
      title={t('commitment.erase.title')}
      message={t('commitment.erase.message')}
      confirmLabel={t('commitment.erase.confirm')}
      cancelLabel={t('commitment.erase.dismiss')}
      isConfirmDisabled={!form.isConfirmed}
      onConfirm={form.submitForm}
      onDismiss={onClose}>
      <EffectiveTimeCallout />
      <TextField
        label={t('commitment.erase.fieldLabel', {
          word: t('commitment.erase.confirmationWord'),
        })}
        value={form.text}
        errorMessage={form.errorMessage}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={form.changeText}
        onSubmitEditing={form.submitForm}
      />
    </ConfirmDialog>
  );
}
