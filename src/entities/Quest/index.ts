export * from './model/answers';
export * from './model/generateQuest';
export * from './model/quest';
export * from './model/questHistory';
