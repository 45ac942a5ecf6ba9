import type {
  HapticFeedback,
  PermissionNoticeText,
} from '../../src/shared/device';

export interface WriteRecord {
  elapsedMs: number;
  keys: string[];
  /** Keys and values, in UTF-8. */
  byteCount: number;
  isCommitted: boolean;
}

/** Totals since the simulation started, over all processes. Times are true elapsed times. */
export interface Measurements {
  nativeQueryCount: number;
  appQueryCount: number;
  /** One record per `writeItems` call, failed ones included. */
  writes: WriteRecord[];
  removalCount: number;
  showBlockOverlayTimesMs: number[];
  /** One entry per `postPermissionNotice` call, also while notifications are denied. */
  postedNotices: PermissionNoticeText[];
  haptics: HapticFeedback[];
  maintenanceRunCount: number;
  processStartCount: number;
}

export function createMeasurements(): Measurements {
  return {
    nativeQueryCount: 0,
    appQueryCount: 0,
    writes: [],
    removalCount: 0,
    showBlockOverlayTimesMs: [],
    postedNotices: [],
    haptics: [],
    maintenanceRunCount: 0,
    processStartCount: 0,
  };
}
