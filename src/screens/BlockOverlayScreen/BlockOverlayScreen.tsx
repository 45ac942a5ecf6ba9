import type {ReactElement} from 'react';
import {View} from 'react-native';

export function BlockOverlayScreen(): ReactElement {
  return <View />;
}
