export const rewards = {
  todayChip: {
    amount: '+{{gold}}',
    suffix: 'today',
    label: '{{gold}} gold earned today',
  },
} as const;
