import type {ParseKeys} from 'i18next';
import type {ComponentType} from 'react';
import {AppsScreen} from '../screens/AppsScreen';
import {BlockerSettingsScreen} from '../screens/BlockerSettingsScreen';
import {CommitmentScreen} from '../screens/CommitmentScreen';
import {RewardsScreen} from '../screens/RewardsScreen';
import type {IconName} from '../shared/ui';
import type {TabParamList} from './types';

interface TabDefinition {
  name: keyof TabParamList;
  screen: ComponentType;
  titleKey: ParseKeys;
  icon: IconName;
  selectedIcon: IconName;
}

export const TABS = [
  {
    name: 'Apps',
    screen: AppsScreen,
    titleKey: 'tabs.apps',
    icon: 'view-grid-outline',
    selectedIcon: 'view-grid',
  },
  {
    name: 'Commitment',
    screen: CommitmentScreen,
    titleKey: 'tabs.commitment',
    icon: 'script-text-outline',
    selectedIcon: 'script-text',
  },
  {
    name: 'Rewards',
    screen: RewardsScreen,
    titleKey: 'tabs.rewards',
    icon: 'castle',
    selectedIcon: 'castle',
  },
  {
    name: 'Settings',
    screen: BlockerSettingsScreen,
    titleKey: 'tabs.settings',
    icon: 'cog-outline',
    selectedIcon: 'cog',
  },
] as const satisfies readonly TabDefinition[];
