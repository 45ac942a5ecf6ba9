export * from './ChangePreview';
export * from './useRuleEditSave';
