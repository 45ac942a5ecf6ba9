import notifee, {AndroidImportance, AndroidStyle} from '@notifee/react-native';
import {PermissionsAndroid, Platform} from 'react-native';
import type {NoticePermission, Notifier, PermissionNoticeText} from '../device';

const CHANNEL_ID = 'permission-notice';
const NOTIFICATION_ID = 'permission-notice';
const SMALL_ICON_NAME = 'ic_notification';
const NOTIFICATION_PERMISSION = 'android.permission.POST_NOTIFICATIONS';
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

async function postPermissionNotice(text: PermissionNoticeText): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: text.channelName,
    importance: AndroidImportance.DEFAULT,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: text.title,
    body: text.body,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON_NAME,
      style: {type: AndroidStyle.BIGTEXT, text: text.body},
      onlyAlertOnce: true,
      // The ID `default` opens the launcher activity.
      pressAction: {id: 'default'},
    },
  });
}

async function getNoticePermission(): Promise<NoticePermission> {
  if (Number(Platform.Version) < NOTIFICATION_PERMISSION_API_LEVEL) {
    return 'notRequired';
  }
  const isGranted = await PermissionsAndroid.check(NOTIFICATION_PERMISSION);
  return isGranted ? 'granted' : 'denied';
}

export function createAndroidNotifier(): Notifier {
  // Notifee runs a headless task for each background event, and warns unless it has a handler.
  notifee.onBackgroundEvent(() => Promise.resolve());

  // Android answers `never_ask_again` both when the user declines its last prompt and when it
  // shows none. Only the second should open the settings.
  let isLastPromptNext = false;

  async function requestNoticePermission(): Promise<NoticePermission> {
    const permission = await getNoticePermission();
    if (permission !== 'denied') {
      return permission;
    }
    const result = await PermissionsAndroid.request(NOTIFICATION_PERMISSION);
    if (result === 'never_ask_again' && !isLastPromptNext) {
      await notifee.openNotificationSettings();
    }
    isLastPromptNext = result === 'denied';
    return result === 'granted' ? 'granted' : 'denied';
  }

  return {
    postPermissionNotice,
    cancelPermissionNotice: () =>
      notifee.cancelDisplayedNotification(NOTIFICATION_ID),
    getNoticePermission,
    requestNoticePermission,
  };
}
