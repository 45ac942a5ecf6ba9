import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer, useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenVisibilityContext} from '../entities/Time/ui';
import {AppsScreen} from '../screens/AppsScreen';
import {BlockerSettingsScreen} from '../screens/BlockerSettingsScreen';
import {CommitmentScreen} from '../screens/CommitmentScreen';
import {RewardsScreen} from '../screens/RewardsScreen';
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

export function TabNavigator(): ReactElement {
  const {t} = useTranslation();
  return (
    <NavigationContainer>
      <Tab.Navigator
        detachInactiveScreens={false}
        screenLayout={renderScreenLayout}
        screenOptions={{headerShown: false}}>
        <Tab.Screen
          name="Apps"
          component={AppsScreen}
          options={{title: t('tabs.apps')}}
        />
        <Tab.Screen
          name="Commitment"
          component={CommitmentScreen}
          options={{title: t('tabs.commitment')}}
        />
        <Tab.Screen
          name="Rewards"
          component={RewardsScreen}
          options={{title: t('tabs.rewards')}}
        />
        <Tab.Screen
          name="Settings"
          component={BlockerSettingsScreen}
          options={{title: t('tabs.settings')}}
        />
      </Tab.Navigator>
    </NavigationContainer>
  );
}
