import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  COMMITMENT_DELAYS_HOURS,
  type CommitmentDelayHours,
} from '../../../entities/Settings';
import {formatCommitmentDelay} from '../../../entities/Settings/ui';
import {useAppSelector} from '../../../shared/hooks';
import {SegmentedControl, Text, useToast} from '../../../shared/ui';
import {selectPendingDelayHours} from '../model';
import {DelayChangeDialog} from './DelayChangeDialog';

/** The selected option is always the delay in force. */
export function DelaySelector(): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const currentHours = useAppSelector(
    state => state.settings.commitmentDelayHours,
  );
  const pendingHours = useAppSelector(selectPendingDelayHours);
  const [requestedHours, setRequestedHours] =
    useState<CommitmentDelayHours | null>(null);

  function handleChange(delayHours: CommitmentDelayHours): void {
    if (delayHours === pendingHours) {
      showToast(t('commitment.alreadyPending'));
    } else if (delayHours !== currentHours) {
      setRequestedHours(delayHours);
    }
  }

  return (
    <>
      <SegmentedControl
        label={t('commitment.delay')}
        options={COMMITMENT_DELAYS_HOURS.map(value => ({
          value,
          label: formatCommitmentDelay(value),
        }))}
        value={currentHours}
        onChange={handleChange}
      />
      {pendingHours !== null && (
        <Text color="onRewardContainer">
          {t('commitment.shorteningNote', {
            current: formatCommitmentDelay(currentHours),
            next: formatCommitmentDelay(pendingHours),
          })}
        </Text>
      )}
      {requestedHours !== null && (
        <DelayChangeDialog
          currentHours={currentHours}
          requestedHours={requestedHours}
          onClose={() => setRequestedHours(null)}
        />
      )}
    </>
  );
}
