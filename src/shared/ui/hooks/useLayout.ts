import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useDisplay} from '../display';

const NARROW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

export interface Layout {
  /** Of the whole window in dp, system bars included. */
  width: number;
  height: number;
  isLandscape: boolean;
  isNarrow: boolean;
  isLargeText: boolean;
}

export function useLayout(): Layout {
  const {width, height} = useSafeAreaFrame();
  const {fontScale} = useDisplay();
  return {
    width,
    height,
    isLandscape: width > height,
    isNarrow: width < NARROW_WIDTH,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
