export * from './buildUsageHistory';
export * from './countSolvedQuests';
export * from './selectCombinedCapMin';
