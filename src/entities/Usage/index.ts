export * from './model/applyUsageReading';
export type * from './model/usageReading';
