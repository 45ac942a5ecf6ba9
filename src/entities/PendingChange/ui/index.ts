export * from './ChangePreview';
export * from './EffectiveTimeCallout';
export * from './PendingChangeCountdown';
export * from './useRuleEditSave';
