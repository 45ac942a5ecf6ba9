import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useDisplay} from '../display';

const NARROW_WIDTH = 360;
const WIDE_WIDTH = 560;
const LARGE_FONT_SCALE = 1.3;

interface Layout {
  /** Of the whole window in dp, system bars included. */
  width: number;
  height: number;
  isLandscape: boolean;
  /** Landscape with room for two columns, which a split-screen pane lacks. */
  isWide: boolean;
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
    isWide: width > height && width >= WIDE_WIDTH,
    isNarrow: width < NARROW_WIDTH,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
