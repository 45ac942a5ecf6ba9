import {useContext, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenVisibilityContext} from '../../../entities/Time/ui';
import type {NoticePermission} from '../../../shared/device';
import {useDevice} from '../../../shared/hooks';
import {useToast} from '../../../shared/ui';

interface NoticePermissionState {
  /** Null until the first answer. */
  permission: NoticePermission | null;
  requestPermission(): void;
}

export function useNoticePermission(): NoticePermissionState {
  const {t} = useTranslation();
  const {notifier, usageSource} = useDevice();
  const showToast = useToast();
  const isVisible = useContext(ScreenVisibilityContext);
  const [permission, setPermission] = useState<NoticePermission | null>(null);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    function readPermission(): void {
      notifier.getNoticePermission().then(setPermission, console.error);
    }
    readPermission();
    // This signals when the main activity resumes, such as after Android's settings.
    return usageSource.subscribe(readPermission);
  }, [isVisible, notifier, usageSource]);

  function requestPermission(): void {
    notifier
      .requestNoticePermission()
      .then(setPermission, () =>
        showToast(t('permissions.notice.requestFailed')),
      );
  }

  return {permission, requestPermission};
}
