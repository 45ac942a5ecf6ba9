export * from './preferenceCommands';
