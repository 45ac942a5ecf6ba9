import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectPendingChange} from '../../../entities/PendingChange';
import {useTimeFormat} from '../../../entities/Time/ui';
import {EraseDialog, useCancelChange} from '../../../features/Commitment';
import {useAppSelector} from '../../../shared/hooks';
import {InlineButton, ListRow} from '../../../shared/ui';

export function EraseRow(): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useTimeFormat();
  const pendingErase = useAppSelector(state =>
    selectPendingChange(state, 'erase'),
  );
  const cancelChange = useCancelChange();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const rowProps = {
    hasDivider: true,
    isDestructive: true,
    title: t('commitment.pending.erase'),
  };

  return (
    <>
      {pendingErase ? (
        <ListRow
          {...rowProps}
          icon="delete-clock-outline"
          description={t('commitment.pending.takesEffect', {
            dateTime: formatDateTime(pendingErase.effectiveAt),
          })}
          trailing={
            <InlineButton
              label={t('common.cancel')}
              variant="tonal"
              onPress={() => cancelChange(pendingErase.id)}
            />
          }
        />
      ) : (
        <ListRow
          {...rowProps}
          icon="trash-can-outline"
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && <EraseDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
