import type {PropsWithChildren, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {i18n} from '../../shared/config/i18n';
import {DeviceContext} from '../../shared/hooks';
import {UiProvider} from '../../shared/ui';
import type {Core} from '../createCore';

/** Each activity has its own React root, and so its own providers over the one store. */
export function RootProviders({
  core,
  children,
}: PropsWithChildren<{core: Core}>): ReactElement {
  return (
    <Provider store={core.store}>
      <DeviceContext value={core.engine.device}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <UiProvider>{children}</UiProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </DeviceContext>
    </Provider>
  );
}
