export const commitment = {
  delays: {hours24: '24 hours', hours168: '7 days', hours720: '30 days'},
} as const;
