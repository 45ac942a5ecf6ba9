import {nativeNotifee} from './fakeNativeModules';
import {PermissionsAndroid, Platform} from 'react-native';
import type {PermissionStatus} from 'react-native';
import {createAndroidNotifier} from '../../../src/shared/native/androidNotifier';

const TEXT = {
  channelName: 'Lost permissions',
  title: 'Blocking has stopped',
  body: 'Usage access is off.',
};

function setApiLevel(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function setRequestResult(result: PermissionStatus) {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
}

beforeEach(() => {
  setApiLevel(33);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  nativeNotifee.createChannel.mockResolvedValue(null);
  nativeNotifee.displayNotification.mockResolvedValue(null);
});

it('posts the notice on the channel that it creates', async () => {
  await createAndroidNotifier().postPermissionNotice(TEXT);

  const [channel] = nativeNotifee.createChannel.mock.calls[0];
  expect(nativeNotifee.displayNotification.mock.calls[0][0]).toMatchObject({
    title: 'Blocking has stopped',
    body: 'Usage access is off.',
    android: {channelId: channel.id},
  });
});

it('posts a notice that opens the app', async () => {
  await createAndroidNotifier().postPermissionNotice(TEXT);

  expect(nativeNotifee.displayNotification.mock.calls[0][0]).toMatchObject({
    android: {pressAction: {launchActivity: 'default'}},
  });
});

it('cancels the notice that it posted', async () => {
  const notifier = createAndroidNotifier();
  await notifier.postPermissionNotice(TEXT);

  await notifier.cancelPermissionNotice();

  const [notification] = nativeNotifee.displayNotification.mock.calls[0];
  const [cancelledIds] =
    nativeNotifee.cancelAllNotificationsWithIds.mock.calls[0];
  expect(cancelledIds).toEqual([notification.id]);
});

it('needs no permission on Android 12', async () => {
  setApiLevel(32);

  expect(await createAndroidNotifier().getNoticePermission()).toBe('notRequired');
});

it('reports a missing permission on Android 13', async () => {
  expect(await createAndroidNotifier().getNoticePermission()).toBe('denied');
});

it('reports a permission granted at the prompt', async () => {
  setRequestResult('granted');

  expect(await createAndroidNotifier().requestNoticePermission()).toBe('granted');
});

it('opens the notification settings when Android no longer prompts', async () => {
  setRequestResult('never_ask_again');

  await createAndroidNotifier().requestNoticePermission();

  expect(nativeNotifee.openNotificationSettings).toHaveBeenCalledTimes(1);
});

it('opens no settings when the user declines both prompts', async () => {
  const notifier = createAndroidNotifier();

  setRequestResult('denied');
  await notifier.requestNoticePermission();
  setRequestResult('never_ask_again');
  await notifier.requestNoticePermission();

  expect(nativeNotifee.openNotificationSettings).not.toHaveBeenCalled();
});
