import type {ReactElement} from 'react';
import {AppPickerSheet} from '../../../features/AppSelection';
import {LockNowSheet} from '../../../features/LockNow';
import {type ModalRoute} from '../lib/modalRoute';

interface AppsModalProps {
  route: ModalRoute;
  /** Null closes the modal. */
  onNavigate: (route: ModalRoute | null) => void;
}

export function AppsModal({
  route,
  onNavigate,
}: AppsModalProps): ReactElement | null {
  const closeModal = (): void => onNavigate(null);

  switch (route.name) {
    case 'appPicker':
      return (
        <AppPickerSheet
          onAppsAdded={appIds => onNavigate({name: 'quickStart', appIds})}
          onClose={closeModal}
        />
      );
    case 'lockNow':
      return <LockNowSheet onClose={closeModal} />;
    default:
      return null;
  }
}
