import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {SegmentedControl, spacing, useLayout} from '../../../shared/ui';
import {useHistory} from '../hooks/useHistory';
import {AppFilter} from './AppFilter';
import {HistoryEmptyState} from './HistoryEmptyState';
import {QuestsCard} from './QuestsCard';
import {UsageCard} from './UsageCard';

const DAY_COUNTS = [7, 30] as const;

export function HistoryContent({
  watchedApps,
}: {
  watchedApps: readonly WatchedApp[];
}): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const [dayCount, setDayCount] = useState<number>(DAY_COUNTS[0]);
  const [selectedAppId, setSelectedAppId] = useState<string | null>(null);
  const hasSeveralApps = watchedApps.length > 1;
  // Undefined for all apps, and after the selected app stops being watched.
  const selectedApp = hasSeveralApps
    ? watchedApps.find(app => app.id === selectedAppId)
    : watchedApps[0];
  const apps = useMemo(
    () => (selectedApp ? [selectedApp] : watchedApps),
    [selectedApp, watchedApps],
  );
  const {usage, capMin, questCounts} = useHistory(apps, dayCount);
  const hasData = usage.averageMs !== null || usage.todayUsedMs > 0;

  return (
    <>
      <View style={isWide ? styles.controlRow : styles.controlColumn}>
        <SegmentedControl
          label={t('history.period')}
          options={DAY_COUNTS.map(value => ({
            value,
            label: t('history.dayCount', {dayCount: value}),
          }))}
          value={dayCount}
          onChange={setDayCount}
          style={isWide && styles.periodInRow}
        />
        {hasSeveralApps && (
          <AppFilter
            apps={watchedApps}
            selectedAppId={selectedApp?.id ?? null}
            onSelect={setSelectedAppId}
          />
        )}
      </View>
      {hasData ? (
        <>
          <UsageCard
            usage={usage}
            capMin={capMin}
            appLabel={selectedApp?.label}
          />
          <QuestsCard counts={questCounts} dayCount={dayCount} />
        </>
      ) : (
        <HistoryEmptyState
          message={
            selectedApp
              ? t('history.empty.oneApp', {app: selectedApp.label})
              : t('history.empty.allApps')
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controlColumn: {gap: spacing.md},
  controlRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xl},
  periodInRow: {width: 200},
});
