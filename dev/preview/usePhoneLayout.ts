import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import type {EdgeInsets, Rect} from 'react-native-safe-area-context';
import {displaySettings} from './displaySettings';
import {useObservable} from './observable';

export interface PhoneLayout {
  /** The window is phone-sized: the screen fills it, and the panel folds away. */
  isFullWindow: boolean;
  isLandscape: boolean;
  frame: Rect;
  insets: EdgeInsets;
  /** Shrinks the framed phone to fit the window. */
  scale: number;
}

const SHORT_SIDE_DP = 390;
const LONG_SIDE_DP = 844;
const MAX_PHONE_WINDOW_SIDE_PX = 520;
const MIN_FRAMED_WINDOW_WIDTH_PX = 760;

/** The window space that the panel, the bezel and the navigation controls take. */
const RESERVED_WIDTH_PX = 460;
const RESERVED_HEIGHT_PX = 108;

const PORTRAIT_INSETS = {top: 40, right: 0, bottom: 24, left: 0};
const LANDSCAPE_INSETS = {top: 24, right: 0, bottom: 24, left: 40};

export function usePhoneLayout(): PhoneLayout {
  const {width, height} = useWindowDimensions();
  const {orientation} = useObservable(displaySettings);

  return useMemo(() => {
    const isFullWindow =
      width < MIN_FRAMED_WINDOW_WIDTH_PX || height < MAX_PHONE_WINDOW_SIDE_PX;
    const framedSize =
      orientation === 'landscape'
        ? {width: LONG_SIDE_DP, height: SHORT_SIDE_DP}
        : {width: SHORT_SIDE_DP, height: LONG_SIDE_DP};
    const size = isFullWindow ? {width, height} : framedSize;
    const isLandscape = size.width > size.height;
    const framedScale = Math.min(
      1,
      (width - RESERVED_WIDTH_PX) / size.width,
      (height - RESERVED_HEIGHT_PX) / size.height,
    );
    return {
      isFullWindow,
      isLandscape,
      frame: {x: 0, y: 0, ...size},
      insets: isLandscape ? LANDSCAPE_INSETS : PORTRAIT_INSETS,
      scale: isFullWindow ? 1 : framedScale,
    };
  }, [width, height, orientation]);
}
