// A no-break space keeps a figure and its unit on one line.
export const time = {
  patterns: {
    time24: 'HH:mm',
    time12: 'h:mm\u00a0A',
    hour24: 'HH',
    hour12: 'h\u00a0A',
    date: 'ddd\u00a0D\u00a0MMM',
  },
  today: 'today',
  midnight: 'midnight',
  timeTomorrow: '{{time}} tomorrow',
  dateTime: '{{date}}, {{time}}',
  until: 'until {{end}}',
  untilMidnight: 'Until midnight',
  minutes: '{{minutes}}\u00a0min',
  hours: '{{hours}}\u00a0h',
  hoursAndMinutes: '{{hours}}\u00a0h {{minutes}}\u00a0min',
  days: '{{days}}\u00a0d',
} as const;
