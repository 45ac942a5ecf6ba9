import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {NavigationContainer, useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenVisibilityContext} from '../entities/Time/ui';
import {TabBar} from './TabBar';
import {TABS} from './tabs';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function TabVisibility({children}: PropsWithChildren): ReactElement {
  return (
    <ScreenVisibilityContext value={useIsFocused()}>
      {children}
    </ScreenVisibilityContext>
  );
}

function renderScreenLayout({children}: PropsWithChildren): ReactElement {
  return <TabVisibility>{children}</TabVisibility>;
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const {t} = useTranslation();
  return (
    <NavigationContainer>
      <Tab.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{headerShown: false}}
        tabBar={renderTabBar}>
        {TABS.map(({name, screen, titleKey}) => (
          <Tab.Screen
            key={name}
            name={name}
            component={screen}
            options={{title: t(titleKey)}}
          />
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
