import type {ComponentType, ReactElement} from 'react';
import {BlockOverlayScreen} from '../screens/BlockOverlayScreen';
import {UnexpectedErrorScreen} from '../screens/StartupScreen';
import type {DeviceServices} from '../shared/device';
import {DarkTheme} from '../shared/ui';
import {createCore, type Core} from './createCore';
import {MainContent} from './MainContent';
import {RootProviders} from './providers/RootProviders';

export interface App extends Core {
  MainRoot: ComponentType;
  OverlayRoot: ComponentType;
}

function renderMainError(restart: () => void): ReactElement {
  return <UnexpectedErrorScreen onRestart={restart} />;
}

/** Starts the engine and returns the two React roots. The entry point adds the display provider. */
export function createApp(device: DeviceServices): App {
  const core = createCore(device);

  function renderOverlayError(restart: () => void): ReactElement {
    return (
      <DarkTheme>
        <UnexpectedErrorScreen
          onRestart={restart}
          onNavigateHome={() => device.overlayHost.navigateHome()}
        />
      </DarkTheme>
    );
  }

  function MainRoot(): ReactElement {
    return (
      <RootProviders core={core} renderError={renderMainError}>
        <MainContent engine={core.engine} />
      </RootProviders>
    );
  }

  function OverlayRoot(): ReactElement {
    return (
      <RootProviders core={core} renderError={renderOverlayError}>
        <DarkTheme>
          <BlockOverlayScreen />
        </DarkTheme>
      </RootProviders>
    );
  }

  return {...core, MainRoot, OverlayRoot};
}
