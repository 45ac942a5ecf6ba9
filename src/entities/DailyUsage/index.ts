export * from './model/dailyUsage';
export * from './model/todayUsage';
