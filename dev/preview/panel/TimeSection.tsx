import {useState, type ReactElement} from 'react';
import type {DeviceProps} from '../deviceProps';
import {formatLocalTime} from '../formatClock';
import {useObservable} from '../observable';
import {isTimeFrozen} from '../realTime';
import {Switch} from '../Switch';

const SECONDS_BY_LABEL = {
  '10 s': 10,
  '1 min': 60,
  '10 min': 600,
  '1 h': 3600,
  '1 day': 86_400,
};

const TIME_ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Asia/Tokyo',
  'Pacific/Auckland',
];

export function TimeSection({device, state}: DeviceProps): ReactElement {
  const isFrozen = useObservable(isTimeFrozen);
  // The field follows the phone's clock until it is edited.
  const [editedTime, setEditedTime] = useState<string | null>(null);
  const clockInput = editedTime ?? state.localTime.slice(0, 16);

  function moveClock(): void {
    device.setClock(clockInput);
    setEditedTime(null);
  }

  return (
    <section>
      <h2>Time</h2>
      <div className="panel-clock">
        {formatLocalTime(state, 'ddd D MMM YYYY, HH:mm:ss')}
      </div>
      <div className="panel-row">
        {Object.entries(SECONDS_BY_LABEL).map(([label, durationSec]) => (
          <button
            key={label}
            onClick={() => device.advanceTime(durationSec * 1000)}>
            +{label}
          </button>
        ))}
      </div>
      <div className="panel-row">
        <input
          type="datetime-local"
          aria-label="New clock time"
          max="9999-12-31T23:59"
          value={clockInput}
          onChange={event => setEditedTime(event.target.value)}
        />
        <button disabled={clockInput === ''} onClick={moveClock}>
          Move clock
        </button>
        <select
          aria-label="Time zone"
          value={state.timeZone}
          onChange={event => device.setTimeZone(event.target.value)}>
          {TIME_ZONES.map(timeZone => (
            <option key={timeZone}>{timeZone}</option>
          ))}
        </select>
      </div>
      <div className="panel-columns">
        <Switch
          label="Freeze time"
          isOn={isFrozen}
          onChange={isOn => isTimeFrozen.setValue(isOn)}
        />
        <Switch
          label="24-hour clock"
          isOn={state.clock.is24HourFormat}
          onChange={isOn => device.set24HourFormat(isOn)}
        />
      </div>
    </section>
  );
}
