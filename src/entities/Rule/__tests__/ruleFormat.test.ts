import {formatCurfews, formatWeekdays} from '../ui/ruleFormat';

describe('formatWeekdays', () => {
  it.each([
    [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
    [[5], 'Friday'],
    [[0, 6], 'Saturday and Sunday'],
    [[0, 1, 2, 3, 4], 'Sunday to Thursday'],
    [[0, 1, 5, 6], 'Friday to Monday'],
    [[0, 2, 4], 'Tue, Thu, Sun'],
  ])('formats %j as "%s"', (days, expectedText) => {
    expect(formatWeekdays(days)).toBe(expectedText);
  });
});

describe('formatCurfews', () => {
  it('lists each window with its days', () => {
    const curfews = [
      {start: '22:00', end: '06:00', days: [0, 1, 2, 3, 4, 5, 6]},
      {start: '13:00', end: '14:00', days: [5]},
    ];

    expect(formatCurfews(curfews, true)).toBe(
      '22:00\u00a0– 06:00, every day; 13:00\u00a0– 14:00, Friday',
    );
  });

  it('names an empty list', () => {
    expect(formatCurfews([], true)).toBe('no curfew');
  });
});
