import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_TARGET, spacing} from '../../theme';
import {Button} from '../Button';
import {Dialog, type DialogProps} from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  /** The label of the button that calls `onDismiss`. */
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      tone={isDestructive ? 'error' : 'primary'}
      {...dialogProps}
      actions={
        <>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            size="compact"
            onPress={dialogProps.onDismiss}
            style={styles.cancel}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            size="compact"
            disabled={isConfirmDisabled}
            onPress={onConfirm}
            style={styles.confirm}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  cancel: {minHeight: MIN_TOUCH_TARGET},
  confirm: {minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.xl},
});
