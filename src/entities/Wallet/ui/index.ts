export * from './GoldBalanceChip';
export * from './GoldPrice';
export * from './GoldTodayChip';
export * from './useEarningHours';
