import type {ReactElement} from 'react';
import type {DeviceState} from '../../device';
import {formatClockTime} from '../formatClock';
import {Icon} from '../Icon';

interface SystemBarsProps {
  state: DeviceState;
  hasDarkIcons: boolean;
}

export function SystemBars({
  state,
  hasDarkIcons,
}: SystemBarsProps): ReactElement {
  return (
    <div aria-hidden>
      <div className={hasDarkIcons ? 'status-bar dark-content' : 'status-bar'}>
        <time>{formatClockTime(state)}</time>
        {state.notice && <Icon name="shield-alert" />}
        <Icon name="wifi-strength-4" />
        <Icon name="signal-cellular-3" />
        <Icon name="battery-80" />
      </div>
      <div className="camera" />
      <div className="gesture-bar" />
    </div>
  );
}
