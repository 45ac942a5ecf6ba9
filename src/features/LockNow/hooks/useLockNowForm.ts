import {useState} from 'react';
import type {LockDuration} from '../../../entities/Lock';
import {selectWatchedApps, type WatchedApp} from '../../../entities/WatchedApp';
import {useAppDispatch, useAppSelector} from '../../../shared/hooks';
import {toggleItem} from '../../../shared/lib/collections';
import {lockApps} from '../model';

export const LOCK_NOW_DURATIONS = [25, 50, 120, 'midnight'] as const;

interface LockNowForm {
  apps: WatchedApp[];
  selectedIds: string[];
  duration: LockDuration;
  canSubmit: boolean;
  toggleApp: (appId: string) => void;
  toggleAllApps: () => void;
  setDuration: (duration: LockDuration) => void;
  submitForm: () => Promise<void>;
}

/** Starts with every app and, since a lock cannot be undone, the shortest duration. */
export function useLockNowForm(onLocked: () => void): LockNowForm {
  const dispatch = useAppDispatch();
  const apps = useAppSelector(selectWatchedApps);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [duration, setDuration] = useState<LockDuration>(LOCK_NOW_DURATIONS[0]);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const appIds = apps.map(app => app.id);
  const selectedIds = appIds.filter(appId => !excludedIds.includes(appId));

  const submitForm = async (): Promise<void> => {
    setIsSubmitting(true);
    const result = await dispatch(lockApps(selectedIds, duration));
    setIsSubmitting(false);
    if (result !== 'failed') {
      onLocked();
    }
  };

  return {
    apps,
    selectedIds,
    duration,
    canSubmit: selectedIds.length > 0 && !isSubmitting,
    toggleApp: appId => setExcludedIds(ids => toggleItem(ids, appId)),
    toggleAllApps: () =>
      setExcludedIds(selectedIds.length === appIds.length ? appIds : []),
    setDuration,
    submitForm,
  };
}
