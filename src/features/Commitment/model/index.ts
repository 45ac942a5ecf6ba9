export * from './commitmentCommands';
