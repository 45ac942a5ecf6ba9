import {
  formatCoarseDuration,
  formatCountdown,
  formatDateTime,
  formatDuration,
  formatEndTime,
  formatTimeOfDay,
} from '..';

const MINUTE_MS = 60_000;
const TUESDAY_NOON = Date.parse('2027-01-12T12:00Z');

it.each([
  [true, '00:30'],
  [false, '12:30\u00a0AM'],
])(
  'formats a time of day when is24HourFormat is %s',
  (is24HourFormat, expected) => {
    expect(formatTimeOfDay('00:30', is24HourFormat)).toBe(expected);
  },
);

it.each([
  ['2027-01-12T19:05Z', 'today, 19:05'],
  ['2027-01-13T10:20Z', 'Wed\u00a013\u00a0Jan, 10:20'],
])('formats %s as "%s"', (time, expected) => {
  expect(formatDateTime(Date.parse(time), TUESDAY_NOON, true)).toBe(expected);
});

it.each([
  ['2027-01-12T23:59Z', '23:59'],
  ['2027-01-13T00:00Z', 'midnight'],
  ['2027-01-13T06:00Z', '06:00 tomorrow'],
  ['2027-01-14T00:00Z', 'Thu\u00a014\u00a0Jan, 00:00'],
])('formats an end at %s as "%s"', (time, expected) => {
  expect(formatEndTime(Date.parse(time), TUESDAY_NOON, true)).toBe(expected);
});

it.each([
  [0.9, '0\u00a0min'],
  [120, '2\u00a0h'],
  [72, '1\u00a0h 12\u00a0min'],
])('formats a duration of %d minutes as "%s"', (durationMin, expected) => {
  expect(formatDuration(durationMin * MINUTE_MS)).toBe(expected);
});

it.each([
  [0.1, '1\u00a0min'],
  [1440, '24\u00a0h'],
  [10_080, '7\u00a0d'],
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
