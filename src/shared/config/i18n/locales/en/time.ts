export const time = {
  patterns: {time24: 'HH:mm', time12: 'h:mm A', date: 'ddd D MMM'},
  today: 'today',
  dateTime: '{{date}}, {{time}}',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  days: '{{days}} d',
} as const;
