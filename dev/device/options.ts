import type {NoticePermission, StorageItems} from '../../src/shared/device';
import type {InstalledApp} from './AppCatalog';
import type {Faults} from './faults';

export interface Permissions {
  usage: boolean;
  overlay: boolean;
}

export interface SimulatedDeviceOptions {
  /** An IANA name, such as `Europe/Berlin`. */
  timeZone: string;
  /** Local time, such as `2027-01-11T09:00:00`. */
  startTime: string;
  seed?: number;
  /** Replaces `DEFAULT_APPS`. The launcher is always installed. */
  apps?: readonly InstalledApp[];
  /** Both are granted by default. */
  permissions?: Partial<Permissions>;
  /** `granted` by default, and always `notRequired` below API 33. */
  noticePermission?: NoticePermission;
  /** 36 by default. */
  apiLevel?: number;
  /** True by default. */
  is24HourFormat?: boolean;
  storageItems?: StorageItems;
  faults?: Partial<Faults>;
}
