export * from './ruleCommands';
export * from './ruleForm';
