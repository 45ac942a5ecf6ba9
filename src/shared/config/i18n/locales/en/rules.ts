export const rules = {
  fields: {
    sittingLimitMin: 'Sitting limit',
    dailyCapMin: 'Daily cap',
    curfews: 'Curfews',
    questTypes: 'Quests',
  },
  noLimit: 'no limit',
  noCurfew: 'no curfew',
  curfewHours: '{{start}} – {{end}}',
  curfewWindow: '{{hours}}, {{days}}',
  dailyCurfewWindow: '{{hours}}, every day',
  everyDay: 'Every day',
  dayPair: '{{first}} and {{last}}',
  dayRange: '{{first}} to {{last}}',
} as const;
