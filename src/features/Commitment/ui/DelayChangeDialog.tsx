import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectPendingChanges} from '../../../entities/PendingChange';
import {EffectiveTimeCallout} from '../../../entities/PendingChange/ui';
import type {CommitmentDelayHours} from '../../../entities/Settings';
import {formatCommitmentDelay} from '../../../entities/Settings/ui';
import {useAppDispatch, useAppSelector} from '../../../shared/hooks';
import {Callout, ConfirmDialog} from '../../../shared/ui';
import {selectPendingDelayHours, setCommitmentDelay} from '../model';

interface DelayChangeDialogProps {
  currentHours: CommitmentDelayHours;
  requestedHours: CommitmentDelayHours;
  onClose: () => void;
}

/** Says what a longer or shorter delay leads to, and saves it on confirmation. */
export function DelayChangeDialog({
  currentHours,
  requestedHours,
  onClose,
}: DelayChangeDialogProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const pendingHours = useAppSelector(selectPendingDelayHours);
  const hasOtherChanges = useAppSelector(state =>
    selectPendingChanges(state).some(change => change.kind !== 'delayShorten'),
  );
  const currentDelay = formatCommitmentDelay(currentHours);
  const requestedDelay = formatCommitmentDelay(requestedHours);
  const pendingDelay = pendingHours && formatCommitmentDelay(pendingHours);

  async function saveDelay(): Promise<void> {
    if ((await dispatch(setCommitmentDelay(requestedHours))) !== 'failed') {
      onClose();
    }
  }

  const sharedProps = {
    cancelLabel: t('commitment.keepDelay', {delay: currentDelay}),
    onConfirm: saveDelay,
    onDismiss: onClose,
  };

  if (requestedHours < currentHours) {
    return (
      <ConfirmDialog
        {...sharedProps}
        icon="script-text-outline"
        title={t('commitment.shorten.title', {delay: requestedDelay})}
        message={t('commitment.shorten.message', {delay: currentDelay})}
        confirmLabel={t('commitment.shorten.confirm')}>
        <EffectiveTimeCallout
          note={
            pendingDelay
              ? t('commitment.shorten.replacesShortening', {
                  delay: pendingDelay,
                })
              : undefined
          }
        />
      </ConfirmDialog>
    );
  }

  const notes: string[] = [];
  if (pendingDelay) {
    notes.push(
      t('commitment.lengthen.cancelsShortening', {delay: pendingDelay}),
    );
  }
  if (hasOtherChanges) {
    notes.push(t('commitment.lengthen.keepsOtherChanges'));
  }
  return (
    <ConfirmDialog
      {...sharedProps}
      icon="shield-lock-outline"
      title={t('commitment.lengthen.title', {delay: requestedDelay})}
      message={t('commitment.lengthen.message', {delay: requestedDelay})}
      confirmLabel={t('commitment.lengthen.confirm')}>
      <Callout
        tone="success"
        icon="lightning-bolt"
        title={t('commitment.lengthen.appliesNow')}
        lines={notes}
      />
    </ConfirmDialog>
  );
}
