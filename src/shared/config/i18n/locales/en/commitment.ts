export const commitment = {
  delays: {24: '24 hours', 168: '7 days', 720: '30 days'},
} as const;
