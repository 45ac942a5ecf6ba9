import {Dimensions} from 'react-native';

/** Call before rendering. React Native's Jest preset reports a scale of 2, which leaves no room for a header's art. */
export function setFontScale(fontScale: number) {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale}});
}
