import {useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../../hooks';

/** In dp. Wider content is centred. */
const MAX_CONTENT_WIDTH = 680;

export interface SidePadding {
  paddingLeft: number;
  paddingRight: number;
}

/** Returns the padding that keeps content `padding` dp clear of the side insets. */
export function useSidePadding(padding: number): SidePadding {
  const insets = useSafeAreaInsets();
  const centeringMargin = (useLayout().width - MAX_CONTENT_WIDTH) / 2;
  const paddingLeft = Math.max(insets.left + padding, centeringMargin);
  const paddingRight = Math.max(insets.right + padding, centeringMargin);
  return useMemo(
    () => ({paddingLeft, paddingRight}),
    [paddingLeft, paddingRight],
  );
}
