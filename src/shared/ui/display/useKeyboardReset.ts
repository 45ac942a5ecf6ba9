import {useEffect} from 'react';
import {DeviceEventEmitter, Keyboard, type KeyboardEvent} from 'react-native';

function emitKeyboardHide(): void {
  const metrics = Keyboard.metrics();
  if (!metrics) {
    return;
  }
  const event: KeyboardEvent = {
    duration: 0,
    easing: 'keyboard',
    endCoordinates: {
      ...metrics,
      screenY: metrics.screenY + metrics.height,
      height: 0,
    },
  };
  DeviceEventEmitter.emit('keyboardDidHide', event);
}

/**
 * Emits `keyboardDidHide` when the calling root unmounts with the keyboard open. Keyboard events
 * reach both roots and come from layout passes, which a stopped activity no longer runs. Without
 * this event, the other root would keep its padding for a keyboard that has closed.
 */
export function useKeyboardReset(): void {
  useEffect(() => emitKeyboardHide, []);
}
