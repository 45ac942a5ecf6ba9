export * from './watchApps';
