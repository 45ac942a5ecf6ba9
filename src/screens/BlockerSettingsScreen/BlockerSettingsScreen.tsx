import type {ReactElement} from 'react';
import {View} from 'react-native';

export function BlockerSettingsScreen(): ReactElement {
  return <View />;
}
