import type {ReactElement} from 'react';
import type {DeviceProps} from '../deviceProps';
import {FictionalAppScreen} from './FictionalAppScreen';
import {HomeScreen} from './HomeScreen';
import {SettingsAppScreen, SettingsPageScreen} from './SettingsScreen';

/** Whatever is in front, other than our own activities. */
export function ForegroundScreen(props: DeviceProps): ReactElement | null {
  const {foreground, apps} = props.state;
  switch (foreground.kind) {
    case 'mainActivity':
      return null;
    case 'settings':
      return <SettingsPageScreen {...props} page={foreground.page} />;
    case 'app': {
      const app = apps.find(
        ({packageName}) => packageName === foreground.packageName,
      )!;
      return app.role === 'settings' ? (
        <SettingsAppScreen {...props} />
      ) : (
        <FictionalAppScreen key={app.packageName} app={app} />
      );
    }
    default:
      return <HomeScreen {...props} />;
  }
}
