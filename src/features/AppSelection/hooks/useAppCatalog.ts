import {useCallback, useEffect, useMemo, useState} from 'react';
import type {LaunchableApp} from '../../../shared/device';
import {useAppDispatch} from '../../../shared/hooks';
import {loadAppCatalog} from '../model/loadAppCatalog';
import {
  createPickerEntries,
  type PickerEntry,
  type UsageTotals,
} from '../model/pickerEntries';

interface AppCatalogState {
  status: 'loading' | 'failed' | 'loaded';
  entries: PickerEntry[];
  order: 'usage' | 'name';
  /** Set when the usage arrived after the list was shown. Rows move only at the user's request. */
  sortByUsage: (() => void) | null;
  reloadCatalog: () => void;
}

export function useAppCatalog(): AppCatalogState {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<AppCatalogState['status']>('loading');
  const [apps, setApps] = useState<LaunchableApp[]>([]);
  const [displayedTotals, setDisplayedTotals] = useState<UsageTotals | null>(
    null,
  );
  const [loadedTotals, setLoadedTotals] = useState<UsageTotals | null>(null);

  const reloadCatalog = useCallback(async () => {
    setStatus('loading');
    try {
      const catalog = await dispatch(loadAppCatalog());
      setApps(catalog.apps);
      setDisplayedTotals(catalog.usageTotals);
      setStatus('loaded');
      setLoadedTotals(await catalog.usageQuery);
    } catch {
      setStatus('failed');
    }
  }, [dispatch]);

  useEffect(() => {
    reloadCatalog();
  }, [reloadCatalog]);

  const entries = useMemo(
    () => createPickerEntries(apps, displayedTotals),
    [apps, displayedTotals],
  );

  return {
    status,
    entries,
    order: displayedTotals ? 'usage' : 'name',
    sortByUsage:
      loadedTotals && !displayedTotals
        ? () => setDisplayedTotals(loadedTotals)
        : null,
    reloadCatalog,
  };
}
