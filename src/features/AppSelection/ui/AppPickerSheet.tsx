import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch} from '../../../shared/hooks';
import {toggleItem} from '../../../shared/lib/collections';
import {
  Button,
  SearchField,
  SectionHeader,
  Sheet,
  spacing,
  useLayout,
} from '../../../shared/ui';
import {useAppCatalog} from '../hooks/useAppCatalog';
import {watchApps} from '../model';
import {filterPickerEntries} from '../model/pickerEntries';
import {PickerList} from './PickerList';
import {PickerListHeader} from './PickerListHeader';
import {PickerPlaceholder} from './PickerPlaceholder';

interface AppPickerSheetProps {
  /** Called once the apps are saved. It must unmount the sheet. */
  onAppsAdded: (appIds: string[]) => void;
  onClose: () => void;
}

export function AppPickerSheet({
  onAppsAdded,
  onClose,
}: AppPickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isLandscape} = useLayout();
  const {status, entries, order, sortByUsage, reloadCatalog} = useAppCatalog();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const matchingEntries = useMemo(
    () => filterPickerEntries(entries, query),
    [entries, query],
  );
  const toggleApp = useCallback(
    (appId: string) => setSelectedIds(appIds => toggleItem(appIds, appId)),
    [],
  );

  const addSelectedApps = async (): Promise<void> => {
    const apps = entries
      .map(entry => entry.app)
      .filter(app => selectedIds.includes(app.packageName));
    if ((await dispatch(watchApps(apps))) === 'applied') {
      onAppsAdded(apps.map(app => app.packageName));
    }
  };

  const count = selectedIds.length;
  const addButton = (
    <Button
      label={
        count > 0 ? t('appPicker.add', {count}) : t('appPicker.chooseApps')
      }
      size={isLandscape ? 'compact' : 'regular'}
      disabled={count === 0}
      onPress={addSelectedApps}
    />
  );

  // In landscape the keyboard leaves room for one row, so the button joins the search field.
  return (
    <Sheet
      title={t('appPicker.title')}
      size="tall"
      onDismiss={onClose}
      footer={isLandscape ? undefined : addButton}
      header={
        <View style={[styles.header, isLandscape && styles.headerRow]}>
          {!isLandscape && (
            <SectionHeader title={t('appPicker.title')} variant="titleLarge" />
          )}
          <View style={isLandscape && styles.searchInRow}>
            <SearchField
              label={t('appPicker.search')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          {isLandscape && addButton}
        </View>
      }>
      <PickerList
        entries={matchingEntries}
        selectedIds={selectedIds}
        onToggle={toggleApp}
        header={
          // Matches need the little height that the keyboard leaves.
          query === '' ? (
            <PickerListHeader order={order} onSortByUsage={sortByUsage} />
          ) : null
        }
        placeholder={
          <PickerPlaceholder
            status={status}
            hasApps={entries.length > 0}
            onRetry={reloadCatalog}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md},
  headerRow: {flexDirection: 'row', alignItems: 'center'},
  searchInRow: {flex: 1},
});
