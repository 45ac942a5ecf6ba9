export * from './ruleCommands';
