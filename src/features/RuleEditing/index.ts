export * from './model';
export * from './ui/RuleEditorModal';
