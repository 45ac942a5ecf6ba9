import type {CSSProperties, ReactElement} from 'react';
import type {LaunchableApp} from '../../../src/shared/device';
import {FICTIONAL_APPS} from '../fictionalApps';
import {Icon} from '../Icon';
import {AppIcon} from './AppIcon';
import {SystemPage} from './SystemPage';

const FEED_ITEM_COUNT = 8;

/** A feed to scroll through, in the app's colour. */
export function FictionalAppScreen({app}: {app: LaunchableApp}): ReactElement {
  const {color, iconName} =
    Object.values(FICTIONAL_APPS).find(
      ({packageName}) => packageName === app.packageName,
    ) ?? FICTIONAL_APPS.notes;
  const style = {'--app-color': color} as CSSProperties;
  return (
    <SystemPage>
      <header className="page-row">
        <AppIcon app={app} />
        <h1>{app.label}</h1>
      </header>
      {Array.from({length: FEED_ITEM_COUNT}, (_, index) => (
        <div key={index} className="feed-item" style={style}>
          <Icon name={iconName} />
        </div>
      ))}
    </SystemPage>
  );
}
