import {render} from '@testing-library/react-native';
import type {PropsWithChildren, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {i18n} from '../../../config/i18n';
import {UiProvider} from '..';

function Providers({children}: PropsWithChildren) {
  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <UiProvider>{children}</UiProvider>
      </GestureHandlerRootView>
    </I18nextProvider>
  );
}

export function renderWithUi(element: ReactElement) {
  return render(element, {wrapper: Providers});
}
