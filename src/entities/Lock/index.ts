export * from './model/lock';
export * from './model/lockDuration';
