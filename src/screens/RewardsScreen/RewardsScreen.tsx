import type {ReactElement} from 'react';
import {View} from 'react-native';

export function RewardsScreen(): ReactElement {
  return <View />;
}
