import type {PropsWithChildren, ReactElement} from 'react';
import {Portal} from 'react-native-paper';
import {ThemeProvider} from '../theme';
import {DoubleTapGuard} from './modal/DoubleTapGuard';
import {BaseLayer, LayerStackProvider} from './modal/LayerStack';
import {ToastProvider} from './Toast';

/**
 * The theme, toasts and the host of sheets, dialogs and modals. Their content
 * sees only the providers above this one.
 */
export function UiProvider({children}: PropsWithChildren): ReactElement {
  return (
    <ThemeProvider>
      <LayerStackProvider>
        <ToastProvider>
          <Portal.Host>
            <BaseLayer>{children}</BaseLayer>
          </Portal.Host>
          <DoubleTapGuard />
        </ToastProvider>
      </LayerStackProvider>
    </ThemeProvider>
  );
}
