import type {Engine} from '../engine';
import {i18n} from '../shared/config/i18n';

function logError(error: unknown): void {
  console.error(error);
}

/** Connects the engine's events to the device. This works with no screen open. */
export function addEngineListeners({events, device}: Engine): void {
  const {notifier, haptics} = device;
  events.on('appBlocked', () => haptics.triggerFeedback('impact'));
  events.on('lockCreated', () => haptics.triggerFeedback('impact'));
  events.on('permissionLost', permission => {
    notifier
      .postPermissionNotice({
        channelName: i18n.t('system.notice.channelName'),
        title: i18n.t('system.notice.title'),
        body: i18n.t(`system.notice.${permission}`),
      })
      .catch(logError);
  });
  events.on('permissionsRestored', () => {
    notifier.cancelPermissionNotice().catch(logError);
  });
  events.on('dataErased', () => {
    notifier.cancelPermissionNotice().catch(logError);
  });
  events.on('runFailed', logError);
}
