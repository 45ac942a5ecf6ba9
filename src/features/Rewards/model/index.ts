export * from './rewardCommands';
