export * from './commitmentCommands';
export * from './matchesConfirmationWord';
export * from './selectPendingDelayHours';
