import {Dimensions} from 'react-native';

/** Call before rendering. The scale lasts to the end of the test file. */
export function setFontScale(fontScale: number) {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale}});
}
