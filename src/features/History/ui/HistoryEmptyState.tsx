import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, useLayout} from '../../../shared/ui';
import {Knight} from '../../../shared/ui/art';

export function HistoryEmptyState({message}: {message: string}): ReactElement {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  return (
    <EmptyState
      illustration={!isLandscape && <Knight pose="rest" size={200} />}
      title={t('history.empty.title')}
      message={message}
    />
  );
}
