export const quickStart = {
  title: 'Quick start',
  subtitle_one: 'For the app you added',
  subtitle_other: 'For the {{count}} apps you added',
  hiddenAppCount: '+{{hiddenCount}}',
  presetsLabel: 'Presets',
  presets: {
    study: {name: 'Study', description: 'Clear weekdays for work'},
    bedtime: {name: 'Bedtime', description: 'Quiet nights, every night'},
    detox: {name: 'Detox', description: 'A short look each day, no more'},
  },
  figures: {
    sittingLimit: 'Sitting',
    dailyCap: 'Daily cap',
    curfew: 'Curfew',
    weekdayCurfew: 'Weekday curfew',
    undoDelay: 'To undo',
  },
  noPreset: 'Choose a preset',
  usePreset: 'Use {{preset}}',
  setLimitsManually: 'Set limits myself',
  summary: '{{preset}} for {{apps}}',
  applied: '{{preset}} is set for {{apps}}',
} as const;
