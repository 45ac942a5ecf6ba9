import type {ReactElement} from 'react';
import type {DeviceProps} from '../deviceProps';
import {formatClockTime, formatLocalTime} from '../formatClock';
import {AppIcon, OwnAppIcon} from './AppIcon';

export function HomeScreen({device, state}: DeviceProps): ReactElement {
  return (
    <section className="system layer padded home-screen" aria-label="Launcher">
      <p className="home-clock">
        <time>{formatClockTime(state)}</time>
        {formatLocalTime(state, 'dddd D MMMM')}
      </p>
      <div className="app-grid">
        {state.apps.map(app => (
          <button
            key={app.packageName}
            onClick={() => device.openApp(app.packageName)}>
            <AppIcon app={app} />
            {app.label}
          </button>
        ))}
        <button onClick={() => device.openMainActivity()}>
          <OwnAppIcon />
          Blocker Quests
        </button>
      </div>
    </section>
  );
}
