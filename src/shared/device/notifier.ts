export interface PermissionNoticeText {
  channelName: string;
  title: string;
  body: string;
}

/** `notRequired` means Android 12 or earlier, where notifications need no permission. */
export type NoticePermission = 'granted' | 'denied' | 'notRequired';

export interface Notifier {
  postPermissionNotice(text: PermissionNoticeText): Promise<void>;
  cancelPermissionNotice(): Promise<void>;
  getNoticePermission(): Promise<NoticePermission>;
  /** Shows Android's prompt, or the notification settings once Android no longer prompts. */
  requestNoticePermission(): Promise<NoticePermission>;
}
