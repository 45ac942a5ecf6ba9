export * from './model/applyDueChanges';
export * from './model/applyRuleEdit';
export * from './model/applyRuleEdits';
export * from './model/changeQueue';
export * from './model/pendingChange';
export * from './model/selectChangesBySoonest';
