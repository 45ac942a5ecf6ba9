export * from './useNow';
export * from './useTimeFormat';
