import type {
  NoticePermission,
  Notifier,
  PermissionNoticeText,
} from '../../src/shared/device';
import type {AppProcess} from './AppProcess';
import type {Environment} from './environment';

const NOTICE_PERMISSION_API_LEVEL = 33;

export class SimulatedNotifier {
  /** The notice in the notification shade. It outlives the process. */
  visibleNotice: PermissionNoticeText | null = null;
  private permission: NoticePermission;
  private readonly environment: Environment;

  constructor(environment: Environment, permission: NoticePermission) {
    this.environment = environment;
    this.permission = permission;
  }

  getPermission(): NoticePermission {
    return this.environment.apiLevel < NOTICE_PERMISSION_API_LEVEL
      ? 'notRequired'
      : this.permission;
  }

  setPermission(permission: NoticePermission): void {
    this.permission = permission;
    this.showNotice(this.visibleNotice);
  }

  createService(process: AppProcess): Notifier {
    return {
      postPermissionNotice: text =>
        process.runRequest(() => {
          this.environment.measurements.postedNotices.push(text);
          this.showNotice(text);
        }),
      cancelPermissionNotice: () =>
        process.runRequest(() => this.showNotice(null)),
      getNoticePermission: () => process.runRequest(() => this.getPermission()),
      requestNoticePermission: () =>
        process.runRequest(() => {
          const {deniesNoticeRequests} = this.environment.faults;
          if (this.permission === 'denied' && !deniesNoticeRequests) {
            this.setPermission('granted');
          }
          return this.getPermission();
        }),
    };
  }

  private showNotice(text: PermissionNoticeText | null): void {
    this.visibleNotice = this.getPermission() === 'denied' ? null : text;
    this.environment.notifyObservers();
  }
}
