export const apps = {
  status: {
    locked: 'Locked until {{end}}',
    curfew: 'Curfew',
    limitReached: 'Limit reached',
    free: 'Free',
  },
  lockEnd: {midnight: 'midnight', tomorrow: '{{time}} tomorrow'},
} as const;
