import type {DailyUsage} from '../../../entities/DailyUsage';
import {buildUsageHistory} from '../model';

const MINUTE_MS = 60_000;

interface AppUse {
  addedDay: number;
  /** By day of January 2027. */
  minutesByDay?: Record<number, number>;
}

function formatJanuaryDate(day: number) {
  return `2027-01-${String(day).padStart(2, '0')}`;
}

/** Today is 20 January: the week is 14 to 20, and the week before is 7 to 13. */
function buildHistory(useByApp: Record<string, AppUse>, dayCount = 7) {
  const dailyUsage: DailyUsage = {};
  for (const [appId, {minutesByDay = {}}] of Object.entries(useByApp)) {
    for (const [day, minutes] of Object.entries(minutesByDay)) {
      const date = formatJanuaryDate(Number(day));
      dailyUsage[date] = {
        usedMsByApp: {
          ...dailyUsage[date]?.usedMsByApp,
          [appId]: minutes * MINUTE_MS,
        },
        extendedAppIds: [],
        updatedAt: 0,
      };
    }
  }
  return buildUsageHistory({
    dailyUsage,
    apps: Object.entries(useByApp).map(([id, {addedDay}]) => ({
      id,
      addedDate: formatJanuaryDate(addedDay),
    })),
    startOfToday: Date.UTC(2027, 0, 20),
    dayCount,
  });
}

function buildDailyMinutes(useByApp: Record<string, AppUse>) {
  return buildHistory(useByApp).days.map(({usedMs}) =>
    usedMs === null ? null : usedMs / MINUTE_MS,
  );
}

describe('the days', () => {
  it('end today and reach back across the year boundary', () => {
    const {days} = buildHistory({video: {addedDay: 1}}, 30);

    expect(days).toHaveLength(30);
    expect(days[0]).toMatchObject({date: '2026-12-22', isToday: false});
    expect(days[29]).toMatchObject({date: '2027-01-20', isToday: true});
  });

  it('are blank before the app was watched, and zero when it was not used', () => {
    const minutes = buildDailyMinutes({
      video: {addedDay: 18, minutesByDay: {19: 25}},
    });

    expect(minutes).toEqual([null, null, null, null, 0, 25, 0]);
  });

  it('include the usage stored during an earlier watch', () => {
    const minutes = buildDailyMinutes({
      video: {addedDay: 19, minutesByDay: {15: 40}},
    });

    expect(minutes).toEqual([null, 40, null, null, null, 0, 0]);
  });

  it('add up the apps that were watched on each', () => {
    const minutes = buildDailyMinutes({
      video: {addedDay: 17, minutesByDay: {17: 10, 19: 10}},
      chat: {addedDay: 19, minutesByDay: {19: 5, 20: 3}},
    });

    expect(minutes).toEqual([null, null, null, 10, 0, 15, 3]);
  });

  it('include today after the clock is set back to before the app was added', () => {
    const minutes = buildDailyMinutes({video: {addedDay: 25}});

    expect(minutes).toEqual([null, null, null, null, null, null, 0]);
  });
});

describe('the average', () => {
  it('leaves out today', () => {
    const {averageMs} = buildHistory({
      video: {addedDay: 19, minutesByDay: {19: 60, 20: 2}},
    });

    expect(averageMs).toBe(60 * MINUTE_MS);
  });

  it('counts a watched day with no use, and no blank day', () => {
    const {averageMs} = buildHistory({
      video: {addedDay: 17, minutesByDay: {17: 30, 19: 60}},
    });

    expect(averageMs).toBe(30 * MINUTE_MS);
  });

  it('is null on the first day', () => {
    const {averageMs} = buildHistory({
      video: {addedDay: 20, minutesByDay: {20: 12}},
    });

    expect(averageMs).toBeNull();
  });
});

describe('the comparison', () => {
  it('subtracts the average of the seven days before', () => {
    const {comparison} = buildHistory({
      video: {
        addedDay: 1,
        minutesByDay: {6: 500, 7: 70, 13: 70, 14: 30, 19: 30, 20: 500},
      },
    });

    expect(comparison).toEqual({
      differenceMs: -10 * MINUTE_MS,
      previousDayCount: 7,
      hasExcludedApps: false,
    });
  });

  it('leaves out the blank days of the period before', () => {
    const {comparison} = buildHistory({
      video: {addedDay: 12, minutesByDay: {12: 20, 13: 40, 14: 180}},
    });

    expect(comparison?.differenceMs).toBe(0);
  });

  it('counts only the earlier days that have data', () => {
    const {comparison} = buildHistory({
      video: {addedDay: 12, minutesByDay: {12: 20, 14: 180}},
    });

    expect(comparison?.previousDayCount).toBe(2);
  });

  it('is null when the period before has no data', () => {
    const {comparison} = buildHistory({
      video: {addedDay: 14, minutesByDay: {14: 30}},
    });

    expect(comparison).toBeNull();
  });

  it('is null when this period has no finished day', () => {
    const {comparison} = buildHistory({
      video: {addedDay: 20, minutesByDay: {10: 30, 20: 5}},
    });

    expect(comparison).toBeNull();
  });

  it('does not count a newly watched app as a rise', () => {
    const {comparison} = buildHistory({
      video: {addedDay: 7, minutesByDay: {7: 70, 14: 60}},
      chat: {addedDay: 15, minutesByDay: {15: 300}},
    });

    expect(comparison).toEqual({
      differenceMs: 0,
      previousDayCount: 7,
      hasExcludedApps: true,
    });
  });
});
