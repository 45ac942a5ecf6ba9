import {AppRegistry} from 'react-native';
import {createApp} from './src/app';
import {MAIN_ROOT_NAME, OVERLAY_ROOT_NAME} from './src/shared/device';
import {createAndroidDeviceServices} from './src/shared/native';
import {PhoneDisplayProvider} from './src/shared/ui/display';

// This starts the engine. It stays at module scope, because after a boot no root is mounted.
const {MainRoot, OverlayRoot} = createApp(createAndroidDeviceServices());

function PhoneMainRoot() {
  return (
    <PhoneDisplayProvider>
      <MainRoot />
    </PhoneDisplayProvider>
  );
}

function PhoneOverlayRoot() {
  return (
    <PhoneDisplayProvider>
      <OverlayRoot />
    </PhoneDisplayProvider>
  );
}

AppRegistry.registerComponent(MAIN_ROOT_NAME, () => PhoneMainRoot);
AppRegistry.registerComponent(OVERLAY_ROOT_NAME, () => PhoneOverlayRoot);
