import {useState, type ReactElement} from 'react';
import type {TimePickerDialog as DialogState} from '../../device';

interface TimePickerDialogProps extends DialogState {
  onAnswer(time: string | null): void;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function renderOptions(
  count: number,
  formatLabel: (value: number) => string,
): ReactElement[] {
  return Array.from({length: count}, (_, value) => (
    <option key={value} value={padNumber(value)}>
      {formatLabel(value)}
    </option>
  ));
}

function format12HourLabel(hour: number): string {
  return `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function TimePickerDialog({
  initialTime,
  is24HourFormat,
  onAnswer,
}: TimePickerDialogProps): ReactElement {
  const [hour, setHour] = useState(initialTime.slice(0, 2));
  const [minute, setMinute] = useState(initialTime.slice(3));
  return (
    <div className="system layer centered scrim">
      <div className="dialog" role="dialog" aria-label="Select time">
        <h2>Select time</h2>
        <div className="dialog-fields">
          <select
            aria-label="Hour"
            value={hour}
            onChange={event => setHour(event.target.value)}>
            {renderOptions(24, is24HourFormat ? padNumber : format12HourLabel)}
          </select>
          :
          <select
            aria-label="Minute"
            value={minute}
            onChange={event => setMinute(event.target.value)}>
            {renderOptions(60, padNumber)}
          </select>
        </div>
        <div className="dialog-actions">
          <button onClick={() => onAnswer(null)}>Cancel</button>
          <button onClick={() => onAnswer(`${hour}:${minute}`)}>OK</button>
        </div>
      </div>
    </div>
  );
}
