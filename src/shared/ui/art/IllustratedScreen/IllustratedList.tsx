import {useCallback, type ReactElement, type ReactNode} from 'react';
import {View, type ListRenderItemInfo} from 'react-native';
import Animated from 'react-native-reanimated';
import {spacing} from '../../theme';
import {
  IllustratedHeader,
  type IllustratedHeaderProps,
} from './IllustratedHeader';
import {StatusBarScrim, useScrimScroll} from './StatusBarScrim';
import {useStyles} from './styles';
import {useSidePadding} from './useSidePadding';

/** In viewport heights. The default of 21 mounts dozens of unseen items as the tab opens. */
const WINDOW_SIZE = 5;

interface IllustratedListProps<Item> extends IllustratedHeaderProps {
  /** The panel's content above the items. */
  children?: ReactNode;
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
}

/** An `IllustratedScreen` for a tab whose panel ends in a virtualised list. */
export function IllustratedList<Item>({
  children,
  items,
  getItemKey,
  renderItem,
  ...header
}: IllustratedListProps<Item>): ReactElement {
  const styles = useStyles();
  const sidePadding = useSidePadding(spacing.lg);
  const {scrimOpacity, handleScroll} = useScrimScroll();
  const renderRow = useCallback(
    ({item}: ListRenderItemInfo<Item>) => (
      <View style={[styles.listItem, sidePadding]}>{renderItem(item)}</View>
    ),
    [renderItem, sidePadding, styles],
  );

  return (
    <View style={styles.screen}>
      <Animated.FlatList
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            <IllustratedHeader {...header} sidePadding={sidePadding} />
            <View style={[styles.panel, styles.listPanel, sidePadding]}>
              {children}
            </View>
          </>
        }
        windowSize={WINDOW_SIZE}
        contentContainerStyle={styles.listContent}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      />
      <StatusBarScrim opacity={scrimOpacity} />
    </View>
  );
}
