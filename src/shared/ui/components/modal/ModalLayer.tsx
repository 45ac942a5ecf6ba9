import {useLayoutEffect, type ReactElement, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useBackHandler} from '../../hooks';
import {useLayer} from './LayerStack';

interface ModalLayerProps {
  /** Names the layer for screen readers. */
  label: string;
  /** Called on Android Back. Without it, Back goes to the previous handler. */
  onDismiss?: () => void;
  footerHeight?: number;
  children: ReactNode;
}

/** Covers the window while mounted, and hides what is under it from screen readers. */
export function ModalLayer({
  label,
  onDismiss,
  footerHeight = 0,
  children,
}: ModalLayerProps): ReactElement {
  const {isTopLayer} = useLayer(footerHeight);
  useBackHandler(onDismiss);
  // Otherwise a covered field keeps the focus, and its keyboard covers this layer.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        aria-hidden={!isTopLayer}
        collapsable={false}
        style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
