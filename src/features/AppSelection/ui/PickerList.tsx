import {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, type ListRenderItemInfo} from 'react-native';
import {spacing} from '../../../shared/ui';
import type {PickerEntry} from '../model/pickerEntries';
import {PickerRow} from './PickerRow';

/** In viewport heights. The default of 21 mounts some 200 rows, which slows each keystroke. */
const WINDOW_SIZE = 7;

interface PickerListProps {
  entries: PickerEntry[];
  selectedIds: readonly string[];
  onToggle: (appId: string) => void;
  header: ReactElement | null;
  /** Replaces `header` and the rows while `entries` is empty. */
  placeholder: ReactElement;
}

function getEntryKey(entry: PickerEntry): string {
  return entry.app.packageName;
}

export function PickerList({
  entries,
  selectedIds,
  onToggle,
  header,
  placeholder,
}: PickerListProps): ReactElement {
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  // A new search or order starts at its first row.
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [entries]);

  const renderRow = ({item}: ListRenderItemInfo<PickerEntry>): ReactElement => (
    <PickerRow
      entry={item}
      isSelected={selectedIds.includes(getEntryKey(item))}
      onToggle={onToggle}
    />
  );

  return (
    <BottomSheetFlatList
      ref={listRef}
      data={entries}
      keyExtractor={getEntryKey}
      renderItem={renderRow}
      ListHeaderComponent={entries.length > 0 ? header : null}
      ListEmptyComponent={placeholder}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
