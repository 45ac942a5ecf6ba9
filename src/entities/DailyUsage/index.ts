export * from './model/dailyUsage';
