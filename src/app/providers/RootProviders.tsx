import type {ReactElement, ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {i18n} from '../../shared/config/i18n';
import {DeviceContext} from '../../shared/hooks';
import {ThemeProvider, UiProvider} from '../../shared/ui';
import type {Core} from '../createCore';
import {ErrorBoundary} from './ErrorBoundary';

interface RootProvidersProps {
  core: Core;
  renderError: (restart: () => void) => ReactNode;
  children: ReactNode;
}

/** Each activity has its own React root, and so its own providers over the one store. */
export function RootProviders({
  core,
  renderError,
  children,
}: RootProvidersProps): ReactElement {
  return (
    <Provider store={core.store}>
      <DeviceContext value={core.engine.device}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            {/* Above UiProvider, which hosts the content of sheets, dialogs and modals. */}
            <ErrorBoundary
              renderFallback={restart => (
                <ThemeProvider>{renderError(restart)}</ThemeProvider>
              )}>
              <UiProvider>{children}</UiProvider>
            </ErrorBoundary>
          </GestureHandlerRootView>
        </I18nextProvider>
      </DeviceContext>
    </Provider>
  );
}
