import {getTimeZone} from '../TimeZone';

describe('TimeZone', () => {
  it.each([
    ['Europe/Berlin', '2027-03-28T00:59:59.999Z', 60],
    ['Europe/Berlin', '2027-03-28T01:00:00.000Z', 120],
    ['America/St_Johns', '2027-01-11T00:00:00Z', -210],
    ['Asia/Kathmandu', '2027-01-11T00:00:00Z', 345],
    ['UTC', '2027-01-11T00:00:00Z', 0],
  ])('gives %s at %s an offset of %i min', (name, time, expectedMin) => {
    expect(getTimeZone(name).getUtcOffsetMin(Date.parse(time))).toBe(
      expectedMin,
    );
  });

  it.each([
    ['a skipped time forward', '2027-03-28T02:30:00', '2027-03-28T01:30:00Z'],
    ['a repeated time early', '2027-10-31T02:30:00', '2027-10-31T00:30:00Z'],
    ['a time after a change', '2027-10-31T09:00:00', '2027-10-31T08:00:00Z'],
  ])('resolves %s', (_title, localTime, expectedTime) => {
    expect(getTimeZone('Europe/Berlin').parseLocalTime(localTime)).toBe(
      Date.parse(expectedTime),
    );
  });

  it('rejects a local time that has no date', () => {
    expect(() => getTimeZone('UTC').parseLocalTime('09:00')).toThrow(
      'received "09:00"',
    );
  });
});
