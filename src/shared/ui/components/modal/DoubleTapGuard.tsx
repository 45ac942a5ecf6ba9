import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTopLayer} from './LayerStack';

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Absorbs touches after any layer opens or closes. The second tap of a double tap would otherwise
 * press whatever has appeared under the finger, such as "Save" under a sheet's "Done".
 */
export function DoubleTapGuard(): ReactElement | null {
  const topLayerId = useTopLayer()?.id;
  const [settledLayerId, setSettledLayerId] = useState(topLayerId);
  const isSettled = topLayerId === settledLayerId;

  useEffect(() => {
    if (isSettled) {
      return;
    }
    const timeoutId = setTimeout(
      () => setSettledLayerId(topLayerId),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isSettled, topLayerId]);

  return isSettled ? null : (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
