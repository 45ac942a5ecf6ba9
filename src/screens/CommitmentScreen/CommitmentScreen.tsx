import type {ReactElement} from 'react';
import {View} from 'react-native';

export function CommitmentScreen(): ReactElement {
  return <View />;
}
