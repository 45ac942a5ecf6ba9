import {
  formatCoarseDuration,
  formatCountdown,
  formatDateTime,
  formatDuration,
  formatTimeOfDay,
} from '..';

const MINUTE_MS = 60_000;
const TUESDAY_NOON = Date.parse('2027-01-12T12:00Z');

it.each([
  [true, '00:30'],
  [false, '12:30 AM'],
])(
  'formats a time of day when is24HourFormat is %s',
  (is24HourFormat, expected) => {
    expect(formatTimeOfDay('00:30', is24HourFormat)).toBe(expected);
  },
);

it.each([
  ['2027-01-12T19:05Z', 'today, 19:05'],
  ['2027-01-13T10:20Z', 'Wed 13 Jan, 10:20'],
])('formats %s as "%s"', (time, expected) => {
  expect(formatDateTime(Date.parse(time), TUESDAY_NOON, true)).toBe(expected);
});

it.each([
  [0.9, '0 min'],
  [120, '2 h'],
  [72, '1 h 12 min'],
])('formats a duration of %d minutes as "%s"', (durationMin, expected) => {
  expect(formatDuration(durationMin * MINUTE_MS)).toBe(expected);
});

it.each([
  [0.1, '1 min'],
  [1440, '24 h'],
  [10_080, '7 d'],
])('formats a wait of %d minutes as "%s"', (durationMin, expected) => {
  expect(formatCoarseDuration(durationMin * MINUTE_MS)).toBe(expected);
});

it.each([
  [-500, '00:00'],
  [1, '00:01'],
  [6_300_000, '1:45:00'],
])('formats a countdown of %d ms as "%s"', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
