import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectWatchedApps} from '../../../entities/WatchedApp';
import {useAppSelector} from '../../../shared/hooks';
import {FullScreenModal, ModalHeader} from '../../../shared/ui';
import {HistoryContent} from './HistoryContent';
import {HistoryEmptyState} from './HistoryEmptyState';

export function HistoryModal({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const watchedApps = useAppSelector(selectWatchedApps);

  return (
    <FullScreenModal
      label={t('history.title')}
      onDismiss={onClose}
      header={<ModalHeader title={t('history.title')} onClose={onClose} />}>
      {watchedApps.length === 0 ? (
        <HistoryEmptyState message={t('history.empty.noApps')} />
      ) : (
        <HistoryContent watchedApps={watchedApps} />
      )}
    </FullScreenModal>
  );
}
