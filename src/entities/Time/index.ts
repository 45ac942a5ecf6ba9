export * from './model/checkpoint';
export * from './model/currentTime';
