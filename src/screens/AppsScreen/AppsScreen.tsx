import {useState, type ReactElement} from 'react';
import {selectWatchedApps} from '../../entities/WatchedApp';
import {useAppDetailsRefresh} from '../../features/AppSelection';
import {useAppSelector} from '../../shared/hooks';
import {AppsModal} from './components/AppsModal';
import {EmptyAppsView} from './components/EmptyAppsView';
import {WatchedAppList} from './components/WatchedAppList';
import type {ModalRoute} from './lib/modalRoute';

export function AppsScreen(): ReactElement {
  const hasApps = useAppSelector(state => selectWatchedApps(state).length > 0);
  const [modalRoute, setModalRoute] = useState<ModalRoute | null>(null);
  useAppDetailsRefresh();

  return (
    <>
      {hasApps ? (
        <WatchedAppList onOpenModal={setModalRoute} />
      ) : (
        <EmptyAppsView onAddApps={() => setModalRoute({name: 'appPicker'})} />
      )}
      {modalRoute && (
        <AppsModal route={modalRoute} onNavigate={setModalRoute} />
      )}
    </>
  );
}
