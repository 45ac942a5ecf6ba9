export * from './ruleFormat';
