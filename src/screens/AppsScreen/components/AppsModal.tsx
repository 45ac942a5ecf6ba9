import type {ReactElement} from 'react';
import {AppPickerSheet} from '../../../features/AppSelection';
import {HistoryModal} from '../../../features/History';
import {LockNowSheet} from '../../../features/LockNow';
import {QuickStartModal} from '../../../features/QuickStart';
import {RuleEditorModal} from '../../../features/RuleEditing';
import {getManualSetupRoute, type ModalRoute} from '../lib/modalRoute';

interface AppsModalProps {
  route: ModalRoute;
  /** Null closes the modal. */
  onNavigate: (route: ModalRoute | null) => void;
}

export function AppsModal({route, onNavigate}: AppsModalProps): ReactElement {
  const closeModal = (): void => onNavigate(null);

  switch (route.name) {
    case 'appPicker':
      return (
        <AppPickerSheet
          onAppsAdded={appIds => onNavigate({name: 'quickStart', appIds})}
          onClose={closeModal}
        />
      );
    case 'quickStart':
      return (
        <QuickStartModal
          appIds={route.appIds}
          onSetLimitsManually={() =>
            onNavigate(getManualSetupRoute(route.appIds))
          }
          onClose={closeModal}
        />
      );
    case 'ruleEditor':
      return <RuleEditorModal appId={route.appId} onClose={closeModal} />;
    case 'lockNow':
      return <LockNowSheet onClose={closeModal} />;
    case 'history':
      return <HistoryModal onClose={closeModal} />;
  }
}
