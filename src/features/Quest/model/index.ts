export * from './questCommands';
