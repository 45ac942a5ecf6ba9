export * from './model/sitting';
export * from './model/sittingUpdates';
