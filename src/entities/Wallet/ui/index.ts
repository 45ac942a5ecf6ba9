export * from './GoldTodayChip';
