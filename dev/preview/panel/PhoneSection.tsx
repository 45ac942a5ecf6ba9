import type {ReactElement} from 'react';
import type {DeviceProps} from '../deviceProps';
import {Switch} from '../Switch';

const REBOOT_DURATION_MS = 30_000;

export function PhoneSection({device, state}: DeviceProps): ReactElement {
  const {faults, permissions} = state;
  return (
    <section>
      <h2>Phone</h2>
      <div className="panel-row">
        {state.isScreenOn ? (
          <button onClick={() => device.turnScreenOff()}>Screen off</button>
        ) : (
          <button onClick={() => device.turnScreenOn()}>Screen on</button>
        )}
        <button
          onClick={() => device.reboot({offDurationMs: REBOOT_DURATION_MS})}>
          Reboot
        </button>
        {state.processId === null ? (
          <button onClick={() => device.restartProcess()}>
            Restart process
          </button>
        ) : (
          <button onClick={() => device.killProcess()}>Kill process</button>
        )}
      </div>
      <div className="panel-columns">
        <Switch
          label="Usage access"
          isOn={permissions.usage}
          onChange={isOn => device.setPermission('usage', isOn)}
        />
        <Switch
          label="Draw over apps"
          isOn={permissions.overlay}
          onChange={isOn => device.setPermission('overlay', isOn)}
        />
        <Switch
          label="Fail writes"
          isOn={faults.failingWriteCount > 0}
          onChange={isOn => device.failWrites(isOn ? Infinity : 0)}
        />
        <Switch
          label="Refuse overlay"
          isOn={faults.refusesActivityStarts}
          onChange={isOn => device.setFaults({refusesActivityStarts: isOn})}
        />
      </div>
    </section>
  );
}
