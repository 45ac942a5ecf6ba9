import {createCalendar, findLocalTime, splitByDate} from '..';

const HOUR_MS = 3_600_000;

/** Elapsed time equals UTC epoch time, and the offset changes at `changeTime`. */
function createChangingCalendar(changeTime, offsetBeforeMin, offsetAfterMin) {
  return createCalendar(0, {
    getUtcOffsetMin: epochMs =>
      epochMs < Date.parse(changeTime) ? offsetBeforeMin : offsetAfterMin,
  });
}

const springCalendar = createChangingCalendar('2027-03-28T01:00Z', 60, 120);
const autumnCalendar = createChangingCalendar('2027-10-31T01:00Z', 120, 60);

function listDateHours(calendar, startTime, endTime) {
  const parts = splitByDate(calendar, {
    start: Date.parse(startTime),
    end: Date.parse(endTime),
  });
  return parts.map(({date, start, end}) => [date, (end - start) / HOUR_MS]);
}

describe('splitByDate', () => {
  it('gives 23 hours to the date on which daylight saving starts', () => {
    expect(
      listDateHours(springCalendar, '2027-03-27T22:00Z', '2027-03-28T23:00Z'),
    ).toEqual([
      ['2027-03-27', 1],
      ['2027-03-28', 23],
      ['2027-03-29', 1],
    ]);
  });

  it('gives 25 hours to the date on which daylight saving ends', () => {
    expect(
      listDateHours(autumnCalendar, '2027-10-30T22:00Z', '2027-11-01T00:00Z'),
    ).toEqual([
      ['2027-10-31', 25],
      ['2027-11-01', 1],
    ]);
  });
});

describe('findLocalTime', () => {
  it('reaches a skipped time at the moment of the change', () => {
    const at = findLocalTime(
      springCalendar,
      Date.parse('2027-03-27T23:00Z'),
      Date.parse('2027-03-28T02:30Z'),
    );
    expect(new Date(at).toISOString()).toBe('2027-03-28T01:00:00.000Z');
  });
});
