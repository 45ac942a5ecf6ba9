import type {
  ClockReading,
  CoverWindowText,
  HapticFeedback,
  LaunchableApp,
  NoticePermission,
  OverlayStatus,
  PermissionNoticeText,
} from '../../src/shared/device';
import type {Foreground} from './ActivityStack';
import type {AndroidSystem} from './AndroidSystem';
import type {Faults} from './faults';
import type {Permissions} from './options';
import type {TimePickerDialog} from './SimulatedTimePicker';

/** An immutable snapshot of the phone. */
export interface DeviceState {
  foreground: Foreground;
  overlay: OverlayStatus;
  coverWindow: CoverWindowText | null;
  pictureInPicturePackageName: string | null;
  isScreenOn: boolean;
  isLocked: boolean;
  isCallActive: boolean;
  clock: ClockReading;
  timeZone: string;
  /** YYYY-MM-DDTHH:mm:ss. */
  localTime: string;
  apps: LaunchableApp[];
  hasCachedIcons: boolean;
  permissions: Permissions;
  noticePermission: NoticePermission;
  notice: PermissionNoticeText | null;
  timePicker: TimePickerDialog | null;
  haptics: HapticFeedback[];
  /** Differs for each process, and is null while none runs. */
  processId: number | null;
  isServiceRunning: boolean;
  isJobScheduled: boolean;
  pollIntervalMs: number | null;
  faults: Faults;
}

export function readDeviceState(system: AndroidSystem): DeviceState {
  const {backgroundWork, catalog, notifier, process, screen, stack} = system;
  const {clock, faults, measurements, permissions} = system.environment;
  return {
    foreground: stack.foreground,
    overlay: system.overlay.getStatus(),
    coverWindow: system.overlay.getVisibleCoverWindow(),
    pictureInPicturePackageName: stack.pictureInPicturePackageName,
    isScreenOn: screen.isOn,
    isLocked: screen.isLocked,
    isCallActive: system.isCallActive,
    clock: clock.readClock(),
    timeZone: clock.timeZone.name,
    localTime: clock.timeZone.formatLocalTime(clock.getWallMs()),
    apps: catalog.listApps(),
    hasCachedIcons: catalog.hasCachedIcons,
    permissions: {...permissions},
    noticePermission: notifier.getPermission(),
    notice: notifier.visibleNotice,
    timePicker: system.timePicker.openDialog,
    haptics: [...measurements.haptics],
    processId: process ? measurements.processStartCount : null,
    isServiceRunning: backgroundWork.isServiceRunning,
    isJobScheduled: backgroundWork.isJobScheduled(),
    pollIntervalMs: process?.poll.getIntervalMs() ?? null,
    faults: {...faults},
  };
}
