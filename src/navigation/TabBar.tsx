import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectPendingChanges} from '../entities/PendingChange';
import {useAppSelector} from '../shared/hooks';
import {createStyleHook} from '../shared/ui';
import {TabBarItem} from './TabBarItem';
import {TABS} from './tabs';

export function TabBar({
  state: {index: selectedIndex},
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const pendingChangeCount = useAppSelector(
    state => selectPendingChanges(state).length,
  );
  const insetPadding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.bar, insetPadding]}>
      <View role="tablist" style={styles.items}>
        {TABS.map((tab, index) => (
          <TabBarItem
            key={tab.name}
            title={t(tab.titleKey)}
            icon={index === selectedIndex ? tab.selectedIcon : tab.icon}
            isSelected={index === selectedIndex}
            pendingChangeCount={
              tab.name === 'Commitment' ? pendingChangeCount : 0
            }
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  items: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 680,
    paddingHorizontal: spacing.sm,
  },
}));
