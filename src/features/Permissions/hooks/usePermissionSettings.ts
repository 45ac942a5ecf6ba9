import {useState} from 'react';
import type {Permission} from '../../../entities/Permission';
import {useDevice} from '../../../shared/hooks';

export interface PermissionSettings {
  openSettings(permission: Permission): void;
  /** The permission whose settings screen was opened last. */
  openedPermission: Permission | null;
  /** The permission whose settings screen could not be opened. */
  failedPermission: Permission | null;
  clearFailure(): void;
}

/** The caller renders `SettingsFailureDialog` with the result. */
export function usePermissionSettings(): PermissionSettings {
  const {usageSource} = useDevice();
  const [openedPermission, setOpenedPermission] = useState<Permission | null>(
    null,
  );
  const [failedPermission, setFailedPermission] = useState<Permission | null>(
    null,
  );

  function openSettings(permission: Permission): void {
    const request =
      permission === 'usage'
        ? usageSource.openUsageSettings()
        : usageSource.openOverlaySettings();
    request.then(
      () => setOpenedPermission(permission),
      () => setFailedPermission(permission),
    );
  }

  return {
    openSettings,
    openedPermission,
    failedPermission,
    clearFailure: () => setFailedPermission(null),
  };
}
