import type {ReactElement} from 'react';
import HelmMark from '../../../src/shared/assets/art/helm-mark.svg';
import type {LaunchableApp} from '../../../src/shared/device';

export function AppIcon({app}: {app: LaunchableApp}): ReactElement {
  return app.iconUri ? (
    <img className="app-icon" src={app.iconUri} alt="" />
  ) : (
    <span className="app-icon" />
  );
}

export function OwnAppIcon(): ReactElement {
  return (
    <span className="app-icon" aria-hidden>
      <HelmMark width={56} height={56} />
    </span>
  );
}
