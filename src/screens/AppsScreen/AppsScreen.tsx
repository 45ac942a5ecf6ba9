import type {ReactElement} from 'react';
import {View} from 'react-native';

export function AppsScreen(): ReactElement {
  return <View />;
}
