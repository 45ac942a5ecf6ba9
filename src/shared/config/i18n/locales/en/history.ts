export const history = {
  title: 'History',
  period: 'Period',
  dayCount: '{{dayCount}} days',
  allApps: 'All apps',
  average: {
    allApps: 'Daily average in all apps',
    oneApp: 'Daily average in {{app}}',
  },
  todayOnly: {
    allApps: 'Today so far in all apps',
    oneApp: 'Today so far in {{app}}',
  },
  comparison: {
    less: '{{duration}} less than {{period}}',
    more: '{{duration}} more than {{period}}',
    same: 'The same as {{period}}',
    period_one: 'the day before',
    period_other: 'the {{count}} days before',
  },
  notes: {
    todayOnly: 'Your daily average starts tomorrow.',
    today: 'The average leaves out today, which is not over yet.',
    todayAndBlankDays:
      'The average leaves out today and the blank days before watching began.',
    newApps: 'The comparison leaves out apps that were not watched back then.',
  },
  chart: {
    unit: 'Minutes a day',
    cap: 'Daily cap {{minutes}} min',
    combinedCap: 'All caps {{minutes}} min',
    today: 'Today',
    bar: '{{day}}: {{value}}',
    soFar: '{{duration}} so far',
    notWatched: 'Not watched',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    weekdayPattern: 'ddd',
    datePattern: 'D MMM',
  },
  quests: {
    title: 'Quests solved',
    label: 'Quests solved: {{totalCount}}. {{details}}',
    none: 'None in these {{dayCount}} days',
    noneHint: 'The knight offers one when you reach a limit.',
    separator: ', ',
    // A no-break space keeps each count on the line of its type.
    riddle_one: '{{count}}\u00A0riddle',
    riddle_other: '{{count}}\u00A0riddles',
    memory: '{{count}}\u00A0memory',
    arithmetic: '{{count}}\u00A0arithmetic',
  },
  empty: {
    title: 'No history yet',
    noApps: 'Add an app, and its time will be charted here day by day.',
    allApps:
      'Your watched apps have not been used today. Come back tomorrow for your first full day.',
    oneApp:
      '{{app}} has not been used today. Come back tomorrow for its first full day.',
  },
} as const;
