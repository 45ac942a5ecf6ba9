export * from './model/watchedApp';
