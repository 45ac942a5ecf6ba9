export * from './model/foreground';
export * from './model/replayEvents';
