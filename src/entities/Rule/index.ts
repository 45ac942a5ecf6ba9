export * from './model/allCurfews';
export * from './model/classifyRuleChange';
export * from './model/curfew';
export * from './model/rule';
