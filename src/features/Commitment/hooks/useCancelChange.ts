import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../../shared/hooks';
import {TAP_GUARD_MS, useToast} from '../../../shared/ui';
import {cancelPendingChange} from '../model';

/**
 * Returns a stable `cancelChange`. It ignores the second tap of a double tap, which would land
 * on the card that moves up and discard that change's wait too.
 */
export function useCancelChange(): (changeId: string) => Promise<void> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isIgnoringTaps = useRef(false);

  return useCallback(
    async changeId => {
      if (isIgnoringTaps.current) {
        return;
      }
      isIgnoringTaps.current = true;
      setTimeout(() => {
        isIgnoringTaps.current = false;
      }, TAP_GUARD_MS);
      if ((await dispatch(cancelPendingChange(changeId))) === 'applied') {
        showToast(t('commitment.pending.cancelled'));
      }
    },
    [dispatch, showToast, t],
  );
}
