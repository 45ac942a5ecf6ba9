import {getCurfewPhase, mergeCurfews} from '..';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const HOUR_MS = 3_600_000;
const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];

function getPhaseAt(curfews, day, hour) {
  return getCurfewPhase(curfews, (day * 24 + hour) * 60);
}

describe('getCurfewPhase', () => {
  const mondayWork = [{start: '09:00', end: '17:00', days: [MONDAY]}];

  it('includes the start', () => {
    expect(getPhaseAt(mondayWork, MONDAY, 9)).toEqual({
      isActive: true,
      remainingMs: 8 * HOUR_MS,
    });
  });

  it('excludes the end', () => {
    expect(getPhaseAt(mondayWork, MONDAY, 17)).toEqual({
      isActive: false,
      remainingMs: 160 * HOUR_MS,
    });
  });

  it('reads equal start and end as 24 hours', () => {
    const curfews = [{start: '12:00', end: '12:00', days: [MONDAY]}];
    expect(getPhaseAt(curfews, MONDAY, 12)).toEqual({
      isActive: true,
      remainingMs: 24 * HOUR_MS,
    });
  });

  it('runs from Saturday into Sunday', () => {
    const curfews = [{start: '22:00', end: '06:00', days: [SATURDAY]}];
    expect(getPhaseAt(curfews, SATURDAY, 23)).toEqual({
      isActive: true,
      remainingMs: 7 * HOUR_MS,
    });
  });

  it('never ends when the windows fill the week', () => {
    const curfews = [{start: '05:00', end: '05:00', days: EVERY_DAY}];
    expect(getPhaseAt(curfews, SUNDAY, 1)).toEqual({
      isActive: true,
      remainingMs: Infinity,
    });
  });

  it('never starts with no windows', () => {
    expect(getPhaseAt([], SUNDAY, 1)).toEqual({
      isActive: false,
      remainingMs: Infinity,
    });
  });
});

describe('mergeCurfews', () => {
  it('joins overlapping windows across the end of the week', () => {
    const merged = mergeCurfews([
      {start: '22:00', end: '06:00', days: EVERY_DAY},
      {start: '21:00', end: '05:00', days: EVERY_DAY},
    ]);
    expect(merged).toEqual([{start: '21:00', end: '06:00', days: EVERY_DAY}]);
  });

  it('splits a joined window that exceeds 24 hours', () => {
    const merged = mergeCurfews([
      {start: '08:00', end: '08:00', days: [1]},
      {start: '06:00', end: '10:00', days: [2]},
    ]);
    expect(merged).toEqual([
      {start: '08:00', end: '08:00', days: [1]},
      {start: '08:00', end: '10:00', days: [2]},
    ]);
  });
});
